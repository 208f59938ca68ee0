import {
  batchInsights,
  performanceSummaries,
  type PerformanceSummary,
} from "@tarang/domain/student-performance";
import { orderBy } from "es-toolkit/array/orderBy";
import { mapQuery, useLiveDocument, useLiveList } from "../../../lib/query";
import { useAccount } from "../../auth";

const MAX_BATCH_COUNT = 20;

function getLastScoreTimeMs({ results }: PerformanceSummary): number {
  return results.findLast(({ score }) => score !== null)?.closedAt.getTime() ?? 0;
}

/**
 * One summary per batch, the running ones and then the latest score first. It serves the student,
 * a linked parent and the teacher. A null `studentId` reads nothing.
 */
export function useSummaries(studentId: string | null) {
  const { userId, role } = useAccount();
  const teacherFilter: ["teacherId", "==", string][] =
    role === "teacher" ? [["teacherId", "==", userId]] : [];
  const query = useLiveList(
    studentId === null
      ? null
      : {
          collection: performanceSummaries,
          where: [["studentId", "==", studentId], ...teacherFilter],
          limit: MAX_BATCH_COUNT,
        },
  );
  return mapQuery(query, (summaries) =>
    orderBy(summaries, ["isActive", getLastScoreTimeMs], ["desc", "desc"]),
  );
}

/** For the teacher. `data` is null before the batch's first student or test. */
export function useBatchInsight(batchId: string | null) {
  return useLiveDocument(batchInsights, batchId);
}
