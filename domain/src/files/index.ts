export * from "./attachment";
export * from "./contracts";
export * from "./fileRecord";
export type * from "./errorCodes";
