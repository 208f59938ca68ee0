export * from "./announcement";
export type * from "./errorCodes";
