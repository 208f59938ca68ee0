import { users, type ParentLink, type User } from "@tarang/domain/auth";
import { chatThreads } from "@tarang/domain/chat";
import { AppError, joinIds } from "@tarang/domain/common";
import {
  deleteAll,
  getCollection,
  listDocuments,
  processEach,
  requireDocument,
  runTransaction,
  type CallerContext,
  type Change,
  type Context,
} from "../core";
import { findSharedWard, listContactUsers } from "./contacts";

export async function openChatThread(
  context: CallerContext,
  { studentId, contactId }: { studentId: string; contactId: string },
): Promise<{ threadId: string }> {
  const { caller } = context;
  const contact = (await listContactUsers(context, studentId)).find(({ id }) => id === contactId);
  if (!contact) throw new AppError("forbidden");
  const [parent, teacher] = caller.role === "parent" ? [caller, contact] : [contact, caller];
  const ward = { studentId, studentName: (await requireDocument(context, users, studentId)).name };
  const reference = getCollection(context, chatThreads).doc(joinIds(parent.id, teacher.id));

  await runTransaction(context, async (transaction) => {
    if ((await transaction.get(reference)).exists) return transaction.update(reference, ward);
    return transaction.create(reference, {
      id: reference.id,
      parentId: parent.id,
      parentName: parent.name,
      teacherId: teacher.id,
      teacherName: teacher.name,
      ...ward,
      lastMessage: null,
      lastMessageAt: null,
      parentUnreadCount: 0,
      teacherUnreadCount: 0,
    });
  });
  return { threadId: reference.id };
}

/** After a link or an unlink, each thread of the parent names a linked ward or becomes read-only. */
export async function updateThreadWards(context: Context, { before, after }: Change<ParentLink>) {
  const parentId = (after ?? before)?.parentId;
  if (!parentId || (before && after)) return;
  const threadCollection = getCollection(context, chatThreads);
  const threads = await listDocuments(threadCollection.where("parentId", "==", parentId));
  await processEach(threads, async ({ id, teacherId }) => {
    const link = await findSharedWard(context, parentId, teacherId);
    await threadCollection
      .doc(id)
      .update({ studentId: link?.studentId ?? null, studentName: link?.studentName ?? null });
  });
}

/** The rules read a message only through its thread, so this hides the messages too. */
export async function removeThreadsOfDeletedUser(context: Context, { after: user }: Change<User>) {
  if (user?.status !== "deleted" || user.role === "student") return;
  await deleteAll(getCollection(context, chatThreads).where(`${user.role}Id`, "==", user.id));
}
