export type MaterialErrorCode = "materialLimitReached";
