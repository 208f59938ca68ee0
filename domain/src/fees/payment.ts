import { defineCollection } from "../common";

/** `pending` waits for the provider, and `claimed` for the teacher. */
export type PaymentStatus = "created" | "pending" | "claimed" | "paid" | "failed";

export type RefundReason = "dueClosed" | "dueRepriced" | "studentLeft";

/** One attempt to pay a due: a gateway's order, or a UPI transfer that the payer reported. */
export interface Payment {
  id: string;
  feeDueId: string;
  method: "online" | "upi";
  /** The student or a parent. */
  payerId: string;
  studentId: string;
  studentName: string;
  teacherId: string;
  batchId: string;
  batchName: string;
  amountMinor: number;
  status: PaymentStatus;
  providerOrderId: string | null;
  /** The gateway's payment id, or the UPI reference. */
  providerPaymentId: string | null;
  receiptId: string | null;
  /** Set when the money arrived and could not settle the due. */
  refundReason: RefundReason | null;
  refundStatus: "needed" | "refunded" | null;
  /** When the reconciliation job next asks the gateway about the order. */
  reconcileAt: Date | null;
  createdAt: Date;
  paidAt: Date | null;
}

export const payments = defineCollection<Payment>("payments");

/** Where a gateway's checkout page sends the payer back to the app. */
export const PAYMENT_RETURN_URL = "tarang://payment-return";

export const OFFLINE_METHODS = ["cash", "upi", "bank"] as const;
/** `prepaid` is a fee paid before the teacher added the student to the app. */
export type PaymentMethod = (typeof OFFLINE_METHODS)[number] | "online" | "prepaid";

/** The id is the receipt's number, which makes the number unique. */
export interface Receipt {
  id: string;
  feeDueId: string;
  paymentId: string | null;
  studentId: string;
  studentName: string;
  teacherId: string;
  teacherName: string;
  batchId: string;
  batchName: string;
  courseTitle: string;
  instalmentNumber: number;
  instalmentCount: number;
  amountMinor: number;
  discountMinor: number;
  method: PaymentMethod;
  reference: string | null;
  paidAt: Date;
  /** Set when the teacher undid the payment. The number is never used again. */
  cancelledAt: Date | null;
}

export const receipts = defineCollection<Receipt>("receipts");
