import { batches, hasBatchEnded, type Batch } from "@tarang/domain/courses";
import { sortBy } from "es-toolkit/array/sortBy";
import { mapQuery, useDocument, useList, useLiveList, type QueryState } from "../../../lib/query";
import { getServerNow } from "../../../lib/serverClock";
import { useAccount } from "../../auth";
import { useActiveEnrollments } from "./enrollments";

const MAX_OPEN_BATCH_COUNT = 30;

export type BatchSummary = Pick<Batch, "id" | "name" | "courseTitle" | "teacherId" | "teacherName">;

/** The batch that a form can choose without asking. */
export function getOnlyBatchId(candidates: BatchSummary[]): string | undefined {
  return candidates.length === 1 ? candidates[0]?.id : undefined;
}

export function useBatch(batchId: string | null) {
  return useDocument(batches, batchId);
}

/** All batches of the signed-in teacher, newest first. It reads nothing for another role. */
export function useTeacherBatches() {
  const { userId, role } = useAccount();
  return useLiveList(
    role === "teacher"
      ? {
          collection: batches,
          where: [["teacherId", "==", userId]],
          orderBy: [["createdAt", "desc"]],
        }
      : null,
  );
}

/** A student's active batches, or a teacher's batches that have not ended. */
export function useCurrentBatches(): QueryState<BatchSummary[]> {
  const { userId, role } = useAccount();
  const teacherBatches = useTeacherBatches();
  const activeEnrollments = useActiveEnrollments(role === "student" ? userId : null);
  if (role === "teacher") {
    return mapQuery(teacherBatches, (all) =>
      all.filter((batch) => !hasBatchEnded(batch, getServerNow())),
    );
  }
  return mapQuery(activeEnrollments, (all) =>
    all.map(({ batchId, batchName, courseTitle, teacherId, teacherName }) => ({
      id: batchId,
      name: batchName,
      courseTitle,
      teacherId,
      teacherName,
    })),
  );
}

/** The batches of a published course that have not ended, the earliest start first. */
export function useOpenBatches(courseId: string) {
  const query = useList({
    collection: batches,
    where: [["courseId", "==", courseId]],
    orderBy: [["endDate", "desc"]],
    limit: MAX_OPEN_BATCH_COUNT,
  });
  return mapQuery(query, (all) =>
    sortBy(
      all.filter((batch) => !hasBatchEnded(batch, getServerNow())),
      ["startDate"],
    ),
  );
}
