import { omit } from "es-toolkit/object/omit";
import { hasBatchEnded, type Batch, type Enrollment } from "../courses";
import { getNextReminderAt, isSettled, type FeeDue } from "./feeDue";
import type { Payment, RefundReason } from "./payment";

/** Any settled due activates the enrollment, and undoing the only one deactivates it again. */
export function deriveEnrollment(
  enrollment: Enrollment,
  dues: FeeDue[],
  batch: Batch,
  now: Date,
): Enrollment {
  const isActivated = dues.length === 0 ? enrollment.activatedAt !== null : dues.some(isSettled);
  const hasExpired = enrollment.removedAt !== null || hasBatchEnded(batch, now);
  const runningStatus = isActivated ? "active" : "pending_payment";
  return {
    ...omit(enrollment, ["isActivationUndone"]),
    ...(!isActivated && enrollment.activatedAt !== null && { isActivationUndone: true }),
    batchName: batch.name,
    courseTitle: batch.courseTitle,
    status: hasExpired ? "expired" : runningStatus,
    activatedAt: enrollment.activatedAt ?? (isActivated ? now : null),
  };
}

/** A student who attended still owes after the batch has ended; one who never joined does not. */
export function areFeesOwed(enrollment: Enrollment | null): boolean {
  if (enrollment === null || enrollment.removedAt !== null) return false;
  return enrollment.status !== "expired" || enrollment.activatedAt !== null;
}

/** Brings the fields of `due` that follow from its payments and its enrollment up to date. */
export function deriveDue(due: FeeDue, payments: Payment[], isOwed: boolean, now: Date): FeeDue {
  const ownPayments = payments.filter(({ feeDueId }) => feeDueId === due.id);
  const isPending = ownPayments.some(({ status }) => status === "pending");
  const claim = ownPayments.find(({ status }) => status === "claimed");
  const isOpen = isOwed && !isSettled(due);
  const remindAt = due.isOpen ? due.remindAt : getNextReminderAt(due.dueDate, now);
  return {
    ...due,
    status: isPending && !isSettled(due) ? "processing" : due.status,
    isOpen,
    claimedReference: claim?.providerPaymentId ?? null,
    remindAt: isOpen ? remindAt : null,
  };
}

/** Why `amountMinor` that has arrived cannot settle `due`, or null if it can. */
export function findRefundReason(
  due: FeeDue | undefined,
  amountMinor: number,
  isOwed: boolean,
): RefundReason | null {
  if (due && isSettled(due)) return "dueClosed";
  if (!due || !isOwed) return "studentLeft";
  return due.amountMinor === amountMinor ? null : "dueRepriced";
}
