export * from "./attention";
export * from "./buildSummaries";
export type * from "./errorCodes";
export * from "./figures";
export * from "./peerGroup";
export * from "./practice";
export * from "./summary";
