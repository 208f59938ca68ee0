export * from "./actions";
export * from "./liveQueries";
export * from "./queries";
export * from "./queryClient";
export * from "./QueryState";
export { ReadFailureScope, useHasReadFailure } from "./readFailures";
export * from "./refetching";
