export * from "./announcement";
