export * from "./Outbox";
export * from "./outboxHooks";
