export * from "./contracts";
export * from "./watchProgress";
export type * from "./errorCodes";
