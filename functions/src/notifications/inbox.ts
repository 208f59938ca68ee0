import { addDuration } from "@tarang/domain/common";
import { INBOX_RETENTION_DAYS, inboxItems } from "@tarang/domain/notifications";
import {
  deleteAll,
  getCollection,
  getDocuments,
  updateAll,
  writeInBatches,
  type CallerContext,
  type Context,
} from "../core";

const MAX_DELETIONS_PER_RUN = 2000;

/** Skips an item that is gone or is another user's, as a push can outlast both. */
export async function markInboxItemsRead(context: CallerContext, input: { itemIds: string[] }) {
  const items = await getDocuments(context, inboxItems, input.itemIds);
  await writeInBatches(
    context,
    items.filter(({ userId, isRead }) => userId === context.caller.id && !isRead),
    (batch, { id }) => batch.update(getCollection(context, inboxItems).doc(id), { isRead: true }),
  );
}

export function markInboxRead(context: CallerContext): Promise<void> {
  const unreadItems = getCollection(context, inboxItems)
    .where("userId", "==", context.caller.id)
    .where("isRead", "==", false)
    .orderBy("createdAt", "desc");
  return updateAll(unreadItems, { isRead: true });
}

export function deleteExpiredInboxItems(context: Context): Promise<void> {
  const cutoff = addDuration(context.getNow(), { days: -INBOX_RETENTION_DAYS });
  const expiredItems = getCollection(context, inboxItems).where("createdAt", "<=", cutoff);
  return deleteAll(expiredItems.limit(MAX_DELETIONS_PER_RUN));
}
