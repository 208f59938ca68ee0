export * from "./attendance";
export * from "./contracts";
export type * from "./errorCodes";
export * from "./schedule";
export * from "./session";
