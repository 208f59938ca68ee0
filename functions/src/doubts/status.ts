import { AppError } from "@tarang/domain/common";
import { applyReplies, doubtReplies, doubts, type Doubt } from "@tarang/domain/doubts";
import type { Transaction } from "firebase-admin/firestore";
import { getCollection, runTransaction, type CallerContext, type Context } from "../core";

async function getLastReplyTime(
  context: Context,
  transaction: Transaction,
  doubtId: string,
  authorId: string,
): Promise<Date | null> {
  const { docs } = await transaction.get(
    getCollection(context, doubtReplies)
      .where("doubtId", "==", doubtId)
      .where("authorId", "==", authorId)
      .orderBy("createdAt", "desc")
      .limit(1),
  );
  return docs[0]?.data().createdAt ?? null;
}

/** Brings the doubt's status in line with its replies. Returns null if the doubt is gone. */
export function updateStatusFromReplies(context: Context, doubtId: string): Promise<Doubt | null> {
  const reference = getCollection(context, doubts).doc(doubtId);
  return runTransaction(context, async (transaction) => {
    const doubt = (await transaction.get(reference)).data();
    if (!doubt) return null;
    const [studentRepliedAt, teacherRepliedAt] = await Promise.all([
      getLastReplyTime(context, transaction, doubtId, doubt.studentId),
      getLastReplyTime(context, transaction, doubtId, doubt.teacherId),
    ]);
    const state = applyReplies(doubt, { studentRepliedAt, teacherRepliedAt });
    if (state) transaction.update(reference, { ...state });
    return { ...doubt, ...state };
  });
}

export function setDoubtResolved(
  context: CallerContext,
  { doubtId, isResolved }: { doubtId: string; isResolved: boolean },
): Promise<void> {
  const reference = getCollection(context, doubts).doc(doubtId);
  return runTransaction(context, async (transaction) => {
    const doubt = (await transaction.get(reference)).data();
    if (!doubt) throw new AppError("notFound");
    if (![doubt.studentId, doubt.teacherId].includes(context.caller.id)) {
      throw new AppError("forbidden");
    }
    if (isResolved === (doubt.status === "resolved")) return;

    const now = context.getNow();
    if (isResolved) {
      transaction.update(reference, { status: "resolved", isFollowUp: false, updatedAt: now });
      return;
    }
    const answeredAt = await getLastReplyTime(context, transaction, doubtId, doubt.teacherId);
    transaction.update(reference, {
      status: "open",
      isFollowUp: answeredAt !== null,
      waitingSince: now,
      updatedAt: now,
    });
  });
}
