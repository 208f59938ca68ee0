import { clamp } from "es-toolkit";
import { defineCollection } from "../common";

export const MAX_CLASS_MESSAGE_LENGTH = 300;
export const MIN_CHAT_INTERVAL_SEC = 5;
/** The window over which `getChatIntervalSec` is given a message count. */
export const CHAT_WINDOW_MIN = 30;
const TARGET_MESSAGES_PER_HOUR = 300;
/** The share of a class that is assumed to be writing while the chat is quiet. */
const MIN_WRITER_SHARE = 0.1;

export interface ClassMessage {
  id: string;
  sessionId: string;
  batchId: string;
  authorId: string;
  authorName: string;
  text: string;
  createdAt: Date;
}

export const classMessages = defineCollection<ClassMessage>("classMessages");

/**
 * Written with each of a student's messages, so that the rules can limit their rate. Only the
 * server changes `isSilenced`. The id is `{sessionId}_{studentId}`.
 */
export interface ClassChatState {
  id: string;
  sessionId: string;
  studentId: string;
  lastMessageId: string | null;
  lastMessageAt: Date | null;
  isSilenced: boolean;
}

export const classChatStates = defineCollection<ClassChatState>("classChatStates");

/** The time between one student's messages that holds the class near its hourly target. */
export function getChatIntervalSec(participantCount: number, recentMessageCount: number): number {
  const targetCount = (TARGET_MESSAGES_PER_HOUR * CHAT_WINDOW_MIN) / 60;
  const writerShare = clamp(recentMessageCount / targetCount, MIN_WRITER_SHARE, 1);
  const writerCount = participantCount * writerShare;
  const intervalSec = Math.round((writerCount * 3600) / TARGET_MESSAGES_PER_HOUR);
  return Math.max(MIN_CHAT_INTERVAL_SEC, intervalSec);
}
