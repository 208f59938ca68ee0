import { DEFAULT_TIME_ZONE, toCalendarDate } from "@tarang/domain/common";
import { feeDues, SETTLED_STATUSES, type FeeDue } from "@tarang/domain/fees";
import { sortBy } from "es-toolkit/array/sortBy";
import { mapQuery, useLiveDocument, useLiveList, useLivePagedList } from "../../../lib/query";
import { getServerNow } from "../../../lib/serverClock";
import type { ListQuery } from "../../../services";
import { useAccount } from "../../auth";

const MAX_OPEN_DUE_COUNT = 60;

export function useDue(feeDueId: string) {
  return useLiveDocument(feeDues, feeDueId);
}

/** What a student still owes, earliest first, for the student or a linked parent. */
export function useOpenDues(studentId: string | null) {
  const query = useLiveList(
    studentId === null
      ? null
      : {
          collection: feeDues,
          where: [
            ["studentId", "==", studentId],
            ["isOpen", "==", true],
          ],
          orderBy: [["dueDate", "asc"]],
          limit: MAX_OPEN_DUE_COUNT,
        },
  );
  return mapQuery(query, (dues) => sortBy(dues, ["dueDate", "instalmentNumber"]));
}

/** Every instalment of one enrollment, for the student or the teacher. */
export function useEnrollmentDues(batchId: string, studentId: string) {
  const { userId, role } = useAccount();
  const where: ListQuery<FeeDue>["where"] = [
    ["batchId", "==", batchId],
    ["studentId", "==", studentId],
  ];
  if (role === "teacher") where.push(["teacherId", "==", userId]);
  return mapQuery(useLiveList({ collection: feeDues, where }), (dues) =>
    sortBy(dues, ["instalmentNumber"]),
  );
}

export type DueFilter = "open" | "overdue" | "settled";

/** A batch's dues, for its teacher. */
export function useBatchDues(batchId: string, filter: DueFilter) {
  const { userId } = useAccount();
  const where: ListQuery<FeeDue>["where"] = [
    ["teacherId", "==", userId],
    ["batchId", "==", batchId],
    filter === "settled" ? ["status", "in", SETTLED_STATUSES] : ["isOpen", "==", true],
  ];
  if (filter === "overdue") {
    where.push(["dueDate", "<", toCalendarDate(getServerNow(), DEFAULT_TIME_ZONE)]);
  }
  return useLivePagedList({
    collection: feeDues,
    where,
    orderBy: [filter === "settled" ? ["settledAt", "desc"] : ["dueDate", "asc"]],
  });
}
