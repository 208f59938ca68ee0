export type * from "./errorCodes";
