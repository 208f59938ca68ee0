import { combineQueries } from "../../../lib/query";
import { useGradingSummary } from "../../assignments";
import { useUnansweredDoubtSummary } from "../../doubts";
import { useFeeTotals } from "../../fees";
import { useNeedsAttentionCount } from "../../student-performance";

export function useTeacherQueues() {
  return combineQueries({
    doubts: useUnansweredDoubtSummary(),
    grading: useGradingSummary(),
    attentionCount: useNeedsAttentionCount(),
    fees: useFeeTotals(),
  });
}

export type TeacherQueues = NonNullable<ReturnType<typeof useTeacherQueues>["data"]>;
