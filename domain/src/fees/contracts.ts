import { z } from "zod";
import { contactSchema } from "../auth";
import { amountMinorSchema, defineContract, idSchema, type ErrorCode } from "../common";
import { MAX_CONTACTS_PER_LIST } from "./batchInvitation";
import { instalmentsSchema } from "./feePlan";
import { OFFLINE_METHODS, type Payment } from "./payment";
import { upiIdSchema, upiReferenceSchema } from "./upi";

const PAYER_ROLES = ["student", "parent"] as const;
export const MAX_REFERENCE_LENGTH = 40;

export type PaymentOutcome = Pick<Payment, "status" | "refundStatus">;

export interface FeeTotals {
  collectedMinor: number;
  /** Everything still owed, `overdueMinor` included. */
  openMinor: number;
  overdueMinor: number;
  openCount: number;
  overdueCount: number;
  /** UPI payments that wait for the teacher's confirmation. */
  claimCount: number;
  refundCount: number;
}

function defineTeacherAction<Shape extends z.ZodRawShape>(
  name: string,
  shape: Shape,
  errors: ErrorCode[] = [],
) {
  return defineContract({
    name,
    access: ["teacher"],
    input: z.object(shape),
    output: z.void(),
    errors,
    maxCallsPerHour: 600,
  });
}

/** `feeDueId` is the due to pay first, or null if there is nothing to pay. */
export const enrollContract = defineContract({
  name: "enroll",
  access: ["student"],
  input: z.object({ batchId: idSchema }),
  output: z.custom<{ feeDueId: string | null }>(),
  errors: ["enrollmentClosed", "removedFromBatch"],
});

export const withdrawEnrollmentContract = defineContract({
  name: "withdrawEnrollment",
  access: ["student"],
  input: z.object({ batchId: idSchema }),
  output: z.void(),
  errors: ["enrollmentPaid", "paymentInProgress", "removedFromBatch"],
  maxCallsPerHour: 60,
});

export const createOrderContract = defineContract({
  name: "createOrder",
  access: PAYER_ROLES,
  input: z.object({ feeDueId: idSchema }),
  output: z.custom<{ paymentId: string; checkoutUrl: string }>(),
  errors: ["dueClosed", "firstInstalmentUnpaid", "paymentInProgress", "gatewayUnavailable"],
});

/** Without a `callbackUrl` from the checkout, the server asks the gateway about the order. */
export const verifyPaymentContract = defineContract({
  name: "verifyPayment",
  access: PAYER_ROLES,
  input: z.object({ paymentId: idSchema, callbackUrl: z.url().max(4000).nullable() }),
  output: z.custom<PaymentOutcome>(),
  errors: ["gatewayUnavailable", "paymentNotVerified"],
});

export const claimUpiPaymentContract = defineContract({
  name: "claimUpiPayment",
  access: PAYER_ROLES,
  input: z.object({ feeDueId: idSchema, reference: upiReferenceSchema }),
  output: z.void(),
  errors: ["upiUnavailable", "upiReferenceUsed"],
});

export const reviewUpiClaimContract = defineContract({
  name: "reviewUpiClaim",
  access: ["teacher"],
  input: z.object({ paymentId: idSchema, isReceived: z.boolean() }),
  output: z.custom<PaymentOutcome>(),
  errors: ["claimAlreadyReviewed"],
});

/** A null `batchId` covers all of the teacher's batches. */
export const getFeeTotalsContract = defineContract({
  name: "getFeeTotals",
  access: ["teacher"],
  input: z.object({ batchId: idSchema.nullable() }),
  output: z.custom<FeeTotals>(),
  errors: [],
});

export const remindUnpaidContract = defineContract({
  name: "remindUnpaid",
  access: ["teacher"],
  input: z.object({ batchId: idSchema }),
  output: z.custom<{ studentCount: number }>(),
  errors: [],
  maxCallsPerHour: 60,
});

/** Null `instalments` return the batch to one payment of the course's price. */
export const saveFeePlanContract = defineTeacherAction("saveFeePlan", {
  batchId: idSchema,
  instalments: instalmentsSchema.nullable(),
});

export const saveUpiIdContract = defineTeacherAction("saveUpiId", {
  upiId: upiIdSchema.nullable(),
});

export const recordOfflinePaymentContract = defineTeacherAction(
  "recordOfflinePayment",
  {
    feeDueId: idSchema,
    method: z.enum(OFFLINE_METHODS),
    reference: z.string().trim().max(MAX_REFERENCE_LENGTH).default(""),
  },
  ["dueClosed"],
);

export const waiveDueContract = defineTeacherAction("waiveDue", { feeDueId: idSchema }, [
  "dueClosed",
]);

export const reopenDueContract = defineTeacherAction("reopenDue", { feeDueId: idSchema }, [
  "onlinePaymentFinal",
]);

export const setDiscountContract = defineTeacherAction(
  "setDiscount",
  { feeDueId: idSchema, discountMinor: amountMinorSchema },
  ["dueClosed", "discountTooLarge"],
);

export const markRefundedContract = defineTeacherAction("markRefunded", { paymentId: idSchema });

export const inviteStudentsContract = defineTeacherAction(
  "inviteStudents",
  {
    batchId: idSchema,
    contacts: z.array(contactSchema).min(1).max(MAX_CONTACTS_PER_LIST),
    isPaid: z.boolean(),
  },
  ["enrollmentClosed"],
);

export const cancelBatchInvitationContract = defineTeacherAction("cancelBatchInvitation", {
  invitationId: idSchema,
});

const rosterEntryShape = { batchId: idSchema, studentId: idSchema };

export const removeStudentContract = defineTeacherAction("removeStudent", rosterEntryShape);

export const restoreStudentContract = defineTeacherAction("restoreStudent", rosterEntryShape);

export const moveStudentContract = defineTeacherAction(
  "moveStudent",
  { ...rosterEntryShape, toBatchId: idSchema },
  ["alreadyInBatch", "enrollmentClosed"],
);
