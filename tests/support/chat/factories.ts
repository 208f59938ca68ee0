import type { ChatMessage, ChatReadMarker, ChatThread } from "@tarang/domain/chat";
import { joinIds } from "@tarang/domain/common";
import { PARENT, STUDENT, TEACHER } from "../factories";

const MEMBERS = { parentId: PARENT.id, teacherId: TEACHER.id };
export const THREAD_ID = joinIds(PARENT.id, TEACHER.id);

export function buildThread(fields: Partial<ChatThread> = {}): ChatThread {
  return {
    id: THREAD_ID,
    ...MEMBERS,
    parentName: PARENT.name,
    teacherName: TEACHER.name,
    studentId: STUDENT.id,
    studentName: STUDENT.name,
    lastMessage: null,
    lastMessageAt: null,
    parentUnreadCount: 0,
    teacherUnreadCount: 0,
    ...fields,
  };
}

export function buildChatMessage(fields: Partial<ChatMessage> = {}): ChatMessage {
  return {
    id: "message1",
    threadId: THREAD_ID,
    ...MEMBERS,
    authorId: PARENT.id,
    text: "How is she doing?",
    imageKeys: [],
    createdAt: new Date(),
    ...fields,
  };
}

export function buildReadMarker(userId: string, readAt = new Date()): ChatReadMarker {
  return { id: joinIds(THREAD_ID, userId), ...MEMBERS, readAt };
}
