export * from "./batchInvitation";
export * from "./contracts";
export * from "./enrollmentState";
export * from "./feeDue";
export * from "./feePlan";
export * from "./payment";
export * from "./upi";
export type * from "./errorCodes";
