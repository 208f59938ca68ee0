import { DEFAULT_TIME_ZONE, joinIds, toCalendarDate } from "@tarang/domain/common";
import { enrollments } from "@tarang/domain/courses";
import {
  feeDues,
  getDueSoonDate,
  getNextReminderAt,
  isAwaitingConfirmation,
  isOverdue,
  type FeeDue,
} from "@tarang/domain/fees";
import { sortBy, uniqBy } from "es-toolkit";
import {
  getCollection,
  getDocument,
  listDocuments,
  processEach,
  writeInBatches,
  type CallerContext,
  type Context,
} from "../core";
import { requireOwnedBatch } from "../courses";
import { notifyUsers } from "../notifications";
import { readDocument, runInTransaction, writeDocument } from "./ledger";
import { describeDue } from "./notices";
import { isRecent, listFamilyIds } from "./notifying";

const MAX_REMINDERS_PER_RUN = 100;

/** Someone who never made the first payment is not reminded of the later ones. */
async function needsReminder(context: Context, due: FeeDue): Promise<boolean> {
  if (!due.isOpen || isAwaitingConfirmation(due)) return false;
  if (due.instalmentNumber === 1) return true;
  const enrollment = await getDocument(context, enrollments, joinIds(due.batchId, due.studentId));
  return enrollment?.status !== "pending_payment";
}

async function sendReminder(context: Context, due: FeeDue): Promise<void> {
  const now = context.getNow();
  const { remindAt, studentId } = due;
  if (remindAt && isRecent(context, remindAt) && (await needsReminder(context, due))) {
    const notice = {
      // The date in the id limits reminders to one a day, the teacher's own included.
      id: joinIds("fee-due", due.id, toCalendarDate(remindAt, DEFAULT_TIME_ZONE)),
      category: "fees",
      text: describeDue(due, isOverdue(due, now)),
      target: { name: "Fees", params: { studentId } },
      subjectUserId: studentId,
    } as const;
    await notifyUsers(context, notice, () => listFamilyIds(context, studentId));
  }
  await runInTransaction(context, async (transactionContext) => {
    const latest = await readDocument(transactionContext, feeDues, due.id);
    if (!latest || latest.remindAt?.getTime() !== remindAt?.getTime()) return;
    const nextRemindAt = latest.isOpen ? getNextReminderAt(latest.dueDate, now) : null;
    writeDocument(transactionContext, feeDues, { ...latest, remindAt: nextRemindAt });
  });
}

export async function sendFeeReminders(context: Context): Promise<void> {
  const query = getCollection(context, feeDues).where("remindAt", "<=", context.getNow());
  await processEach(await listDocuments(query.limit(MAX_REMINDERS_PER_RUN)), (due) =>
    sendReminder(context, due),
  );
}

/** Schedules a reminder for each student's earliest due that is overdue or due within a week. */
export async function remindUnpaid(context: CallerContext, { batchId }: { batchId: string }) {
  const { teacherId } = await requireOwnedBatch(context, batchId);
  const now = context.getNow();
  const urgentDues = await listDocuments(
    getCollection(context, feeDues)
      .where("teacherId", "==", teacherId)
      .where("batchId", "==", batchId)
      .where("isOpen", "==", true)
      .where("dueDate", "<=", getDueSoonDate(now))
      .orderBy("dueDate"),
  );
  const unpaidDues = urgentDues.filter((due) => !isAwaitingConfirmation(due));
  const earliestDues = uniqBy(sortBy(unpaidDues, ["instalmentNumber"]), (due) => due.studentId);
  await writeInBatches(context, earliestDues, (batch, { id }) =>
    batch.update(getCollection(context, feeDues).doc(id), { remindAt: now }),
  );
  return { studentCount: earliestDues.length };
}
