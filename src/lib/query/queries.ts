import { skipToken, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import type { Collection, Contract, Entity } from "@tarang/domain/common";
import { useMemo } from "react";
import type { z } from "zod";
import { useServices, type ListQuery } from "../../services";
import { getDocumentKey, getListKey } from "./queryKeys";
import { PAGE_SIZE, type PagedQueryState, type QueryState } from "./QueryState";

// A null id or query means that its inputs are not known yet: nothing is read.

/** `data` is null if the document does not exist. */
export function useDocument<T extends Entity>(
  collection: Collection<T>,
  id: string | null,
): QueryState<T | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: getDocumentKey(collection, id),
    queryFn: id === null ? skipToken : () => database.getDocument(collection, id),
  });
}

export function useList<T extends Entity>(query: ListQuery<T> | null): QueryState<T[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: getListKey("list", query),
    queryFn: query === null ? skipToken : () => database.getList(query),
  });
}

export function useCount<T extends Entity>(query: ListQuery<T> | null): QueryState<number> {
  const { database } = useServices();
  return useQuery({
    queryKey: getListKey("count", query),
    queryFn: query === null ? skipToken : () => database.getCount(query),
  });
}

/** Reads `query` a page at a time. Its `limit`, if any, is the page size. */
export function usePagedList<T extends Entity>(query: ListQuery<T> | null): PagedQueryState<T> {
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
  });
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
  return useQuery({
    queryKey: [contract.name, input],
    queryFn: input === null ? skipToken : () => callFunction(contract, input),
  });
}
