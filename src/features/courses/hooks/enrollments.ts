import { joinIds } from "@tarang/domain/common";
import { enrollments } from "@tarang/domain/courses";
import { mapQuery, useDocument, useLiveList } from "../../../lib/query";

/** For the student or a linked parent. A null `studentId` reads nothing. */
export function useEnrollments(studentId: string | null) {
  return useLiveList(
    studentId === null
      ? null
      : {
          collection: enrollments,
          where: [["studentId", "==", studentId]],
          orderBy: [["joinedAt", "desc"]],
        },
  );
}

export function useActiveEnrollments(studentId: string | null) {
  return mapQuery(useEnrollments(studentId), (all) =>
    all.filter(({ status }) => status === "active"),
  );
}

/** For the student, a linked parent or the teacher. It holds the student's and the batch's names. */
export function useEnrollment(batchId: string, studentId: string) {
  return useDocument(enrollments, joinIds(batchId, studentId));
}
