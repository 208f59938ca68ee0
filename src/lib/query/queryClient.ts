import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { focusManager, QueryClient, type Query } from "@tanstack/react-query";
import {
  persistQueryClientSave,
  type PersistedClient,
  type PersistQueryClientOptions,
} from "@tanstack/react-query-persist-client";
import { orderBy } from "es-toolkit";
import SuperJSON from "superjson";
import type { AccountStorage } from "../accountStorage";
import { isConnectionError, reportError } from "../reportError";

/** Below the 24.8 days at which a timer's delay overflows. */
const MAX_CACHE_AGE_MS = 24 * 24 * 60 * 60 * 1000;
/** At up to three bytes a character, this stays under Android's 2 MB for one stored value. */
const MAX_SAVED_CHARACTERS = 600_000;
const SAVE_INTERVAL_MS = 1000;
/** Change it when a cached shape changes; the saved cache is then read again from the server. */
const CACHE_VERSION = "1";

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30_000,
        gcTime: MAX_CACHE_AGE_MS,
        retry: (failureCount, error) => failureCount < 1 && isConnectionError(error),
        refetchInterval: ({ state }) => (isConnectionError(state.error) ? 10_000 : false),
      },
      // Offline, an action fails with a message instead of waiting silently.
      mutations: { networkMode: "always" },
    },
  });
}

/** Keeps the most recently read queries that fit the size limit. */
function serializeCache(client: PersistedClient): string {
  let characterCount = 0;
  const queries = orderBy(
    client.clientState.queries,
    [({ state }) => state.dataUpdatedAt],
    ["desc"],
  )
    // A saved query holds data; the error of its last refetch is not worth restoring.
    .map((query) => ({
      ...query,
      promise: undefined,
      state: { ...query.state, status: "success", error: null, fetchFailureReason: null },
    }))
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (characterCount + size > MAX_SAVED_CHARACTERS) return false;
      characterCount += size;
      return true;
    });
  return SuperJSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createPersistOptions(
  storage: AccountStorage,
  throttleTime = SAVE_INTERVAL_MS,
): Omit<PersistQueryClientOptions, "queryClient"> {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: "query-cache",
      throttleTime,
      serialize: serializeCache,
      deserialize: (text) => SuperJSON.parse(text),
    }),
    maxAge: MAX_CACHE_AGE_MS,
    buster: CACHE_VERSION,
    dehydrateOptions: {
      shouldDehydrateQuery: (query: Query) =>
        query.state.data !== undefined && query.meta?.isTransient !== true,
    },
  };
}

/** Saves are throttled, and the system may kill an app in the background before the next one. */
export function saveCacheOnBackground(
  queryClient: QueryClient,
  storage: AccountStorage,
): () => void {
  return focusManager.subscribe((isFocused) => {
    if (isFocused) return;
    persistQueryClientSave({ ...createPersistOptions(storage, 0), queryClient }).catch(reportError);
  });
}
