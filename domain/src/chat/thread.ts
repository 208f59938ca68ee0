import { defineCollection } from "../common";

export type ChatRole = "parent" | "teacher";

/** The two members. Every chat document carries them, so that it is purged with either account. */
interface ChatMembers {
  parentId: string;
  teacherId: string;
}

/** Written only by the server. The id is `{parentId}_{teacherId}`. */
export interface ChatThread extends ChatMembers {
  id: string;
  parentName: string;
  teacherName: string;
  /** A linked ward whom the teacher teaches. Without one the thread is read-only. */
  studentId: string | null;
  studentName: string | null;
  /** `text` is null for a message of images only, and empty for a deleted one. */
  lastMessage: { authorRole: ChatRole; text: string | null } | null;
  lastMessageAt: Date | null;
  parentUnreadCount: number;
  teacherUnreadCount: number;
}

export interface ChatMessage extends ChatMembers {
  id: string;
  threadId: string;
  authorId: string;
  text: string | null;
  imageKeys: string[];
  createdAt: Date;
}

/** How far one member has read. The id is `{threadId}_{userId}`. */
export interface ChatReadMarker extends ChatMembers {
  id: string;
  readAt: Date;
}

export const chatThreads = defineCollection<ChatThread>("chatThreads");
export const chatMessages = defineCollection<ChatMessage>("chatMessages");
export const chatReadMarkers = defineCollection<ChatReadMarker>("chatReadMarkers");

export function getThreadMembers(threadId: string): ChatMembers {
  const [parentId = "", teacherId = ""] = threadId.split("_");
  return { parentId, teacherId };
}

export function getOtherChatRole(role: ChatRole): ChatRole {
  return role === "parent" ? "teacher" : "parent";
}
