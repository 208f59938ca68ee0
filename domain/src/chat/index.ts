export * from "./contracts";
export * from "./thread";
export type * from "./errorCodes";
