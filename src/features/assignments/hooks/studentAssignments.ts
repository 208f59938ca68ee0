import { useFocusEffect } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import {
  getAssignmentProgressContract,
  listStudentAssignmentsContract,
} from "@tarang/domain/assignments";
import { useCallback } from "react";
import { useCallableQuery } from "../../../lib/query";

/** A tab stays mounted, so its stale reads of `contractName` are repeated when it is shown again. */
function useRefetchOnFocus(contractName: string): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      const filters = { queryKey: [contractName], type: "active", stale: true } as const;
      void queryClient.refetchQueries(filters, { cancelRefetch: false });
    }, [queryClient, contractName]),
  );
}

/** For the student or a linked parent. A null `studentId` reads nothing. */
export function useStudentAssignments(studentId: string | null, scope: "pending" | "all") {
  useRefetchOnFocus(listStudentAssignmentsContract.name);
  const input = studentId === null ? null : { studentId, scope };
  return useCallableQuery(listStudentAssignmentsContract, input);
}

/** Unsubmitted work that is upcoming or recently overdue, earliest first. */
export function usePendingAssignments(studentId: string | null) {
  return useStudentAssignments(studentId, "pending");
}

/** For the student, a linked parent, or a teacher, who gets the counts of their own batches. */
export function useAssignmentProgress(studentId: string | null) {
  useRefetchOnFocus(getAssignmentProgressContract.name);
  return useCallableQuery(getAssignmentProgressContract, studentId === null ? null : { studentId });
}
