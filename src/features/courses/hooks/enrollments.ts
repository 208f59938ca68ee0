import { enrollments } from "@tarang/domain/courses";
import { mapQuery, useLiveList } from "../../../lib/query";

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
