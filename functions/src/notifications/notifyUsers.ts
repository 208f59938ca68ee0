import { users } from "@tarang/domain/auth";
import { joinIds, type Target } from "@tarang/domain/common";
import {
  inboxItems,
  type NoticeText,
  type NotificationCategory,
} from "@tarang/domain/notifications";
import { getCollection, getDocuments, writeInBatches, type Context } from "../core";

export interface Notice {
  /** Deterministic: a notice with the same id reaches each user once, however often it is sent. */
  id: string;
  category: NotificationCategory;
  text: NoticeText;
  target: Target;
  /** The user whose name `text` contains, if any. */
  subjectUserId?: string;
}

/** `listRecipientIds` is not called for a notice that is already delivered. */
export async function notifyUsers(
  context: Context,
  { id, subjectUserId, ...content }: Notice,
  listRecipientIds: () => string[] | Promise<string[]>,
): Promise<void> {
  const recipients = await getDocuments(context, users, await listRecipientIds());
  await writeInBatches(context, recipients, (batch, user) => {
    const reference = getCollection(context, inboxItems).doc(joinIds(id, user.id));
    batch.set(reference, {
      ...content,
      id: reference.id,
      userId: user.id,
      subjectUserId: subjectUserId ?? null,
      isRead: false,
      createdAt: context.getNow(),
    });
  });
}
