export * from "./contracts";
export type * from "./errorCodes";
