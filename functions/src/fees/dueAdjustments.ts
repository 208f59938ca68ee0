import { AppError } from "@tarang/domain/common";
import {
  isDiscountAllowed,
  isSettled,
  payments,
  receipts,
  upiReferenceSchema,
  type FeeDue,
  type Payment,
  type PaymentMethod,
} from "@tarang/domain/fees";
import { getCollection, type CallerContext } from "../core";
import {
  readDocument,
  requireDue,
  runInTransaction,
  saveLedger,
  writeDocument,
  type Ledger,
  type TransactionContext,
} from "./ledger";
import { collectDue } from "./receipts";

interface OfflinePayment {
  method: PaymentMethod;
  reference: string;
}

type EditDue = (due: FeeDue, ledger: Ledger, context: TransactionContext) => void | Promise<void>;

function editOwnedDue(context: CallerContext, feeDueId: string, edit: EditDue): Promise<void> {
  return runInTransaction(context, async (transactionContext) => {
    const { ledger, due } = await requireDue(transactionContext, feeDueId);
    if (due.teacherId !== context.caller.id) throw new AppError("forbidden");
    await edit(due, ledger, transactionContext);
    saveLedger(transactionContext, ledger);
  });
}

function assertDueOpen(due: FeeDue): void {
  if (!due.isOpen) throw new AppError("dueClosed");
}

/** The payer's claim of the same transfer. A `reference` that is no UTR, such as a note, matches any. */
function findUpiClaim(ledger: Ledger, due: FeeDue, reference: string): Payment | undefined {
  const utr = upiReferenceSchema.safeParse(reference).data;
  return ledger.unconfirmedPayments.find(
    ({ feeDueId, status, amountMinor, providerPaymentId }) =>
      feeDueId === due.id &&
      status === "claimed" &&
      amountMinor === due.amountMinor &&
      (utr === undefined || providerPaymentId === utr),
  );
}

/** Confirms a claim of the same transfer, which would otherwise count as a second payment. */
export function collectOfflinePayment(
  context: TransactionContext,
  ledger: Ledger,
  due: FeeDue,
  { method, reference }: OfflinePayment,
): void {
  const canBeClaimed = method === "upi" || method === "prepaid";
  const claim = canBeClaimed ? findUpiClaim(ledger, due, reference) : undefined;
  const receiptId = collectDue(context, ledger, due, {
    method: claim ? "upi" : method,
    reference: claim?.providerPaymentId ?? (reference || null),
    paymentId: claim?.id ?? null,
  });
  if (!claim) return;
  const payment = { ...claim, status: "paid", receiptId, paidAt: context.getNow() } as const;
  writeDocument(context, payments, payment);
  ledger.unconfirmedPayments = ledger.unconfirmedPayments.filter(({ id }) => id !== claim.id);
}

export function recordOfflinePayment(
  context: CallerContext,
  { feeDueId, ...payment }: OfflinePayment & { feeDueId: string },
): Promise<void> {
  return editOwnedDue(context, feeDueId, (due, ledger, transactionContext) => {
    if (due.status === "paid_offline") return;
    assertDueOpen(due);
    collectOfflinePayment(transactionContext, ledger, due, payment);
  });
}

export function waiveDue(
  context: CallerContext,
  { feeDueId }: { feeDueId: string },
): Promise<void> {
  return editOwnedDue(context, feeDueId, (due) => {
    if (due.status === "waived") return;
    assertDueOpen(due);
    due.status = "waived";
    due.settledAt = context.getNow();
    due.settledBy = context.caller.id;
  });
}

/** A UPI payment that was confirmed by mistake returns to the teacher's queue. */
async function cancelReceipt(
  context: TransactionContext,
  ledger: Ledger,
  receiptId: string,
): Promise<void> {
  const receipt = await readDocument(context, receipts, receiptId);
  const payment = await readDocument(context, payments, receipt?.paymentId ?? "");
  context.transaction.update(getCollection(context, receipts).doc(receiptId), {
    cancelledAt: context.getNow(),
  });
  if (payment === null) return;
  const claim = { ...payment, status: "claimed", receiptId: null, paidAt: null } as const;
  writeDocument(context, payments, claim);
  ledger.unconfirmedPayments.push(claim);
}

/** Undoes `paid_offline` or `waived`. */
export function reopenDue(
  context: CallerContext,
  { feeDueId }: { feeDueId: string },
): Promise<void> {
  return editOwnedDue(context, feeDueId, async (due, ledger, transactionContext) => {
    if (due.status === "paid") throw new AppError("onlinePaymentFinal");
    if (!isSettled(due)) return;
    if (due.receiptId) await cancelReceipt(transactionContext, ledger, due.receiptId);
    due.status = "due";
    due.receiptId = null;
    due.settledAt = null;
    due.settledBy = null;
  });
}

/** Replaces the due's discount. Zero removes it. */
export function setDiscount(
  context: CallerContext,
  { feeDueId, discountMinor }: { feeDueId: string; discountMinor: number },
): Promise<void> {
  return editOwnedDue(context, feeDueId, (due) => {
    assertDueOpen(due);
    if (!isDiscountAllowed(due, discountMinor)) throw new AppError("discountTooLarge");
    due.amountMinor += due.discountMinor - discountMinor;
    due.discountMinor = discountMinor;
  });
}
