import { defineCollection } from "../common";

export const MAX_CLASS_MESSAGE_LENGTH = 300;
export const MIN_CHAT_INTERVAL_SEC = 5;
/** The window over which `getChatIntervalSec` is given a message count. */
export const CHAT_WINDOW_MIN = 60;
/** The interval per participant in a quiet chat. */
const MIN_SEC_PER_PARTICIPANT = 1.2;
/** Each time the window gains this many messages, the interval grows by 1 s per participant. */
const MESSAGES_PER_ADDED_SEC = 15;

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

/**
 * The time between one student's messages. It is proportional to both counts, so a class of any
 * size that writes nonstop sends about 300 messages in its first hour, and no more in later ones.
 */
export function getChatIntervalSec(participantCount: number, recentMessageCount: number): number {
  const secPerParticipant = Math.max(
    MIN_SEC_PER_PARTICIPANT,
    recentMessageCount / MESSAGES_PER_ADDED_SEC,
  );
  return Math.max(MIN_CHAT_INTERVAL_SEC, Math.round(participantCount * secPerParticipant));
}
