import type { Contract } from "@tarang/domain/common";
import { enrollments } from "@tarang/domain/courses";
import { getFeeTotalsContract } from "@tarang/domain/fees";
import type { z } from "zod";
import { useAction, useCallableQuery, useRefetchOnFocus } from "../../../lib/query";
import { showToast } from "../../../lib/toast";
import { useServices } from "../../../services";

/** The signed-in teacher's totals, for one batch or for all of them. */
export function useFeeTotals(batchId: string | null = null) {
  useRefetchOnFocus(getFeeTotalsContract);
  return useCallableQuery(getFeeTotalsContract, { batchId });
}

/**
 * An action that can change the totals or the roster. Its toast shows even if a listener has
 * already removed the row that started it.
 */
export function useFeeAction<Input extends z.ZodType, Output>(
  contract: Contract<Input, Output>,
  describeSuccess: (output: Output) => string,
) {
  const { callFunction } = useServices();
  return useAction(
    async (input: z.input<Input>) =>
      showToast(describeSuccess(await callFunction(contract, input))),
    { invalidates: [getFeeTotalsContract, enrollments] },
  );
}
