import { batches, courses } from "@tarang/domain/courses";
import * as fees from "@tarang/domain/fees";
import { batchSchedules } from "../../functions/src/fees/batchSchedule";
import { SIGNED_IN } from "../support/actors";
import { BATCH, buildBatch, buildCourse, PARENT, STUDENT, TEACHER } from "../support/factories";
import { buildDue, buildPayment, buildReceipt, UPI_ACCOUNT } from "../support/fees/factories";

const STUDENTS = ["student", "classmate", "unenrolled", "unpaid", "expired"];
const READERS = ["student", "parent", "teacher"];
const rosterEntry = { batchId: BATCH.id, studentId: STUDENT.id };
const invitation = {
  id: "invitation1",
  batchId: BATCH.id,
  teacherId: TEACHER.id,
  contact: "new@example.com",
  isPaid: false,
  expiresAt: new Date(),
};

function defineFamilyRows(collection, document) {
  return [
    {
      title: "by student",
      listBy: ["studentId"],
      allowed: { get: READERS, list: ["student", "parent"] },
    },
    {
      title: "by teacher",
      listBy: ["teacherId", "batchId"],
      allowed: { get: READERS, list: ["teacher"] },
    },
  ].map((row) => ({ collection, document, ...row }));
}

/** A row whose call finds `STUDENT`'s due, a parent's UPI payment for it and an invitation. */
function defineCallableRow(contract, input, allowed = ["teacher"]) {
  async function arrange(driver) {
    await Promise.all([
      driver.save(fees.feeDues, buildDue()),
      driver.save(fees.payments, buildPayment({ payerId: PARENT.id })),
      driver.save(
        fees.payments,
        buildPayment({
          id: "order1",
          method: "online",
          status: "created",
          providerOrderId: "order_1",
        }),
      ),
      driver.save(fees.upiAccounts, UPI_ACCOUNT),
      driver.save(fees.batchInvitations, invitation),
      driver.save(batches, buildBatch({ id: "batch2" })),
    ]);
    return input;
  }
  return { contract, arrange, allowed };
}

/** @type {import("../support/FeatureAccess").FeatureAccess} */
export const access = {
  collections: [
    ...defineFamilyRows(
      fees.feeDues,
      buildDue({ status: "waived", isOpen: false, settledBy: TEACHER.id }),
    ),
    ...defineFamilyRows(fees.receipts, buildReceipt()),
    {
      collection: fees.payments,
      document: buildPayment({ payerId: PARENT.id }),
      listBy: ["teacherId"],
      allowed: { get: ["teacher"], list: ["teacher"] },
    },
    {
      collection: fees.batchInvitations,
      document: invitation,
      listBy: ["teacherId", "batchId"],
      allowed: { get: ["teacher"], list: ["teacher"] },
    },
    {
      collection: fees.feePlans,
      title: "of a published course",
      document: { id: BATCH.id, instalments: [] },
      allowed: { get: SIGNED_IN },
    },
    {
      collection: fees.feePlans,
      title: "of an unpublished course",
      document: { id: BATCH.id, instalments: [] },
      arrange: (driver) => driver.save(courses, buildCourse({ published: false })),
      allowed: { get: ["teacher"] },
    },
    {
      collection: fees.upiAccounts,
      document: UPI_ACCOUNT,
      allowed: { get: SIGNED_IN.filter((name) => name !== "otherTeacher") },
    },
    {
      collection: batchSchedules,
      document: { id: BATCH.id, remindAt: null, expireAt: null },
      allowed: {},
    },
  ],
  callables: [
    defineCallableRow(fees.enrollContract, { batchId: BATCH.id }, STUDENTS),
    defineCallableRow(fees.withdrawEnrollmentContract, { batchId: BATCH.id }, STUDENTS),
    defineCallableRow(fees.createOrderContract, { feeDueId: "due1" }, ["student", "parent"]),
    defineCallableRow(fees.verifyPaymentContract, { paymentId: "order1", callbackUrl: null }, [
      "student",
    ]),
    defineCallableRow(
      fees.claimUpiPaymentContract,
      { feeDueId: "due1", reference: "123456789012" },
      ["student", "parent"],
    ),
    defineCallableRow(fees.saveUpiIdContract, { upiId: "tutor@bank" }, ["teacher", "otherTeacher"]),
    defineCallableRow(fees.reviewUpiClaimContract, { paymentId: "payment1", isReceived: true }),
    defineCallableRow(fees.markRefundedContract, { paymentId: "payment1" }),
    defineCallableRow(fees.getFeeTotalsContract, { batchId: BATCH.id }),
    defineCallableRow(fees.remindUnpaidContract, { batchId: BATCH.id }),
    defineCallableRow(fees.saveFeePlanContract, { batchId: BATCH.id, instalments: [] }),
    defineCallableRow(fees.recordOfflinePaymentContract, { feeDueId: "due1", method: "cash" }),
    defineCallableRow(fees.waiveDueContract, { feeDueId: "due1" }),
    defineCallableRow(fees.reopenDueContract, { feeDueId: "due1" }),
    defineCallableRow(fees.setDiscountContract, { feeDueId: "due1", discountMinor: 100 }),
    defineCallableRow(fees.inviteStudentsContract, {
      batchId: BATCH.id,
      contacts: [invitation.contact],
      isPaid: false,
    }),
    defineCallableRow(fees.cancelBatchInvitationContract, { invitationId: invitation.id }),
    defineCallableRow(fees.removeStudentContract, rosterEntry),
    defineCallableRow(fees.restoreStudentContract, rosterEntry),
    defineCallableRow(fees.moveStudentContract, { ...rosterEntry, toBatchId: "batch2" }),
  ],
};
