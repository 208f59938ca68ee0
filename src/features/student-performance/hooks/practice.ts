import { useQuery } from "@tanstack/react-query";
import {
  getMistakeCountsContract,
  getPracticeSetContract,
  recordPracticeAnswerContract,
} from "@tarang/domain/student-performance";
import { useId } from "react";
import { useCallableAction, useCallableQuery } from "../../../lib/query";
import { useServices } from "../../../services";

export interface PracticeFilter {
  testId: string | null;
  chapter: string | null;
}

export function useMistakeCounts() {
  return useCallableQuery(getMistakeCountsContract, {});
}

/** Read once per mount, so that the questions do not change during a round. */
export function usePracticeSet(filter: PracticeFilter) {
  const { callFunction } = useServices();
  return useQuery({
    queryKey: [getPracticeSetContract.name, filter, useId()],
    queryFn: () => callFunction(getPracticeSetContract, filter),
    staleTime: Infinity,
    gcTime: 0,
    meta: { isTransient: true },
  });
}

export function useRecordPracticeAnswer() {
  return useCallableAction(recordPracticeAnswerContract, {
    invalidates: [getMistakeCountsContract],
    isErrorShownInline: true,
  });
}
