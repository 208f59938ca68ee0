import type { QueryState } from "../../../lib/query";

/** Lets `QueryList` virtualize items that are already in memory. */
export function toLoadedQuery<T>(data: T): QueryState<T> {
  return { data, error: null, refetch: () => Promise.resolve() };
}
