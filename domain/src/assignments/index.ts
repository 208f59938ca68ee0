export * from "./assignment";
export type * from "./contracts";
export * from "./submission";
export type * from "./errorCodes";
