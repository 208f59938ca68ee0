import type { Target } from "@tarang/domain/common";
import {
  inboxItems,
  markInboxItemsReadContract,
  markInboxReadContract,
} from "@tarang/domain/notifications";
import { isEqual } from "es-toolkit";
import { useEffect, useEffectEvent } from "react";
import { useCallableAction, useLiveList, useLivePagedList } from "../../../lib/query";
import { reportError } from "../../../lib/reportError";
import { useServices } from "../../../services";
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

/** The newest unread items. */
export function useUnreadItems() {
  const { userId } = useAccount();
  const { data = [] } = useLiveList({
    collection: inboxItems,
    where: [
      ["userId", "==", userId],
      ["isRead", "==", false],
    ],
    orderBy: [["createdAt", "desc"]],
    limit: MAX_COUNTED_ITEMS,
  });
  return data;
}

/** Runs in the background: on a failure the items simply stay unread. */
export function useMarkItemsRead(): (itemIds: string[]) => void {
  const { callFunction } = useServices();
  return (itemIds) => void callFunction(markInboxItemsReadContract, { itemIds }).catch(reportError);
}

export function useMarkInboxRead() {
  return useCallableAction(markInboxReadContract);
}

/** Marks the notices that lead to `target` as read, for a screen that is showing it. */
export function useMarkTargetRead(target: Target): void {
  const markItemsRead = useMarkItemsRead();
  const itemIds = useUnreadItems()
    .filter((item) => isEqual(item.target, target))
    .map(({ id }) => id);
  const itemIdsKey = itemIds.join();
  const markRead = useEffectEvent(() => markItemsRead(itemIds));
  useEffect(() => {
    if (itemIdsKey) markRead();
  }, [itemIdsKey]);
}
