import { addDuration, AppError } from "@tarang/domain/common";
import {
  feeDues,
  PAYMENT_RETURN_URL,
  payments,
  type FeeDue,
  type Payment,
  type PaymentOutcome,
} from "@tarang/domain/fees";
import { pick } from "es-toolkit";
import { canActForStudent } from "../auth";
import {
  consumeRateLimit,
  getCollection,
  listDocuments,
  processEach,
  requireDocument,
  requireInTransaction,
  type CallerContext,
  type Context,
  type Endpoint,
} from "../core";
import type { PaymentGateway, PaymentReport } from "../services/PaymentGateway";
import { isLedgerOwed, readDocument, requireDue, runInTransaction, writeDocument } from "./ledger";
import { applyPayment, buildPayment } from "./paymentRecords";

const ORDERS_PER_PAYER = { name: "paymentOrder", maxCount: 30, windowMin: 60 };
const FIRST_RECONCILIATION_DELAY = { minutes: 5 };
const MAX_PENDING_INTERVAL_MS = 60 * 60_000;
const RECONCILIATION_TIMEOUT = { days: 3 };
const MAX_RECONCILIATIONS_PER_RUN = 50;

async function callGateway<T>(
  context: Context,
  call: (gateway: PaymentGateway) => Promise<T>,
): Promise<T> {
  const gateway = context.services.paymentGateway;
  if (!gateway) throw new AppError("gatewayUnavailable");
  return call(gateway).catch((cause: unknown) => {
    console.error("The payment gateway failed", cause);
    throw new AppError("gatewayUnavailable", {}, { cause });
  });
}

export async function requireOwnDue(context: CallerContext, feeDueId: string): Promise<FeeDue> {
  const due = await requireDocument(context, feeDues, feeDueId);
  if (!(await canActForStudent(context, due.studentId))) throw new AppError("forbidden");
  return due;
}

function requirePayableDue(context: Context, feeDueId: string): Promise<FeeDue> {
  return runInTransaction(context, async (transactionContext) => {
    const { ledger, due } = await requireDue(transactionContext, feeDueId);
    if (!due.isOpen || !isLedgerOwed(context, ledger)) throw new AppError("dueClosed");
    if (due.status === "processing") throw new AppError("paymentInProgress");
    if (ledger.enrollment.status === "pending_payment" && due.instalmentNumber > 1) {
      throw new AppError("firstInstalmentUnpaid");
    }
    return due;
  });
}

/** Leaves the due as it is, so that a dismissed checkout changes nothing. */
export async function createOrder(context: CallerContext, { feeDueId }: { feeDueId: string }) {
  await requireOwnDue(context, feeDueId);
  await consumeRateLimit(context, ORDERS_PER_PAYER, context.caller.id);
  const due = await requirePayableDue(context, feeDueId);
  const reference = getCollection(context, payments).doc();
  const { providerOrderId, checkoutUrl } = await callGateway(context, (gateway) =>
    gateway.createOrder({
      paymentId: reference.id,
      amountMinor: due.amountMinor,
      currency: due.currency,
      description: `${due.courseTitle}, ${due.batchName}`,
      returnUrl: PAYMENT_RETURN_URL,
    }),
  );
  await reference.create(
    buildPayment(context, due, {
      id: reference.id,
      method: "online",
      status: "created",
      providerOrderId,
      reconcileAt: addDuration(context.getNow(), FIRST_RECONCILIATION_DELAY),
    }),
  );
  return { paymentId: reference.id, checkoutUrl };
}

/** Reports arrive repeatedly and in any order. `paid` is final, and may follow `failed`. */
function isReportNew(payment: Payment, report: PaymentReport): boolean {
  if (payment.status === "paid") return false;
  if (report.status === "paid" || payment.status === "created") return true;
  const isSameAttempt = payment.providerPaymentId === report.providerPaymentId;
  if (payment.status === "pending") return report.status === "failed" && isSameAttempt;
  return report.status === "pending" && !isSameAttempt;
}

function applyReport(context: Context, paymentId: string, report: PaymentReport): Promise<Payment> {
  return runInTransaction(context, async (transactionContext) => {
    const { transaction } = transactionContext;
    const payment = await requireInTransaction(context, transaction, payments, paymentId);
    if (!isReportNew(payment, report)) return payment;
    const isFinal = report.status === "paid";
    return applyPayment(transactionContext, {
      ...payment,
      ...pick(report, ["status", "providerPaymentId", "amountMinor"]),
      reconcileAt: isFinal ? null : addDuration(context.getNow(), FIRST_RECONCILIATION_DELAY),
    });
  });
}

export async function verifyPayment(
  context: CallerContext,
  { paymentId, callbackUrl }: { paymentId: string; callbackUrl: string | null },
): Promise<PaymentOutcome> {
  const payment = await requireDocument(context, payments, paymentId);
  const { providerOrderId } = payment;
  if (payment.payerId !== context.caller.id || providerOrderId === null)
    throw new AppError("forbidden");
  const report = await callGateway(context, (gateway) =>
    callbackUrl === null
      ? gateway.fetchReport(providerOrderId)
      : gateway.verifyCallback(callbackUrl),
  );
  if (callbackUrl !== null && report?.providerOrderId !== providerOrderId) {
    throw new AppError("paymentNotVerified");
  }
  return pick(report ? await applyReport(context, paymentId, report) : payment, [
    "status",
    "refundStatus",
  ]);
}

export const paymentWebhook: Endpoint = {
  async handle(context, { method, headers, body }) {
    const gateway = context.services.paymentGateway;
    if (!gateway) return { status: 404 };
    if (method !== "POST") return { status: 405 };
    const report = await gateway.verifyWebhook({ headers, body });
    if (report === null) return { status: 401 };
    const [payment] = await listDocuments(
      getCollection(context, payments)
        .where("providerOrderId", "==", report.providerOrderId)
        .limit(1),
    );
    // The operator's account may take other orders; a failure would make the provider retry them.
    if (payment) await applyReport(context, payment.id, report);
    return { status: 200 };
  },
};

/** The interval doubles with the order's age. After the timeout only a webhook can complete it. */
function scheduleReconciliation(context: Context, paymentId: string): Promise<void> {
  return runInTransaction(context, async (transactionContext) => {
    const payment = await readDocument(transactionContext, payments, paymentId);
    if (!payment?.reconcileAt) return;
    const now = context.getNow();
    if (now < addDuration(payment.createdAt, RECONCILIATION_TIMEOUT)) {
      const ageMs = now.getTime() - payment.createdAt.getTime();
      const intervalMs =
        payment.status === "pending" ? Math.min(ageMs, MAX_PENDING_INTERVAL_MS) : ageMs;
      const reconcileAt = addDuration(now, intervalMs);
      writeDocument(transactionContext, payments, { ...payment, reconcileAt });
    } else if (payment.status === "pending") {
      await applyPayment(transactionContext, { ...payment, status: "failed", reconcileAt: null });
    } else {
      writeDocument(transactionContext, payments, { ...payment, reconcileAt: null });
    }
  });
}

/** Asks the gateway about orders whose result has not arrived by callback or webhook. */
export async function reconcilePayments(context: Context): Promise<void> {
  const gateway = context.services.paymentGateway;
  if (!gateway) return;
  const query = getCollection(context, payments).where("reconcileAt", "<=", context.getNow());
  await processEach(
    await listDocuments(query.limit(MAX_RECONCILIATIONS_PER_RUN)),
    async (payment) => {
      // Scheduled first, so that an order which the gateway rejects does not hold up the rest.
      await scheduleReconciliation(context, payment.id);
      const report =
        payment.providerOrderId && (await gateway.fetchReport(payment.providerOrderId));
      if (report) await applyReport(context, payment.id, report);
    },
  );
}
