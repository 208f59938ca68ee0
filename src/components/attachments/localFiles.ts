import { useQuery } from "@tanstack/react-query";
import { chunk } from "es-toolkit/array/chunk";
import { useEffect, useSyncExternalStore } from "react";
import { useIsOnline } from "../../lib/network";
import { reportError } from "../../lib/reportError";
import { useServices } from "../../services";

const PREFETCH_CONCURRENCY = 4;

/** The file's URI on the phone. It is downloaded on first use, and then opens offline. */
export function useLocalFile(fileKey: string) {
  const { mediaStore } = useServices();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ["localFile", fileKey],
    queryFn: () => mediaStore.load(fileKey),
    networkMode: "always",
    refetchOnReconnect: true,
    // Pinning moves the file and the system may evict it, so each new reader looks it up again.
    staleTime: 0,
    gcTime: 0,
    meta: { isTransient: true },
  });
  return { uri: data, error: isFetching ? null : error, retry: refetch };
}

/** The fraction received, or null while the file is not downloading. */
export function useDownloadProgress(fileKey: string): number | null {
  const { downloadProgress } = useServices().mediaStore;
  return useSyncExternalStore(
    downloadProgress.subscribe,
    () => downloadProgress.get()[fileKey] ?? null,
  );
}

/** Downloads the files in order, so that they show at once and after the connection is lost. */
export function usePrefetchFiles(fileKeys: string[]): void {
  const { mediaStore } = useServices();
  const isOnline = useIsOnline();
  const joinedKeys = fileKeys.join(",");
  useEffect(() => {
    if (!isOnline || joinedKeys === "") return;
    let isCancelled = false;
    async function loadAll() {
      for (const group of chunk(joinedKeys.split(","), PREFETCH_CONCURRENCY)) {
        if (isCancelled) return;
        await Promise.all(group.map((fileKey) => mediaStore.load(fileKey).catch(reportError)));
      }
    }
    void loadAll();
    return () => {
      isCancelled = true;
    };
  }, [mediaStore, joinedKeys, isOnline]);
}
