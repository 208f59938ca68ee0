import type { ChatErrorCode } from "@tarang/domain/chat";

export const chat = {};

export const chatErrors: Record<ChatErrorCode, string> = {};
