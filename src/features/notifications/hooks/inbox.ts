import type { Target } from "@tarang/domain/common";
import {
  inboxItems,
  markInboxItemsReadContract,
  markInboxReadContract,
  type InboxItem,
} from "@tarang/domain/notifications";
import { isEqual } from "es-toolkit/predicate/isEqual";
import { useEffect, useEffectEvent } from "react";
import {
  useCallableAction,
  useCount,
  useInvalidate,
  useLiveList,
  useLivePagedList,
  useRefetchOnChange,
} from "../../../lib/query";
import { reportError } from "../../../lib/reportError";
import { useServices, type ListQuery } from "../../../services";
import { useAccount } from "../../auth";

/** The badge shows "9+" from here on. */
const MAX_COUNTED_ITEMS = 10;

export function useInboxItems() {
  const { userId } = useAccount();
  return useLivePagedList({
    collection: inboxItems,
    where: [["userId", "==", userId]],
    orderBy: [["createdAt", "desc"]],
  });
}

function useUnreadQuery(limit: number): ListQuery<InboxItem> {
  const { userId } = useAccount();
  return {
    collection: inboxItems,
    where: [
      ["userId", "==", userId],
      ["isRead", "==", false],
    ],
    orderBy: [["createdAt", "desc"]],
    limit,
  };
}

/** A count costs one read but cannot be listened to, so it follows the newest unread item. */
export function useUnreadCount(): number {
  const newestId = useLiveList(useUnreadQuery(1)).data?.[0]?.id;
  const count = useCount(useUnreadQuery(MAX_COUNTED_ITEMS));
  useRefetchOnChange(count, newestId);
  return newestId === undefined ? 0 : Math.max(1, count.data ?? 1);
}

/** Runs in the background: on a failure the items simply stay unread. */
export function useMarkItemsRead(): (itemIds: string[]) => void {
  const { callFunction } = useServices();
  const invalidate = useInvalidate();
  return (itemIds) =>
    void callFunction(markInboxItemsReadContract, { itemIds }).then(
      () => invalidate([inboxItems]),
      reportError,
    );
}

export function useMarkInboxRead() {
  return useCallableAction(markInboxReadContract);
}

/** Marks the notices that lead to `target` as read, for a screen that is showing it. */
export function useMarkTargetRead(target: Target): void {
  const markItemsRead = useMarkItemsRead();
  const itemIds = (useLiveList(useUnreadQuery(MAX_COUNTED_ITEMS)).data ?? [])
    .filter((item) => isEqual(item.target, target))
    .map(({ id }) => id);
  const itemIdsKey = itemIds.join();
  const markRead = useEffectEvent(() => markItemsRead(itemIds));
  useEffect(() => {
    if (itemIdsKey) markRead();
  }, [itemIdsKey]);
}
