import {
  attendanceRecords,
  attendanceSummaries,
  confirmAttendanceContract,
  correctAttendanceContract,
  getAttendancePercent,
  presences,
  sumAttendance,
  type AttendanceRecord,
} from "@tarang/domain/sessions";
import {
  combineQueries,
  mapQuery,
  useCallableAction,
  useCount,
  useLiveList,
  useLivePagedList,
} from "../../../lib/query";
import type { ListQuery } from "../../../services";
import { useAccount } from "../../auth";

type RecordFilters = NonNullable<ListQuery<AttendanceRecord>["where"]>;

const MAX_SUMMARY_COUNT = 50;

/** A teacher may read only the documents of their own batches, so their queries must say so. */
function useTeacherFilter(): ["teacherId", "==", string][] {
  const { userId, role } = useAccount();
  return role === "teacher" ? [["teacherId", "==", userId]] : [];
}

/**
 * A student's totals over all batches, with one entry per batch in `summaries`. `percent` is null
 * before the first held class. It serves the student, a linked parent and the teacher.
 */
export function useAttendanceSummary(studentId: string | null) {
  const teacherFilter = useTeacherFilter();
  const query = useLiveList(
    studentId === null
      ? null
      : {
          collection: attendanceSummaries,
          where: [["studentId", "==", studentId], ...teacherFilter],
          limit: MAX_SUMMARY_COUNT,
        },
  );
  return mapQuery(query, (summaries) => {
    const counts = sumAttendance(summaries);
    return { ...counts, percent: getAttendancePercent(counts), summaries };
  });
}

export function useAttendanceHistory(batchId: string, studentId: string, isMissedOnly: boolean) {
  const missedFilter: RecordFilters = isMissedOnly ? [["isPresent", "==", false]] : [];
  return useLivePagedList({
    collection: attendanceRecords,
    where: [
      ["batchId", "==", batchId],
      ["studentId", "==", studentId],
      ...useTeacherFilter(),
      ...missedFilter,
    ],
    orderBy: [["startsAt", "desc"]],
  });
}

/** The signed-in student's record of a session, or null if there is none. */
export function useOwnAttendance(sessionId: string) {
  const { userId } = useAccount();
  const query = useLiveList({
    collection: attendanceRecords,
    where: [
      ["sessionId", "==", sessionId],
      ["studentId", "==", userId],
    ],
  });
  return mapQuery(query, ([record]) => record ?? null);
}

export function useSessionAttendance(sessionId: string) {
  return useLivePagedList({
    collection: attendanceRecords,
    where: [["sessionId", "==", sessionId], ...useTeacherFilter()],
    orderBy: [["studentName", "asc"]],
  });
}

export function useSessionAttendanceCounts(sessionId: string) {
  const where: RecordFilters = [["sessionId", "==", sessionId], ...useTeacherFilter()];
  return combineQueries({
    sessionCount: useCount({ collection: attendanceRecords, where }),
    presentCount: useCount({
      collection: attendanceRecords,
      where: [...where, ["isPresent", "==", true]],
    }),
  });
}

/** The students who tapped Join for a `link` session. It has no heartbeats, so it can stay live. */
export function useJoinedStudents(sessionId: string) {
  return useLivePagedList({
    collection: presences,
    where: [["sessionId", "==", sessionId]],
    orderBy: [["studentName", "asc"]],
  });
}

export function useCorrectAttendance() {
  return useCallableAction(correctAttendanceContract, { invalidates: [attendanceRecords] });
}

export function useConfirmAttendance() {
  return useCallableAction(confirmAttendanceContract);
}
