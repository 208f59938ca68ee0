import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { focusManager, QueryClient, type Query } from "@tanstack/react-query";
import {
  type PersistedClient,
  type PersistQueryClientOptions,
} from "@tanstack/react-query-persist-client";
import { orderBy } from "es-toolkit/array/orderBy";
import { throttle } from "es-toolkit/function/throttle";
import SuperJSON from "superjson";
import type { AccountStorage } from "../accountStorage";
import { isConnectionError } from "../reportError";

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

function createStoragePersister(storage: AccountStorage) {
  return createAsyncStoragePersister({
    storage,
    key: "query-cache",
    serialize: serializeCache,
    deserialize: (text) => SuperJSON.parse(text),
  });
}

export function createCachePersistence(storage: AccountStorage) {
  // A persister throttles by the wall clock, and stops saving if the phone's clock is set back.
  // So each save uses a new one, under a throttle that a timer ends.
  const saveCache = throttle(
    (client: PersistedClient) => void createStoragePersister(storage).persistClient(client),
    SAVE_INTERVAL_MS,
  );
  const options: Omit<PersistQueryClientOptions, "queryClient"> = {
    persister: { ...createStoragePersister(storage), persistClient: saveCache },
    maxAge: MAX_CACHE_AGE_MS,
    buster: CACHE_VERSION,
    dehydrateOptions: {
      shouldDehydrateQuery: (query: Query) =>
        query.state.data !== undefined && query.meta?.isTransient !== true,
    },
  };
  return {
    options,
    /** The system may kill an app in the background before a throttled save is due. */
    flushOnBackground: () => focusManager.subscribe((isFocused) => isFocused || saveCache.flush()),
  };
}
