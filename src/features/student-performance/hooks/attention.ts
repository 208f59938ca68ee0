import { attentionFlags, type AttentionFlag } from "@tarang/domain/student-performance";
import {
  mapQuery,
  PAGE_SIZE,
  useCount,
  useLiveList,
  useLivePagedList,
  type QueryState,
} from "../../../lib/query";
import type { ListQuery } from "../../../services";
import { useAccount } from "../../auth";

function useFlagQuery(batchId?: string): ListQuery<AttentionFlag> {
  const where: ListQuery<AttentionFlag>["where"] = [["teacherId", "==", useAccount().userId]];
  if (batchId) where.push(["batchId", "==", batchId]);
  return { collection: attentionFlags, where, orderBy: [["reasonCount", "desc"]] };
}

/** The teacher's flagged students, those with the most reasons first. */
export function useAttentionFlags(batchId?: string) {
  return useLivePagedList(useFlagQuery(batchId));
}

/** It is live up to a page of students; past that, a count query gives the total. */
export function useNeedsAttentionCount(): QueryState<number> {
  const query = useFlagQuery();
  const firstPage = useAttentionFlags();
  const isPageFull = firstPage.data?.length === PAGE_SIZE;
  const total = useCount(isPageFull ? query : null);
  return isPageFull ? total : mapQuery(firstPage, (flags) => flags.length);
}

export function useAttentionReasons(batchId: string, studentId: string) {
  const { where = [] } = useFlagQuery(batchId);
  const query = useLiveList({
    collection: attentionFlags,
    where: [...where, ["studentId", "==", studentId]],
  });
  return mapQuery(query, (flags) => flags.flatMap(({ reasons }) => reasons));
}
