import { announcements, type Announcement } from "@tarang/domain/announcements";
import { uniqBy } from "es-toolkit/array/uniqBy";
import { clamp } from "es-toolkit/math/clamp";
import {
  mapQuery,
  PAGE_SIZE,
  useLiveDocument,
  useLivePagedList,
  type PagedQueryState,
  type QueryState,
} from "../../../lib/query";
import { MAX_BATCHES_PER_QUERY } from "../../../lib/queryLimits";
import { useAccount } from "../../auth";
import { useCurrentBatches } from "../../courses";

const LATEST_COUNT = 3;

export function useAnnouncement(announcementId: string) {
  return useLiveDocument(announcements, announcementId);
}

/** A teacher's own posts, or those of a student's batches: newest first, and each post once. */
export function useAnnouncements(pageSize = PAGE_SIZE): PagedQueryState<Announcement> {
  const { userId, role } = useAccount();
  const batches = useCurrentBatches();
  const batchIds = (batches.data ?? []).map(({ id }) => id).slice(0, MAX_BATCHES_PER_QUERY);
  const isTeacher = role === "teacher";
  const hasSource = isTeacher || batchIds.length > 0;
  const list = useLivePagedList(
    hasSource
      ? {
          collection: announcements,
          where: [isTeacher ? ["teacherId", "==", userId] : ["batchId", "in", batchIds]],
          orderBy: [["createdAt", "desc"]],
          limit: pageSize,
        }
      : null,
  );
  if (!hasSource) return { ...list, ...mapQuery(batches, () => []) };
  return { ...list, ...mapQuery(list, (all) => uniqBy(all, ({ postId }) => postId)) };
}

export function useLatestAnnouncements(): QueryState<Announcement[]> {
  const batchCount = useCurrentBatches().data?.length ?? 0;
  // A post to all batches takes one document per batch.
  const pageSize = LATEST_COUNT * clamp(batchCount, 1, MAX_BATCHES_PER_QUERY);
  return mapQuery(useAnnouncements(pageSize), (posts) => posts.slice(0, LATEST_COUNT));
}
