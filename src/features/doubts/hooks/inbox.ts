import { doubts, type Doubt, type DoubtStatus } from "@tarang/domain/doubts";
import { uniqBy } from "es-toolkit/array/uniqBy";
import {
  combineQueries,
  mapQuery,
  useCount,
  useLiveList,
  useLivePagedList,
  useRefetchOnChange,
} from "../../../lib/query";
import type { ListQuery } from "../../../services";
import { useAccount } from "../../auth";

export interface InboxFilter {
  batchId: string | null;
  chapter: string | null;
}

function useInboxQuery(status: DoubtStatus, filter?: InboxFilter): ListQuery<Doubt> {
  const where: ListQuery<Doubt>["where"] = [
    ["teacherId", "==", useAccount().userId],
    ["status", "==", status],
  ];
  if (filter?.batchId) where.push(["batchId", "==", filter.batchId]);
  if (filter?.chapter) where.push(["chapter", "==", filter.chapter]);
  return { collection: doubts, where };
}

/**
 * The signed-in teacher's doubts. The unanswered ones come first: follow-ups, then the longest
 * waiting. The answered and then the resolved ones follow, most recent first.
 */
export function useDoubtInbox(filter: InboxFilter) {
  const open = useLivePagedList({
    ...useInboxQuery("open", filter),
    orderBy: [
      ["isFollowUp", "desc"],
      ["waitingSince", "asc"],
    ],
  });
  const answered = useLivePagedList({
    ...useInboxQuery("answered", filter),
    orderBy: [["updatedAt", "desc"]],
  });
  const resolved = useLivePagedList({
    ...useInboxQuery("resolved", filter),
    orderBy: [["updatedAt", "desc"]],
  });

  // A section shows once the ones before it are complete.
  const sections = [open, answered, resolved];
  const growingSection = sections.find(({ hasMore }) => hasMore);
  const visibleSections = sections.slice(0, sections.indexOf(growingSection ?? resolved) + 1);
  return {
    ...mapQuery(combineQueries({ open, answered, resolved }), () =>
      uniqBy(
        visibleSections.flatMap(({ data }) => data ?? []),
        ({ id }) => id,
      ),
    ),
    hasMore: growingSection !== undefined,
    loadMore: () => growingSection?.loadMore(),
  };
}

/** What waits for the signed-in teacher, for Today. */
export function useUnansweredDoubtSummary() {
  const { userId } = useAccount();
  const openQuery = useInboxQuery("open");
  const count = useCount(openQuery);
  const oldest = useLiveList({ ...openQuery, orderBy: [["waitingSince", "asc"]], limit: 1 });
  const lastChanged = useLiveList({
    collection: doubts,
    where: [["teacherId", "==", userId]],
    orderBy: [["updatedAt", "desc"]],
    limit: 1,
  });

  // A count cannot be listened to, so it is read again whenever a doubt changes.
  const lastChangeMs = lastChanged.data?.[0]?.updatedAt.getTime();
  useRefetchOnChange(count, [lastChangeMs, oldest.data?.[0]?.id].join());

  return mapQuery(combineQueries({ count, oldest }), (data) => ({
    count: data.count,
    oldestWaitingSince: data.oldest[0]?.waitingSince ?? null,
  }));
}
