export * from "./chat";
export * from "./contracts";
export type * from "./errorCodes";
export * from "./poll";
export * from "./room";
