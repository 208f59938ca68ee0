export * from "./contact";
export * from "./contracts";
export * from "./invitation";
export * from "./parentLink";
export * from "./signInCode";
export * from "./user";
export * from "./writeCounter";
export type * from "./errorCodes";
