import { AppError } from "@tarang/domain/common";
import {
  isDiscountAllowed,
  isSettled,
  payments,
  receipts,
  type FeeDue,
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

export function recordOfflinePayment(
  context: CallerContext,
  { feeDueId, method, reference }: { feeDueId: string; method: PaymentMethod; reference: string },
): Promise<void> {
  return editOwnedDue(context, feeDueId, (due, ledger, transactionContext) => {
    if (due.status === "paid_offline") return;
    assertDueOpen(due);
    collectDue(transactionContext, ledger, due, {
      method,
      reference: reference || null,
      paymentId: null,
    });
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
