import {
  findRefundReason,
  isSettled,
  payments,
  type FeeDue,
  type Payment,
} from "@tarang/domain/fees";
import type { CallerContext } from "../core";
import {
  findDue,
  isLedgerOwed,
  saveLedger,
  writeDocument,
  type TransactionContext,
} from "./ledger";
import { collectDue } from "./receipts";

export function buildPayment(
  context: CallerContext,
  due: FeeDue,
  fields: Pick<Payment, "id" | "method" | "status"> & Partial<Payment>,
): Payment {
  return {
    feeDueId: due.id,
    payerId: context.caller.id,
    studentId: due.studentId,
    studentName: due.studentName,
    teacherId: due.teacherId,
    batchId: due.batchId,
    batchName: due.batchName,
    amountMinor: due.amountMinor,
    providerOrderId: null,
    providerPaymentId: null,
    receiptId: null,
    refundReason: null,
    refundStatus: null,
    reconcileAt: null,
    createdAt: context.getNow(),
    paidAt: null,
    ...fields,
  };
}

/**
 * Stores `change`, a payment in its new status, with its effect on the due and the enrollment.
 * Money that cannot settle the due is kept on record as needing a refund.
 */
export async function applyPayment(context: TransactionContext, change: Payment): Promise<Payment> {
  const entry = await findDue(context, change.feeDueId);
  const payment = { ...change };

  if (payment.status === "paid") {
    const isOwed = entry !== null && isLedgerOwed(context, entry.ledger);
    payment.paidAt = context.getNow();
    payment.refundReason = findRefundReason(entry?.due, payment.amountMinor, isOwed);
    if (entry && payment.refundReason === null) {
      payment.receiptId = collectDue(context, entry.ledger, entry.due, {
        method: payment.method,
        reference: payment.providerPaymentId,
        paymentId: payment.id,
      });
    } else {
      payment.refundStatus = "needed";
    }
  }

  if (entry) {
    const { ledger, due } = entry;
    const hasCheckoutEnded = payment.method === "online" && payment.status !== "pending";
    if (hasCheckoutEnded && !isSettled(due))
      due.status = payment.status === "failed" ? "failed" : "due";
    ledger.unconfirmedPayments = [
      payment,
      ...ledger.unconfirmedPayments.filter(({ id }) => id !== payment.id),
    ];
    saveLedger(context, ledger);
    // The student may have been moved since the payment began.
    payment.batchId = ledger.batch.id;
    payment.batchName = ledger.batch.name;
  }
  writeDocument(context, payments, payment);
  return payment;
}
