import {
  getAssignmentProgressContract,
  listStudentAssignmentsContract,
} from "@tarang/domain/assignments";
import { useCallableQuery, useRefetchOnFocus } from "../../../lib/query";

/** For the student or a linked parent. A null `studentId` reads nothing. */
export function useStudentAssignments(studentId: string | null, scope: "pending" | "all") {
  useRefetchOnFocus(listStudentAssignmentsContract);
  const input = studentId === null ? null : { studentId, scope };
  return useCallableQuery(listStudentAssignmentsContract, input);
}

/** Unsubmitted work that is upcoming or recently overdue, earliest first. */
export function usePendingAssignments(studentId: string | null) {
  return useStudentAssignments(studentId, "pending");
}

/** For the student, a linked parent, or a teacher, who gets the counts of their own batches. */
export function useAssignmentProgress(studentId: string | null) {
  useRefetchOnFocus(getAssignmentProgressContract);
  return useCallableQuery(getAssignmentProgressContract, studentId === null ? null : { studentId });
}
