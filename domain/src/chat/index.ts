export * from "./contracts";
export * from "./thread";
