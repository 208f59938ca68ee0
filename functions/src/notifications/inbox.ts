import { inboxItems } from "@tarang/domain/notifications";
import {
  getCollection,
  getDocuments,
  updateAll,
  writeInBatches,
  type CallerContext,
} from "../core";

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
