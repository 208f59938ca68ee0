import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import SuperJSON from "superjson";
import { useServices } from "../../../services";

// Papers and results are files, because the saved query cache is small and expires.

function getQueryKey(name: string) {
  return ["savedDocuments", name];
}

/** The file's value: undefined while it is being read, and null if there is none. */
export function useSavedDocument<T>(name: string): T | null | undefined {
  const { documentStore } = useServices();
  const { data, isError } = useQuery({
    queryKey: getQueryKey(name),
    async queryFn() {
      const text = await documentStore.read(name);
      return text === null ? null : SuperJSON.parse<T>(text);
    },
    networkMode: "always",
    staleTime: Infinity,
    meta: { isTransient: true },
  });
  return isError ? null : data;
}

export function useSaveDocument(): (name: string, value: unknown) => Promise<void> {
  const { documentStore } = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    (name, value) => {
      queryClient.setQueryData(getQueryKey(name), value);
      return documentStore.write(name, SuperJSON.stringify(value));
    },
    [documentStore, queryClient],
  );
}
