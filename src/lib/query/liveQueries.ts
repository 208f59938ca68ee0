import { hashKey, skipToken, useQuery, useQueryClient, type QueryKey } from "@tanstack/react-query";
import type { Collection, Entity } from "@tarang/domain/common";
import { isEqual } from "es-toolkit/predicate/isEqual";
import { useEffect, useEffectEvent, useState } from "react";
import { useServices, type ListQuery } from "../../services";
import { useStore } from "../store";
import { getDocumentKey, getListKey } from "./queryKeys";
import { PAGE_SIZE, type PagedQueryState, type QueryState, type ReadOptions } from "./QueryState";
import { useReportReadFailure } from "./readFailures";
import { getSharedListener, type Watch } from "./SharedListener";

function useLiveQuery<T>(key: QueryKey, watch: Watch<T> | null, options: ReadOptions = {}) {
  const queryKey = [...key, "live"];
  const result = useQuery<T>({ queryKey, queryFn: skipToken, meta: { ...options } });
  const listener = getSharedListener(useQueryClient(), queryKey);
  const error = useStore(listener.error);
  useReportReadFailure(error);

  const retainListener = useEffectEvent(() => (watch ? listener.retain(watch) : undefined));
  useEffect(() => retainListener(), [listener]);

  function refetch() {
    // A working listener is already current.
    if (error) listener.restart();
    return Promise.resolve();
  }
  return {
    data: result.data,
    error,
    refetch,
    // A function, because TanStack Query renders again for each property that is read.
    hasReceivedSnapshot: () => result.isFetchedAfterMount,
  };
}

/** `data` is null if the document does not exist. A null `id` reads nothing. */
export function useLiveDocument<T extends Entity>(
  collection: Collection<T>,
  id: string | null,
  options?: ReadOptions,
): QueryState<T | null> {
  const { database } = useServices();
  return useLiveQuery<T | null>(
    getDocumentKey(collection, id),
    id === null ? null : (observer) => database.watchDocument(collection, id, observer),
    options,
  );
}

function useLiveListQuery<T extends Entity>(query: ListQuery<T> | null, options?: ReadOptions) {
  const { database } = useServices();
  return useLiveQuery<T[]>(
    getListKey("list", query),
    query === null ? null : (observer) => database.watchList(query, observer),
    options,
  );
}

export function useLiveList<T extends Entity>(
  query: ListQuery<T> | null,
  options?: ReadOptions,
): QueryState<T[]> {
  return useLiveListQuery(query, options);
}

function startsWith<T>(items: T[] | undefined, prefix: T[]): boolean {
  return isEqual(items?.slice(0, prefix.length), prefix);
}

/** A live list whose limit grows by a page on each `loadMore`. */
export function useLivePagedList<T extends Entity>(
  query: ListQuery<T> | null,
  options?: ReadOptions,
): PagedQueryState<T> {
  const keyHash = hashKey(getListKey("list", query));
  const pageSize = query?.limit ?? PAGE_SIZE;
  const [extension, setExtension] = useState<{ keyHash: string; loadedItems: T[] } | null>(null);
  const loadedItems = extension?.keyHash === keyHash ? extension.loadedItems : undefined;
  const limit = (loadedItems?.length ?? 0) + pageSize;
  const live = useLiveListQuery(query && { ...query, limit }, options);
  // A longer list saved on an earlier visit may lack the newest of `loadedItems`.
  const isOutdated =
    loadedItems && !live.hasReceivedSnapshot() && !startsWith(live.data, loadedItems);
  const items = isOutdated ? undefined : live.data;
  const isPageFull = items?.length === limit;
  return {
    data: items ?? loadedItems,
    error: live.error,
    refetch: live.refetch,
    hasMore: isPageFull || (loadedItems !== undefined && items === undefined),
    loadMore() {
      if (isPageFull) setExtension({ keyHash, loadedItems: items });
    },
  };
}
