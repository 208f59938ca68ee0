export * from "./inboxItem";
export type * from "./errorCodes";
