import type { SessionsErrorCode } from "@tarang/domain/sessions";

export const sessions = {};

export const sessionsErrors: Record<SessionsErrorCode, string> = {};
