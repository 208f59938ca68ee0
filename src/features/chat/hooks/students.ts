import { enrollments } from "@tarang/domain/courses";
import { upperFirst } from "es-toolkit/string/upperFirst";
import { useDebouncedValue } from "../../../lib/debouncedValue";
import { usePagedList } from "../../../lib/query";
import { useAccount } from "../../auth";

/** Sorts after every letter, so that a range query matches a prefix. */
const LAST_CHARACTER = "\uf8ff";
const SEARCH_DELAY_MS = 300;

/**
 * The students of the teacher's batch whose name starts with `searchText`. A prefix search reads one
 * page, whereas matching inside a name would read the whole roster.
 */
export function useBatchStudents(batchId: string, searchText: string) {
  const { userId } = useAccount();
  const debouncedText = useDebouncedValue(searchText, SEARCH_DELAY_MS);
  const prefix = debouncedText.trim().split(/\s+/).map(upperFirst).join(" ");
  return usePagedList(
    {
      collection: enrollments,
      where: [
        ["teacherId", "==", userId],
        ["batchId", "==", batchId],
        ["studentName", ">=", prefix],
        ["studentName", "<", prefix + LAST_CHARACTER],
      ],
      orderBy: [["studentName", "asc"]],
    },
    { isTransient: prefix !== "" },
  );
}
