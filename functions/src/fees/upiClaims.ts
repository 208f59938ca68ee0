import { AppError } from "@tarang/domain/common";
import {
  payments,
  receipts,
  upiAccounts,
  type Payment,
  type PaymentOutcome,
} from "@tarang/domain/fees";
import { pick } from "es-toolkit";
import {
  consumeRateLimit,
  getCollection,
  getDocument,
  hashText,
  listDocuments,
  type CallerContext,
} from "../core";
import { requireOwnDue } from "./checkout";
import { readDocument, runInTransaction, writeDocument, type TransactionContext } from "./ledger";
import { applyPayment, buildPayment } from "./paymentRecords";

const CLAIMS_PER_PAYER = { name: "upiClaim", maxCount: 10, windowMin: 24 * 60 };

export async function saveUpiId(
  context: CallerContext,
  { upiId }: { upiId: string | null },
): Promise<void> {
  const { id, name } = context.caller;
  const reference = getCollection(context, upiAccounts).doc(id);
  await (upiId === null
    ? reference.delete()
    : reference.set({ id, teacherId: id, teacherName: name, upiId }));
}

/** The dues that the teacher has already settled with the transfer `reference`. */
async function listSettledDueIds(context: CallerContext, teacherId: string, reference: string) {
  const query = getCollection(context, receipts).where("reference", "==", reference);
  return (await listDocuments(query))
    .filter((receipt) => receipt.teacherId === teacherId && receipt.cancelledAt === null)
    .map(({ feeDueId }) => feeDueId);
}

/** Accepted even for a closed due: the money may have been sent, and the teacher has to know. */
export async function claimUpiPayment(
  context: CallerContext,
  { feeDueId, reference }: { feeDueId: string; reference: string },
): Promise<void> {
  const due = await requireOwnDue(context, feeDueId);
  if (!due.teacherId || !(await getDocument(context, upiAccounts, due.teacherId))) {
    throw new AppError("upiUnavailable");
  }
  await consumeRateLimit(context, CLAIMS_PER_PAYER, context.caller.id);
  const settledDueIds = await listSettledDueIds(context, due.teacherId, reference);
  if (settledDueIds.includes(feeDueId)) return;
  if (settledDueIds.length > 0) throw new AppError("upiReferenceUsed");
  // One id per reference, so that one transfer cannot pay two dues.
  const id = hashText(`${due.teacherId}:${reference}`).slice(0, 32);
  await runInTransaction(context, async (transactionContext) => {
    const existing = await readDocument(transactionContext, payments, id);
    if (existing && existing.status !== "failed") {
      if (existing.feeDueId === feeDueId) return;
      throw new AppError("upiReferenceUsed");
    }
    await applyPayment(
      transactionContext,
      buildPayment(context, due, {
        id,
        method: "upi",
        status: "claimed",
        providerPaymentId: reference,
      }),
    );
  });
}

async function requireOwnedPayment(
  context: TransactionContext<CallerContext>,
  paymentId: string,
): Promise<Payment> {
  const payment = await readDocument(context, payments, paymentId);
  if (payment === null) throw new AppError("notFound", { collection: payments.name });
  if (payment.teacherId !== context.caller.id) throw new AppError("forbidden");
  return payment;
}

export function reviewUpiClaim(
  context: CallerContext,
  { paymentId, isReceived }: { paymentId: string; isReceived: boolean },
): Promise<PaymentOutcome> {
  const status = isReceived ? "paid" : "failed";
  return runInTransaction(context, async (transactionContext) => {
    let payment = await requireOwnedPayment(transactionContext, paymentId);
    if (payment.status === "claimed")
      payment = await applyPayment(transactionContext, { ...payment, status });
    if (payment.status !== status) throw new AppError("claimAlreadyReviewed");
    return pick(payment, ["status", "refundStatus"]);
  });
}

export function markRefunded(
  context: CallerContext,
  { paymentId }: { paymentId: string },
): Promise<void> {
  return runInTransaction(context, async (transactionContext) => {
    const payment = await requireOwnedPayment(transactionContext, paymentId);
    if (payment.refundStatus !== "needed") return;
    writeDocument(transactionContext, payments, { ...payment, refundStatus: "refunded" });
  });
}
