export * from "./contracts";
export * from "./draft";
export * from "./importFile";
export type { ImportError, ImportErrorCode, ImportResult } from "./importResult";
export * from "./keyList";
export * from "./questionList";
export * from "./questionText";
export * from "./resultSheet";
export type * from "./errorCodes";
