import { skipToken, useInfiniteQuery, useQuery, type QueryKey } from "@tanstack/react-query";
import type { Collection, Contract, Entity } from "@tarang/domain/common";
import { useMemo } from "react";
import type { z } from "zod";
import { useServices, type ListQuery } from "../../services";
import { getDocumentKey, getListKey } from "./queryKeys";
import { PAGE_SIZE, type PagedQueryState, type QueryState, type ReadOptions } from "./QueryState";
import { useReportReadFailure } from "./readFailures";

// A null id or query means that its inputs are not known yet: nothing is read.

function useOneTimeQuery<T>(queryKey: QueryKey, read: (() => Promise<T>) | null): QueryState<T> {
  const { data, error, refetch } = useQuery({ queryKey, queryFn: read ?? skipToken });
  // Without data, each retry clears `error`, and the banner would flicker.
  useReportReadFailure(data === undefined ? null : error);
  // TanStack Query fails a refetch of `skipToken`.
  return { data, error, refetch: read ? refetch : () => Promise.resolve() };
}

/** `data` is null if the document does not exist. */
export function useDocument<T extends Entity>(
  collection: Collection<T>,
  id: string | null,
): QueryState<T | null> {
  const { database } = useServices();
  return useOneTimeQuery(
    getDocumentKey(collection, id),
    id === null ? null : () => database.getDocument(collection, id),
  );
}

export function useList<T extends Entity>(query: ListQuery<T> | null): QueryState<T[]> {
  const { database } = useServices();
  return useOneTimeQuery(
    getListKey("list", query),
    query === null ? null : () => database.getList(query),
  );
}

export function useCount<T extends Entity>(query: ListQuery<T> | null): QueryState<number> {
  const { database } = useServices();
  return useOneTimeQuery(
    getListKey("count", query),
    query === null ? null : () => database.getCount(query),
  );
}

/** Reads `query` a page at a time. Its `limit`, if any, is the page size. */
export function usePagedList<T extends Entity>(
  query: ListQuery<T> | null,
  options: ReadOptions = {},
): PagedQueryState<T> {
  const { database } = useServices();
  const limit = query?.limit ?? PAGE_SIZE;
  const result = useInfiniteQuery({
    queryKey: getListKey("pages", query),
    queryFn:
      query === null
        ? skipToken
        : ({ pageParam }) => database.getList({ ...query, limit }, pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page: T[]) => page[limit - 1]?.id,
    meta: { ...options },
  });
  useReportReadFailure(result.data === undefined ? null : result.error);
  return {
    data: useMemo(() => result.data?.pages.flat(), [result.data]),
    error: result.error,
    refetch: result.refetch,
    hasMore: result.hasNextPage,
    loadMore: () => {
      if (result.hasNextPage) void result.fetchNextPage({ cancelRefetch: false });
    },
  };
}

/** Caches the result of a callable that only reads. Its key starts with the contract's name. */
export function useCallableQuery<Input extends z.ZodType, Output>(
  contract: Contract<Input, Output>,
  input: z.input<Input> | null,
): QueryState<Output> {
  const { callFunction } = useServices();
  return useOneTimeQuery(
    [contract.name, input],
    input === null ? null : () => callFunction(contract, input),
  );
}
