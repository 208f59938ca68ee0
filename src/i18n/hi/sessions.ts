import type * as en from "../en/sessions";

export const sessions: typeof en.sessions = {};

export const sessionsErrors: typeof en.sessionsErrors = {};
