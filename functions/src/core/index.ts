export * from "./callable";
export * from "./context";
export * from "./feature";
export * from "./firestore";
export * from "./rateLimit";
export * from "./signature";
export * from "./transaction";
