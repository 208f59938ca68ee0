import { useFocusEffect } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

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
