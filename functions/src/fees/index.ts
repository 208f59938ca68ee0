import { users } from "@tarang/domain/auth";
import { batches } from "@tarang/domain/courses";
import * as fees from "@tarang/domain/fees";
import { defineCallable, defineTrigger, type Feature } from "../core";
import {
  acceptForExistingAccount,
  acceptForNewContact,
  cancelBatchInvitation,
  inviteStudents,
} from "./batchInvitations";
import { expireEnrollments, followBatchChange, sendBatchStartReminders } from "./batchSchedule";
import { createOrder, paymentWebhook, reconcilePayments, verifyPayment } from "./checkout";
import { recordOfflinePayment, reopenDue, setDiscount, waiveDue } from "./dueAdjustments";
import { remindUnpaid, sendFeeReminders } from "./dueReminders";
import { enroll, saveFeePlan, withdrawEnrollment } from "./enrolling";
import { notifyPaymentChange, notifyReceiptChange } from "./notifying";
import { erasePayerReferences } from "./paymentReferences";
import { moveStudent, removeStudent, restoreStudent } from "./roster";
import { getFeeTotals } from "./totals";
import { claimUpiPayment, markRefunded, reviewUpiClaim, saveUpiId } from "./upiClaims";
import { feesUserData, hideDeletedAccount } from "./userData";

export const feesFeature: Feature = {
  callables: [
    defineCallable(fees.enrollContract, enroll),
    defineCallable(fees.withdrawEnrollmentContract, withdrawEnrollment),
    defineCallable(fees.createOrderContract, createOrder),
    defineCallable(fees.verifyPaymentContract, verifyPayment),
    defineCallable(fees.claimUpiPaymentContract, claimUpiPayment),
    defineCallable(fees.reviewUpiClaimContract, reviewUpiClaim),
    defineCallable(fees.getFeeTotalsContract, getFeeTotals),
    defineCallable(fees.remindUnpaidContract, remindUnpaid),
    defineCallable(fees.saveFeePlanContract, saveFeePlan),
    defineCallable(fees.saveUpiIdContract, saveUpiId),
    defineCallable(fees.recordOfflinePaymentContract, recordOfflinePayment),
    defineCallable(fees.waiveDueContract, waiveDue),
    defineCallable(fees.reopenDueContract, reopenDue),
    defineCallable(fees.setDiscountContract, setDiscount),
    defineCallable(fees.markRefundedContract, markRefunded),
    defineCallable(fees.inviteStudentsContract, inviteStudents),
    defineCallable(fees.cancelBatchInvitationContract, cancelBatchInvitation),
    defineCallable(fees.removeStudentContract, removeStudent),
    defineCallable(fees.restoreStudentContract, restoreStudent),
    defineCallable(fees.moveStudentContract, moveStudent),
  ],
  triggers: [
    defineTrigger(batches, followBatchChange),
    defineTrigger(users, acceptForNewContact),
    defineTrigger(users, hideDeletedAccount),
    defineTrigger(fees.batchInvitations, acceptForExistingAccount),
    defineTrigger(fees.payments, notifyPaymentChange),
    defineTrigger(fees.payments, erasePayerReferences),
    defineTrigger(fees.receipts, notifyReceiptChange),
  ],
  jobs: { reconcilePayments, sendFeeReminders, sendBatchStartReminders, expireEnrollments },
  endpoints: { paymentWebhook },
  userData: feesUserData,
};
