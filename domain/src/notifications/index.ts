export * from "./contracts";
export * from "./inboxItem";
export * from "./localReminder";
export * from "./pushData";
