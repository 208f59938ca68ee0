export * from "./batch";
export * from "./contracts";
export * from "./course";
export * from "./forms";
export * from "./enrollment";
export type * from "./errorCodes";
