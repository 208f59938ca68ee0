import { useFocusEffect } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect, useEffectEvent, useRef } from "react";
import type { QueryState } from "./QueryState";

/** A screen stays mounted while hidden, so its stale reads of a callable repeat when it is shown. */
export function useRefetchOnFocus({ name }: { name: string }): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      const filters = { queryKey: [name], type: "active", stale: true } as const;
      void queryClient.refetchQueries(filters, { cancelRefetch: false });
    }, [queryClient, name]),
  );
}

/**
 * Repeats a one-time read, such as a count, whenever `version` changes. Derive `version` from a
 * listener on the same documents.
 */
export function useRefetchOnChange(query: QueryState<unknown>, version: string | undefined): void {
  const fetchedVersion = useRef(version);
  const refetch = useEffectEvent(() => void query.refetch());
  useEffect(() => {
    if (fetchedVersion.current !== version) refetch();
    fetchedVersion.current = version;
  }, [version]);
}

/** Returns a function that repeats every mounted read, for a screen of independent sections. */
export function useRefetchActiveReads(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ type: "active" });
}
