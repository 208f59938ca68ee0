import { addDuration, CURRENCY, toCalendarDate } from "@tarang/domain/common";
import type { FeeDue, Payment, Receipt, UpiAccount } from "@tarang/domain/fees";
import { BATCH, STUDENT, TEACHER } from "../factories";

const OWNER_FIELDS = {
  studentId: STUDENT.id,
  studentName: STUDENT.name,
  teacherId: TEACHER.id,
  batchId: BATCH.id,
  batchName: BATCH.name,
  amountMinor: 200000,
};

const INSTALMENT_FIELDS = {
  courseTitle: BATCH.courseTitle,
  instalmentNumber: 1,
  instalmentCount: 1,
  discountMinor: 0,
};

export const UPI_ACCOUNT: UpiAccount = {
  id: TEACHER.id,
  teacherId: TEACHER.id,
  teacherName: TEACHER.name,
  upiId: "physics@examplebank",
};

/** The calendar date `days` from today. */
export function getDateInDays(days: number): string {
  return toCalendarDate(addDuration(new Date(), { days }), BATCH.timeZone);
}

/** ₹2,000 that `STUDENT` owes in five days. */
export function buildDue(fields: Partial<FeeDue> = {}): FeeDue {
  return {
    id: "due1",
    ...OWNER_FIELDS,
    ...INSTALMENT_FIELDS,
    currency: CURRENCY,
    dueDate: getDateInDays(5),
    status: "due",
    isOpen: true,
    claimedReference: null,
    receiptId: null,
    settledAt: null,
    settledBy: null,
    remindAt: null,
    ...fields,
  };
}

/** A UPI payment that waits for the teacher. */
export function buildPayment(fields: Partial<Payment> = {}): Payment {
  return {
    id: "payment1",
    ...OWNER_FIELDS,
    feeDueId: "due1",
    method: "upi",
    payerId: STUDENT.id,
    status: "claimed",
    providerOrderId: null,
    providerPaymentId: "701048291736",
    receiptId: null,
    refundReason: null,
    refundStatus: null,
    reconcileAt: null,
    createdAt: new Date(),
    paidAt: null,
    ...fields,
  };
}

export function buildReceipt(fields: Partial<Receipt> = {}): Receipt {
  return {
    id: "T270110-7KQ2M9X",
    ...OWNER_FIELDS,
    ...INSTALMENT_FIELDS,
    feeDueId: "due1",
    paymentId: null,
    teacherName: TEACHER.name,
    method: "cash",
    reference: null,
    paidAt: new Date(),
    cancelledAt: null,
    ...fields,
  };
}
