import { users } from "@tarang/domain/auth";
import { addDuration } from "@tarang/domain/common";
import { doubtReplies, doubts } from "@tarang/domain/doubts";
import { defineTrigger, deleteAll, getCollection, getDocument, type Context } from "../core";
import { notifyUsers } from "../notifications";
import { buildAnswerNotice, buildWaitingNotice } from "./notices";
import { updateStatusFromReplies } from "./status";

function isRecent(context: Context, instant: Date): boolean {
  return instant > addDuration(context.getNow(), { days: -1 });
}

const onReplyWritten = defineTrigger(doubtReplies, async (context, { before, after: reply }) => {
  if (before || !reply) return;
  const doubt = await updateStatusFromReplies(context, reply.doubtId);
  if (doubt?.teacherId !== reply.authorId || !isRecent(context, reply.createdAt)) return;
  await notifyUsers(context, buildAnswerNotice(doubt, reply), () => [doubt.studentId]);
});

const onDoubtWritten = defineTrigger(doubts, async (context, { id }) => {
  const doubt = await getDocument(context, doubts, id);
  if (doubt === null) {
    await deleteAll(getCollection(context, doubtReplies).where("doubtId", "==", id));
  } else if (doubt.status === "open" && doubt.teacherId && isRecent(context, doubt.waitingSince)) {
    await notifyUsers(context, buildWaitingNotice(doubt), () => [doubt.teacherId]);
  }
});

/** A deleted account leaves the teacher's inbox at once, ahead of the purge. */
const onUserWritten = defineTrigger(users, async (context, { id, after }) => {
  if (after?.status !== "deleted") return;
  await deleteAll(getCollection(context, doubts).where("studentId", "==", id));
});

export const doubtTriggers = [onReplyWritten, onDoubtWritten, onUserWritten];
