import type { User } from "@tarang/domain/auth";
import { AppError, joinIds, toCalendarDate } from "@tarang/domain/common";
import {
  batches,
  courses,
  enrollments,
  hasBatchEnded,
  type Batch,
  type Enrollment,
} from "@tarang/domain/courses";
import {
  feeDues,
  feePlans,
  getFeeSchedule,
  isAwaitingConfirmation,
  isSettled,
  type Instalment,
} from "@tarang/domain/fees";
import { getCollection, type CallerContext, type Context } from "../core";
import { requireOwnedBatch } from "../courses";
import {
  findLedger,
  isUserActive,
  readDocument,
  runInTransaction,
  saveLedger,
  type Ledger,
  type TransactionContext,
} from "./ledger";

export async function saveFeePlan(
  context: CallerContext,
  { batchId, instalments }: { batchId: string; instalments: Instalment[] | null },
): Promise<void> {
  await requireOwnedBatch(context, batchId);
  const reference = getCollection(context, feePlans).doc(batchId);
  await (instalments === null ? reference.delete() : reference.set({ id: batchId, instalments }));
}

export function buildEnrollment(
  context: Context,
  batch: Batch,
  student: Pick<User, "id" | "name">,
): Enrollment {
  return {
    id: joinIds(batch.id, student.id),
    batchId: batch.id,
    batchName: batch.name,
    courseId: batch.courseId,
    courseTitle: batch.courseTitle,
    teacherId: batch.teacherId,
    teacherName: batch.teacherName,
    studentId: student.id,
    studentName: student.name,
    status: "pending_payment",
    joinedAt: context.getNow(),
    activatedAt: null,
    removedAt: null,
  };
}

/** A new, unsaved ledger on the batch's current plan, or null if the batch takes no students. */
export async function openLedger(
  context: TransactionContext,
  batchId: string,
  student: User,
): Promise<Ledger | null> {
  const now = context.getNow();
  const batch = await readDocument(context, batches, batchId);
  if (batch === null || hasBatchEnded(batch, now)) return null;
  const [course, plan, isTeacherActive, isStudentActive] = await Promise.all([
    readDocument(context, courses, batch.courseId),
    readDocument(context, feePlans, batchId),
    isUserActive(context, batch.teacherId),
    isUserActive(context, student.id),
  ]);
  if (course === null || !isTeacherActive || !isStudentActive) return null;

  const today = toCalendarDate(now, batch.timeZone);
  const schedule = getFeeSchedule({
    plan,
    priceMinor: course.priceMinor,
    startDate: batch.startDate,
    today,
  });
  return {
    batch,
    enrollment: {
      ...buildEnrollment(context, batch, student),
      activatedAt: schedule.length === 0 ? now : null,
    },
    dues: schedule.map((instalment, index) => ({
      ...instalment,
      id: getCollection(context, feeDues).doc().id,
      studentId: student.id,
      studentName: student.name,
      teacherId: batch.teacherId,
      batchId,
      batchName: batch.name,
      courseTitle: batch.courseTitle,
      instalmentNumber: index + 1,
      instalmentCount: schedule.length,
      discountMinor: 0,
      currency: course.currency,
      status: "due",
      isOpen: false,
      claimedReference: null,
      receiptId: null,
      settledAt: null,
      settledBy: null,
      remindAt: null,
    })),
    unconfirmedPayments: [],
    isTeacherActive,
    stored: [],
  };
}

async function openPublishedLedger(
  context: TransactionContext<CallerContext>,
  batchId: string,
): Promise<Ledger> {
  const ledger = await openLedger(context, batchId, context.caller);
  const course = ledger && (await readDocument(context, courses, ledger.batch.courseId));
  if (!ledger || !course?.published) throw new AppError("enrollmentClosed");
  saveLedger(context, ledger);
  return ledger;
}

/** A repeated call changes nothing. */
export function enroll(context: CallerContext, { batchId }: { batchId: string }) {
  return runInTransaction(context, async (transactionContext) => {
    const { enrollment, dues } =
      (await findLedger(transactionContext, { batchId, studentId: context.caller.id })) ??
      (await openPublishedLedger(transactionContext, batchId));
    if (enrollment.removedAt !== null) throw new AppError("removedFromBatch");
    if (enrollment.status === "expired") throw new AppError("enrollmentClosed");
    return { feeDueId: dues.find((due) => !isSettled(due))?.id ?? null };
  });
}

/** Takes back an enrollment on which nothing has been paid. */
export function withdrawEnrollment(
  context: CallerContext,
  { batchId }: { batchId: string },
): Promise<void> {
  return runInTransaction(context, async (transactionContext) => {
    const ledger = await findLedger(transactionContext, { batchId, studentId: context.caller.id });
    if (ledger === null) return;
    if (ledger.enrollment.removedAt !== null) throw new AppError("removedFromBatch");
    if (ledger.enrollment.activatedAt !== null) throw new AppError("enrollmentPaid");
    if (ledger.dues.some(isAwaitingConfirmation)) throw new AppError("paymentInProgress");
    const { transaction } = transactionContext;
    transaction.delete(getCollection(context, enrollments).doc(ledger.enrollment.id));
    for (const { id } of ledger.dues) transaction.delete(getCollection(context, feeDues).doc(id));
  });
}
