export * from "./contracts";
export * from "./linkCode";
export type * from "./errorCodes";
