import { addDuration, joinIds } from "@tarang/domain/common";
import type { Batch } from "@tarang/domain/courses";
import type { Payment, Receipt } from "@tarang/domain/fees";
import type { NoticeText } from "@tarang/domain/notifications";
import { compact, uniq } from "es-toolkit";
import { listParentIds } from "../auth";
import type { Change, Context } from "../core";
import { listActiveStudentIds } from "../courses";
import { notifyUsers, type Notice } from "../notifications";
import {
  describeBatchStart,
  describeClaim,
  describeFailure,
  describeReceipt,
  describeRefund,
  describeRosterChange,
  type RosterChange,
} from "./notices";

const MAX_NOTICE_AGE = { days: 1 };

export function isRecent(context: Context, instant: Date): boolean {
  return addDuration(instant, MAX_NOTICE_AGE) > context.getNow();
}

export async function listFamilyIds(context: Context, studentId: string): Promise<string[]> {
  return [studentId, ...(await listParentIds(context, studentId))];
}

export function notifyRosterChange(
  context: Context,
  change: RosterChange,
  batch: Batch,
  studentId: string,
) {
  const notice = {
    id: joinIds("roster", change, batch.id, studentId, context.getNow().toISOString()),
    category: "account",
    text: describeRosterChange(change, batch),
    target: { name: "Fees", params: { studentId } },
  } as const;
  return notifyUsers(context, notice, () => [studentId]);
}

export function notifyBatchStart(context: Context, batch: Batch): Promise<void> {
  const notice = {
    id: joinIds("batch-start", batch.id, batch.startDate),
    category: "classes",
    text: describeBatchStart(batch),
    target: { name: "Course", params: { courseId: batch.courseId, batchId: batch.id } },
  } as const;
  return notifyUsers(context, notice, async () => {
    const studentIds = await listActiveStudentIds(context, batch.id);
    return uniq((await Promise.all(studentIds.map((id) => listFamilyIds(context, id)))).flat());
  });
}

export async function notifyReceiptChange(
  context: Context,
  { before, after: receipt }: Change<Receipt>,
) {
  if (
    receipt === null ||
    (before !== null && Boolean(before.cancelledAt) === Boolean(receipt.cancelledAt))
  )
    return;
  if (receipt.method === "prepaid" && receipt.cancelledAt === null) return;
  if (!isRecent(context, receipt.cancelledAt ?? receipt.paidAt)) return;
  const notice = {
    id: joinIds(receipt.cancelledAt ? "receipt-cancelled" : "receipt", receipt.id),
    category: "fees",
    text: describeReceipt(receipt),
    target: { name: "Receipt", params: { receiptId: receipt.id } },
    subjectUserId: receipt.studentId,
  } as const;
  await notifyUsers(context, notice, () => listFamilyIds(context, receipt.studentId));
}

function notifyAboutPayment(context: Context, payment: Payment, userId: string, text: NoticeText) {
  const { id, status, createdAt, batchId, studentId, teacherId } = payment;
  const isForTeacher = userId === teacherId;
  const notice: Notice = {
    // A rejected UPI reference that is sent again keeps its id, and gets a new `createdAt`.
    id: joinIds(
      isForTeacher ? "payment-received" : "payment-sent",
      id,
      status,
      String(createdAt.getTime()),
    ),
    category: "fees",
    text,
    target: isForTeacher
      ? { name: "BatchFees", params: { batchId } }
      : { name: "Fees", params: { studentId } },
    subjectUserId: studentId,
  };
  return notifyUsers(context, notice, () => compact([userId]));
}

export async function notifyPaymentChange(
  context: Context,
  { before, after: payment }: Change<Payment>,
) {
  if (payment === null || payment.status === before?.status) return;
  const { status, teacherId, payerId } = payment;
  if (status === "claimed" && isRecent(context, payment.createdAt)) {
    await notifyAboutPayment(context, payment, teacherId, describeClaim(payment));
  }
  // A payer who is still at the checkout sees the failure there.
  if (status === "failed" && before?.status !== "created") {
    await notifyAboutPayment(context, payment, payerId, describeFailure(payment));
  }
  if (payment.refundStatus === "needed") {
    await notifyAboutPayment(context, payment, teacherId, describeRefund(payment));
    if (payment.studentId)
      await notifyAboutPayment(context, payment, payerId, describeRefund(payment));
  }
}
