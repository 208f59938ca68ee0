export * from "./pushes";
