import type * as en from "../en/chat";

export const chat: typeof en.chat = {};

export const chatErrors: typeof en.chatErrors = {};
