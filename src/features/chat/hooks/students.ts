import { enrollments } from "@tarang/domain/courses";
import { upperFirst } from "es-toolkit/string/upperFirst";
import { usePagedList } from "../../../lib/query";
import { useAccount } from "../../auth";

/** Sorts after every letter, so that a range query matches a prefix. */
const LAST_CHARACTER = "\uf8ff";

/** The students of the teacher's batch whose name starts with `searchText`. */
export function useBatchStudents(batchId: string, searchText: string) {
  const { userId } = useAccount();
  const prefix = searchText.trim().split(/\s+/).map(upperFirst).join(" ");
  return usePagedList({
    collection: enrollments,
    where: [
      ["teacherId", "==", userId],
      ["batchId", "==", batchId],
      ["studentName", ">=", prefix],
      ["studentName", "<", prefix + LAST_CHARACTER],
    ],
    orderBy: [["studentName", "asc"]],
  });
}
