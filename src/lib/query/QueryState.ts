import { mapValues } from "es-toolkit/object/mapValues";

/** What a screen needs from a read. `data` is undefined until saved or fresh data exists. */
export interface QueryState<T> {
  data: T | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export interface PagedQueryState<T> extends QueryState<T[]> {
  hasMore: boolean;
  loadMore: () => void;
}

export interface ReadOptions {
  /** Keeps short-lived data, such as a class's chat, out of the saved cache. */
  isTransient?: boolean;
}

export const PAGE_SIZE = 25;

type CombinedData<Queries> = {
  [Name in keyof Queries]: Queries[Name] extends QueryState<infer T> ? T : never;
};

/** One state for several reads. It has data once all of them have. */
export function combineQueries<Queries extends Record<string, QueryState<unknown>>>(
  queries: Queries,
): QueryState<CombinedData<Queries>> {
  const states = Object.values(queries);
  const hasData = states.every((state) => state.data !== undefined);
  return {
    data: hasData
      ? (mapValues(queries, (state) => state.data) as CombinedData<Queries>)
      : undefined,
    error: states.find((state) => state.error)?.error ?? null,
    refetch: () => Promise.all(states.map((state) => state.refetch())),
  };
}

export function mapQuery<T, Result>(
  { data, error, refetch }: QueryState<T>,
  transform: (data: T) => Result,
): QueryState<Result> {
  return { data: data === undefined ? undefined : transform(data), error, refetch };
}
