import { parentLinks } from "@tarang/domain/auth";
import { joinIds } from "@tarang/domain/common";
import { enrollments } from "@tarang/domain/courses";
import {
  createOrderContract,
  enrollContract,
  feeDues,
  payments,
  recordOfflinePaymentContract,
  saveFeePlanContract,
  verifyPaymentContract,
} from "@tarang/domain/fees";
import { sortBy } from "es-toolkit";
import { endpoints } from "../../../functions/src/features";
import { ACTORS } from "../actors";
import { BATCH, buildParentLink, PARENT, TEACHER } from "../factories";
import { listInboxTitles } from "../notifications/inbox";
import { getDateInDays } from "./factories";

/** Not enrolled until a test enrolls them. */
export const APPLICANT = ACTORS.unenrolled;
export const APPLICANT_ENTRY = { batchId: BATCH.id, studentId: APPLICANT.id };

/** The steps that the fees tests share, for `APPLICANT` in `BATCH`. */
export function createFeeScenario(backend) {
  const scenario = {
    /** One instalment of ₹1,000 for each of `dayOffsets`, counted from today. */
    savePlan: (...dayOffsets) =>
      backend.call(saveFeePlanContract, TEACHER, {
        batchId: BATCH.id,
        instalments: dayOffsets.map((days) => ({
          amountMinor: 100000,
          dueDate: getDateInDays(days),
        })),
      }),
    /** Resolves to the id of the first due. */
    enroll: async () =>
      (await backend.call(enrollContract, APPLICANT, { batchId: BATCH.id })).feeDueId,
    linkParent: () => backend.save(parentLinks, buildParentLink(PARENT, APPLICANT)),
    recordCash: (feeDueId) =>
      backend.call(recordOfflinePaymentContract, TEACHER, { feeDueId, method: "cash" }),
    getEnrollment: (batchId = BATCH.id) => backend.get(enrollments, joinIds(batchId, APPLICANT.id)),
    listDues: async () =>
      sortBy(await backend.list(feeDues, { studentId: APPLICANT.id }), ["instalmentNumber"]),
    getFirstDueStatus: async () => (await scenario.listDues())[0].status,
    listNoticeTitles: (user) => listInboxTitles(backend, user),
    deliverWebhook: (webhook) =>
      endpoints.paymentWebhook.handle(backend.context, { method: "POST", query: {}, ...webhook }),

    /** Creates an order. `complete(status)` is what then happens at the gateway, unknown to the app. */
    async openCheckout(feeDueId, payer = APPLICANT) {
      const { paymentId } = await backend.call(createOrderContract, payer, { feeDueId });
      const { providerOrderId } = await backend.get(payments, paymentId);
      return {
        paymentId,
        complete: (status) =>
          backend.services.paymentGateway.completeCheckout(providerOrderId, status),
        verify: (callbackUrl) =>
          backend.call(verifyPaymentContract, payer, { paymentId, callbackUrl }),
      };
    },

    async payOnline(feeDueId, status = "paid") {
      const checkout = await scenario.openCheckout(feeDueId);
      await checkout.verify((await checkout.complete(status)).callbackUrl);
      return checkout;
    },
  };
  return scenario;
}
