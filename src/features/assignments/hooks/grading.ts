import {
  gradeSubmissionContract,
  listMissingStudentsContract,
  submissions,
  type Submission,
} from "@tarang/domain/assignments";
import {
  combineQueries,
  mapQuery,
  useCallableAction,
  useCallableQuery,
  useCount,
  useLiveList,
  useLivePagedList,
  useRefetchOnChange,
} from "../../../lib/query";
import type { ListQuery } from "../../../services";
import { useAccount } from "../../auth";

type Status = Submission["status"];

/** The signed-in teacher's submissions, oldest first: of one assignment, or of all. */
function useSubmissionQuery(status: Status, assignmentId?: string) {
  const where: ListQuery<Submission>["where"] = [
    ["teacherId", "==", useAccount().userId],
    ["status", "==", status],
  ];
  if (assignmentId) where.push(["assignmentId", "==", assignmentId]);
  return {
    collection: submissions,
    where,
    orderBy: [["submittedAt", "asc"]],
  } satisfies ListQuery<Submission>;
}

export function useSubmissionList(status: Status, assignmentId?: string) {
  return useLivePagedList(useSubmissionQuery(status, assignmentId));
}

function useNewestSubmissionId(status: Status, assignmentId?: string): string | undefined {
  const query = useSubmissionQuery(status, assignmentId);
  return useLiveList({ ...query, orderBy: [["submittedAt", "desc"]], limit: 1 }).data?.[0]?.id;
}

/** A count cannot be listened to, so it is read again when the newest submission changes. */
export function useSubmissionCount(status: Status, assignmentId?: string) {
  const count = useCount(useSubmissionQuery(status, assignmentId));
  useRefetchOnChange(count, useNewestSubmissionId(status, assignmentId));
  return count;
}

/** What waits for the signed-in teacher, for Today. */
export function useGradingSummary() {
  const count = useSubmissionCount("submitted");
  const oldest = useLiveList({ ...useSubmissionQuery("submitted"), limit: 1 });
  // Grading on another phone starts with the oldest.
  useRefetchOnChange(count, oldest.data?.[0]?.id);
  return mapQuery(combineQueries({ count, oldest }), (data) => ({
    count: data.count,
    oldestTitle: data.oldest[0]?.assignmentTitle ?? null,
  }));
}

/** The ungraded submission that follows `current` in the queue, which wraps around at its end. */
export function useNextSubmission(current: Submission, assignmentId?: string): Submission | null {
  const query = useSubmissionQuery("submitted", assignmentId);
  const later = useLiveList({
    ...query,
    where: [...query.where, ["submittedAt", ">", current.submittedAt]],
    limit: 2,
  });
  const oldest = useLiveList({ ...query, limit: 2 });
  const candidates = [...(later.data ?? []), ...(oldest.data ?? [])];
  return candidates.find(({ id }) => id !== current.id) ?? null;
}

export function useMissingStudents(assignmentId: string) {
  const students = useCallableQuery(listMissingStudentsContract, { assignmentId });
  useRefetchOnChange(students, useNewestSubmissionId("submitted", assignmentId));
  return students;
}

export function useGradeSubmission() {
  return useCallableAction(gradeSubmissionContract, { invalidates: [submissions] });
}
