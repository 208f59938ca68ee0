export * from "./assignment";
export * from "./contracts";
export * from "./submission";
export type * from "./errorCodes";
