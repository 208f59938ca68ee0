export * from "./countedWrites";
export * from "./describeCollectionAccess";
export * from "./describeServerAccess";
export * from "./setUpBackend";
export * from "./setUpRules";
