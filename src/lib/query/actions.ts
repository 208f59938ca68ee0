import { useMutation, useQueryClient } from "@tanstack/react-query";
import type { Contract } from "@tarang/domain/common";
import type { z } from "zod";
import { useServices } from "../../services";
import { showErrorToast } from "../toast";

interface ActionOptions {
  /** The collections, or the contracts of `useCallableQuery`, whose reads the action outdates. */
  invalidates?: readonly { name: string }[];
  /** The caller shows `error` itself, for example beside a field, so no toast appears. */
  isErrorShownInline?: boolean;
  /** Unlike the `onSuccess` of `mutate`, it runs even if the action has unmounted the caller. */
  onSuccess?: () => void;
}

/** What a form needs from the result of `useAction`. */
export interface Action<Input, Output> {
  isPending: boolean;
  mutate: (input: Input, options: { onSuccess: (output: Output) => void }) => void;
}

/** Returns a function that marks the reads of `sources` stale, and refetches those on screen. */
export function useInvalidate(): (sources: readonly { name: string }[]) => void {
  const queryClient = useQueryClient();
  return (sources) => {
    for (const { name } of sources) void queryClient.invalidateQueries({ queryKey: [name] });
  };
}

/** A user's action that can fail. A failure shows its reason in a toast. */
export function useAction<Input = void, Output = void>(
  run: (input: Input) => Promise<Output>,
  { invalidates = [], isErrorShownInline = false, onSuccess }: ActionOptions = {},
) {
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: (input: Input) => run(input),
    onSuccess: () => {
      invalidate(invalidates);
      onSuccess?.();
    },
    onError: (error) => {
      if (!isErrorShownInline) showErrorToast(error);
    },
  });
}

export function useCallableAction<Input extends z.ZodType, Output>(
  contract: Contract<Input, Output>,
  options?: ActionOptions,
) {
  const { callFunction } = useServices();
  return useAction((input: z.input<Input>) => callFunction(contract, input), options);
}
