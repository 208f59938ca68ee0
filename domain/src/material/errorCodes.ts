export type MaterialErrorCode = "materialLimitReached" | "noBatchSelected";
