import { enrollments, type Enrollment } from "@tarang/domain/courses";
import { mapQuery, useLiveList, useLivePagedList } from "../../../lib/query";
import type { ListQuery } from "../../../services";
import { useAccount } from "../../auth";

function useRosterQuery(batchId: string): ListQuery<Enrollment> {
  return {
    collection: enrollments,
    where: [
      ["teacherId", "==", useAccount().userId],
      ["batchId", "==", batchId],
    ],
  };
}

/** Paged by name. Firestore cannot match inside a name, so a search reads the whole roster once. */
export function useRoster(batchId: string, search: string) {
  const query: ListQuery<Enrollment> = {
    ...useRosterQuery(batchId),
    orderBy: [["studentName", "asc"]],
  };
  const searchText = search.trim().toLowerCase();
  const pages = useLivePagedList(query);
  const wholeRoster = useLiveList(searchText && pages.hasMore ? query : null, {
    isTransient: true,
  });
  if (!searchText) return pages;
  return mapQuery(pages.hasMore ? wholeRoster : pages, (all) =>
    all.filter(({ studentName }) => studentName.toLowerCase().includes(searchText)),
  );
}

/** Null if the student is not on the batch's roster. */
export function useRosterEntry(batchId: string, studentId: string) {
  const { collection, where = [] } = useRosterQuery(batchId);
  const query = useLiveList({ collection, where: [...where, ["studentId", "==", studentId]] });
  return mapQuery(query, ([enrollment]) => enrollment ?? null);
}
