import { combineQueries } from "../../../lib/query";
import { useGradingSummary } from "../../assignments";
import { useUnansweredDoubtSummary } from "../../doubts";
import { useNeedsAttentionCount } from "../../student-performance";

export function useTeacherQueues() {
  return combineQueries({
    doubts: useUnansweredDoubtSummary(),
    grading: useGradingSummary(),
    attentionCount: useNeedsAttentionCount(),
  });
}

export type TeacherQueues = NonNullable<ReturnType<typeof useTeacherQueues>["data"]>;
