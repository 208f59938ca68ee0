export * from "./contact";
export * from "./contracts";
export * from "./parentLink";
export * from "./postingSuspension";
export * from "./signInCode";
export * from "./user";
export type * from "./errorCodes";
