import { assignments, getExpectedFrom, submissions } from "@tarang/domain/assignments";
import { sumAmounts } from "@tarang/domain/fees";
import { combineQueries, mapQuery, useList } from "../../../lib/query";
import { useAccount } from "../../auth";
import { useEnrollment } from "../../courses";
import { useEnrollmentDues } from "../../fees";

// What the teacher's page about one student reads from other features' collections.

const RECENT_ASSIGNMENT_COUNT = 20;

export function useOpenAmountMinor(batchId: string, studentId: string) {
  return mapQuery(useEnrollmentDues(batchId, studentId), (dues) =>
    sumAmounts(dues.filter(({ isOpen }) => isOpen)),
  );
}

/**
 * The batch's latest assignments, each with the student's submission or null. It leaves out
 * unsubmitted ones that were due before the student joined.
 */
export function useRecentWork(batchId: string, studentId: string) {
  const { userId } = useAccount();
  const query = combineQueries({
    enrollment: useEnrollment(batchId, studentId),
    latest: useList({
      collection: assignments,
      where: [["batchId", "==", batchId]],
      orderBy: [["dueAt", "desc"]],
      limit: RECENT_ASSIGNMENT_COUNT,
    }),
    submitted: useList({
      collection: submissions,
      where: [
        ["teacherId", "==", userId],
        ["batchId", "==", batchId],
        ["studentId", "==", studentId],
      ],
    }),
  });
  return mapQuery(query, ({ enrollment, latest, submitted }) =>
    latest
      .map((assignment) => ({
        assignment,
        submission: submitted.find(({ assignmentId }) => assignmentId === assignment.id) ?? null,
      }))
      .filter(
        ({ assignment, submission }) =>
          submission !== null ||
          (enrollment !== null && assignment.dueAt >= getExpectedFrom(enrollment)),
      ),
  );
}
