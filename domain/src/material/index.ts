export * from "./material";
export type * from "./errorCodes";
