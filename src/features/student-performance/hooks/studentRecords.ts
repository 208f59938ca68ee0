import { assignments, submissions } from "@tarang/domain/assignments";
import { joinIds } from "@tarang/domain/common";
import { enrollments } from "@tarang/domain/courses";
import { feeDues } from "@tarang/domain/fees";
import { sumBy } from "es-toolkit";
import { combineQueries, mapQuery, useDocument, useList, useLiveList } from "../../../lib/query";
import { useAccount } from "../../auth";

// What the teacher's page about one student reads from other features' collections.

const RECENT_ASSIGNMENT_COUNT = 20;

type StudentField = "teacherId" | "batchId" | "studentId";

function useStudentFilters(batchId: string, studentId: string): [StudentField, "==", string][] {
  return [
    ["teacherId", "==", useAccount().userId],
    ["batchId", "==", batchId],
    ["studentId", "==", studentId],
  ];
}

export function useEnrollment(batchId: string, studentId: string) {
  return useDocument(enrollments, joinIds(batchId, studentId));
}

export function useOpenAmountMinor(batchId: string, studentId: string) {
  const query = useLiveList({ collection: feeDues, where: useStudentFilters(batchId, studentId) });
  return mapQuery(query, (dues) => sumBy(dues, (due) => (due.isOpen ? due.amountMinor : 0)));
}

/** The batch's latest assignments, each with the student's submission or null. */
export function useRecentWork(batchId: string, studentId: string) {
  const query = combineQueries({
    latest: useList({
      collection: assignments,
      where: [["batchId", "==", batchId]],
      orderBy: [["dueAt", "desc"]],
      limit: RECENT_ASSIGNMENT_COUNT,
    }),
    submitted: useList({ collection: submissions, where: useStudentFilters(batchId, studentId) }),
  });
  return mapQuery(query, ({ latest, submitted }) =>
    latest.map((assignment) => ({
      assignment,
      submission: submitted.find(({ assignmentId }) => assignmentId === assignment.id) ?? null,
    })),
  );
}
