import { users } from "@tarang/domain/auth";
import { AppError, joinIds } from "@tarang/domain/common";
import {
  classChatStates,
  classMessages,
  handRaises,
  type deleteClassMessageContract,
  type setClassChatOpenContract,
  type silenceStudentContract,
} from "@tarang/domain/live-class";
import { sessions } from "@tarang/domain/sessions";
import type { z } from "zod";
import { defineTrigger, deleteAll, getCollection, getDocument, type CallerContext } from "../core";
import { findActiveEnrollment } from "../courses";
import { requireOwnedLiveSession } from "./access";

export async function setClassChatOpen(
  context: CallerContext,
  { sessionId, isOpen }: z.output<typeof setClassChatOpenContract.input>,
): Promise<void> {
  await requireOwnedLiveSession(context, sessionId);
  await getCollection(context, sessions).doc(sessionId).update({ isChatOpen: isOpen });
}

export async function deleteClassMessage(
  context: CallerContext,
  { sessionId, messageId }: z.output<typeof deleteClassMessageContract.input>,
): Promise<void> {
  await requireOwnedLiveSession(context, sessionId);
  const message = await getDocument(context, classMessages, messageId);
  if (message === null) return;
  if (message.sessionId !== sessionId) throw new AppError("forbidden");
  await getCollection(context, classMessages).doc(messageId).delete();
}

export async function silenceStudent(
  context: CallerContext,
  { sessionId, studentId, isSilenced }: z.output<typeof silenceStudentContract.input>,
): Promise<void> {
  const { batchId } = await requireOwnedLiveSession(context, sessionId);
  if (!(await findActiveEnrollment(context, batchId, studentId))) throw new AppError("notFound");
  const id = joinIds(sessionId, studentId);
  await getCollection(context, classChatStates)
    .doc(id)
    .set({ id, sessionId, studentId, isSilenced, lastMessageId: null, lastMessageAt: null });
}

/** Takes a deleted account out of chats and queues without waiting for the purge. */
export const hideDeletedParticipant = defineTrigger(users, async (context, change) => {
  if (change.after?.status !== "deleted" || change.before?.status === "deleted") return;
  await deleteAll(getCollection(context, classMessages).where("authorId", "==", change.id));
  await deleteAll(getCollection(context, handRaises).where("studentId", "==", change.id));
});
