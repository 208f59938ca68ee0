export * from "./doubt";
export * from "./doubtState";
export type * from "./errorCodes";
