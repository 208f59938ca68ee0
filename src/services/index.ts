export * from "./backend/Backend";
export type * from "./Services";
export * from "./ServicesContext";
