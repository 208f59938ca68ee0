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
  requireInTransaction,
  type CallerContext,
} from "../core";
import { requireOwnDue } from "./checkout";
import { readList, runInTransaction, writeDocument, type TransactionContext } from "./ledger";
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

/** What already records the transfer `reference`: a payer's claim, and the dues that it covers. */
async function findTransfer(context: TransactionContext, teacherId: string, reference: string) {
  const [claims, issuedReceipts] = await Promise.all([
    readList(context, getCollection(context, payments).where("providerPaymentId", "==", reference)),
    readList(context, getCollection(context, receipts).where("reference", "==", reference)),
  ]);
  const claim = claims.find((payment) => payment.teacherId === teacherId);
  const feeDueIds = issuedReceipts
    .filter((receipt) => receipt.teacherId === teacherId && receipt.cancelledAt === null)
    .map(({ feeDueId }) => feeDueId);
  if (claim && claim.status !== "failed") feeDueIds.push(claim.feeDueId);
  return { claim, feeDueIds };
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
  await runInTransaction(context, async (transactionContext) => {
    const { claim, feeDueIds } = await findTransfer(transactionContext, due.teacherId, reference);
    if (feeDueIds.includes(feeDueId)) return;
    if (feeDueIds.length > 0) throw new AppError("upiReferenceUsed");
    // The id outlasts a purge, so it is not derived from `reference`.
    const id = claim?.id ?? getCollection(context, payments).doc().id;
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
  const payment = await requireInTransaction(context, context.transaction, payments, paymentId);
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
