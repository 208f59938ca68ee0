import { users } from "@tarang/domain/auth";
import { addDuration, defineCollection, joinIds, type Target } from "@tarang/domain/common";
import {
  inboxItems,
  type InboxItem,
  type NoticeText,
  type NotificationCategory,
} from "@tarang/domain/notifications";
import { chunk, isEqual, uniq } from "es-toolkit";
import { FieldPath, GrpcStatus } from "firebase-admin/firestore";
import {
  deleteAll,
  getCollection,
  getDocument,
  getDocuments,
  hashText,
  iteratePages,
  writeInBatches,
  type Context,
} from "../core";
import { sendPushes, type Delivery } from "./pushes";

/** One atomic write batch. */
const RECIPIENT_PAGE_SIZE = 500;
const RECORD_LIFETIME = { days: 180 };

export interface Notice {
  /** Deterministic: a notice with the same id reaches each user once, however often it is sent. */
  id: string;
  /** Tells apart the recipient lists of one notice. A user on several of them gets it once. */
  audienceId?: string;
  category: NotificationCategory;
  text: NoticeText;
  target: Target;
  /** The user whose name `text` contains, if any. */
  subjectUserId?: string;
}

/** Marks a notice as fully delivered. The id is a hash, as a notice id may contain a user's id. */
const deliveredNotices = defineCollection<{ id: string; expiresAt: Date }>("deliveredNotices");

function buildInboxItem(context: Context, notice: Notice, userId: string): InboxItem {
  return {
    id: joinIds(hashText(notice.id), userId),
    userId,
    category: notice.category,
    text: notice.text,
    target: notice.target,
    subjectUserId: notice.subjectUserId ?? null,
    isRead: false,
    createdAt: context.getNow(),
  };
}

/** Returns the deliveries whose item this call created, so that only one run pushes each. */
async function createMissingItems(context: Context, deliveries: Delivery[]): Promise<Delivery[]> {
  try {
    await writeInBatches(context, deliveries, (batch, { item }) =>
      batch.create(getCollection(context, inboxItems).doc(item.id), item),
    );
    return deliveries;
  } catch (error) {
    if ((error as { code?: GrpcStatus }).code !== GrpcStatus.ALREADY_EXISTS) throw error;
    const itemIds = deliveries.map(({ item }) => item.id);
    const existingIds = new Set(
      (await getDocuments(context, inboxItems, itemIds)).map(({ id }) => id),
    );
    return createMissingItems(
      context,
      deliveries.filter(({ item }) => !existingIds.has(item.id)),
    );
  }
}

/** `listRecipientIds` is not called for a notice that is already delivered. */
export async function notifyUsers(
  context: Context,
  notice: Notice,
  listRecipientIds: () => string[] | Promise<string[]>,
): Promise<void> {
  const recordId = hashText(joinIds(notice.id, notice.audienceId ?? ""));
  if (await getDocument(context, deliveredNotices, recordId)) return;

  for (const userIds of chunk(uniq(await listRecipientIds()), RECIPIENT_PAGE_SIZE)) {
    const deliveries = (await getDocuments(context, users, userIds))
      .filter((user) => user.status === "active")
      .map((user) => ({ user, item: buildInboxItem(context, notice, user.id) }));
    await sendPushes(context, await createMissingItems(context, deliveries));
  }
  await getCollection(context, deliveredNotices)
    .doc(recordId)
    .set({ id: recordId, expiresAt: addDuration(context.getNow(), RECORD_LIFETIME) });
}

/** The items whose id starts with the notice's hash. `~` sorts after every character of an id. */
function queryNoticeItems(context: Context, noticeId: string) {
  const prefix = hashText(noticeId);
  return getCollection(context, inboxItems)
    .where(FieldPath.documentId(), ">=", prefix)
    .where(FieldPath.documentId(), "<", `${prefix}~`);
}

/** Replaces the text of a delivered notice in every inbox, without a push. */
export async function reviseNotice(context: Context, { id, text }: Notice): Promise<void> {
  for await (const items of iteratePages(queryNoticeItems(context, id))) {
    await writeInBatches(
      context,
      items.filter((item) => !isEqual(item.text, text)),
      (batch, item) => batch.update(getCollection(context, inboxItems).doc(item.id), { text }),
    );
  }
}

/** Removes a delivered notice from every inbox. */
export function withdrawNotice(context: Context, noticeId: string): Promise<void> {
  return deleteAll(queryNoticeItems(context, noticeId));
}
