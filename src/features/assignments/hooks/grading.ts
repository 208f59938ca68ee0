import {
  gradeSubmissionContract,
  listMissingStudentsContract,
  submissions,
  type Submission,
} from "@tarang/domain/assignments";
import { useEffect, useEffectEvent } from "react";
import {
  combineQueries,
  mapQuery,
  useCallableAction,
  useCallableQuery,
  useCount,
  useLiveList,
  useLivePagedList,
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

/** A count cannot be listened to, so it is read again when the newest submission changes. */
export function useSubmissionCount(status: Status, assignmentId?: string) {
  const query = useSubmissionQuery(status, assignmentId);
  const count = useCount(query);
  const newest = useLiveList({ ...query, orderBy: [["submittedAt", "desc"]], limit: 1 });
  const newestId = newest.data && (newest.data[0]?.id ?? null);
  const refetchCount = useEffectEvent(() => void count.refetch());
  useEffect(() => {
    if (newestId !== undefined) refetchCount();
  }, [newestId]);
  return count;
}

/** What waits for the signed-in teacher, for Today. */
export function useGradingSummary() {
  const count = useSubmissionCount("submitted");
  const oldest = useLiveList({ ...useSubmissionQuery("submitted"), limit: 1 });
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
  return useCallableQuery(listMissingStudentsContract, { assignmentId });
}

export function useGradeSubmission() {
  return useCallableAction(gradeSubmissionContract, { invalidates: [submissions] });
}
