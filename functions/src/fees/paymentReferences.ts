import { payments, receipts, type Payment } from "@tarang/domain/fees";
import { isEqual } from "es-toolkit";
import { getCollection, updateAll, type Change, type Context } from "../core";
import { readDocument, runInTransaction, writeDocument } from "./ledger";

/** The purge blanks the id of the student, or of the parent who paid. */
function isAnonymized({ studentId, payerId }: Payment): boolean {
  return studentId === "" || payerId === "";
}

/** The references without which money could not be confirmed or returned. */
function getRequiredReferences(payment: Payment) {
  const { status, refundStatus, teacherId, providerOrderId, providerPaymentId } = payment;
  const isUnresolved =
    teacherId !== "" && (status === "pending" || status === "claimed" || refundStatus === "needed");
  return {
    providerPaymentId: isUnresolved ? providerPaymentId : null,
    // A late webhook finds an unpaid order by this id.
    providerOrderId: isUnresolved || status !== "paid" ? providerOrderId : null,
  };
}

/**
 * Erases what would identify a purged payer at the bank or the gateway. As a trigger it runs at the
 * purge, and again after a late webhook, a rejected claim or a refund.
 */
export async function erasePayerReferences(context: Context, { id, after }: Change<Payment>) {
  if (after === null || !isAnonymized(after)) return;
  await updateAll(getCollection(context, receipts).where("paymentId", "==", id), {
    reference: null,
  });
  await runInTransaction(context, async (transactionContext) => {
    const payment = await readDocument(transactionContext, payments, id);
    if (payment === null || !isAnonymized(payment)) return;
    const erased = { ...payment, ...getRequiredReferences(payment) };
    if (!isEqual(erased, payment)) writeDocument(transactionContext, payments, erased);
  });
}
