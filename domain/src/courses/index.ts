export * from "./batch";
export * from "./course";
export * from "./enrollment";
export type * from "./errorCodes";
