import { users } from "@tarang/domain/auth";
import {
  markRefundedContract,
  payments,
  receipts,
  removeStudentContract,
  setDiscountContract,
  withdrawEnrollmentContract,
} from "@tarang/domain/fees";
import { getRejectionCode, setUpBackend } from "../../support/backend";
import { BATCH, TEACHER } from "../../support/factories";
import { APPLICANT, APPLICANT_ENTRY, createFeeScenario } from "../../support/fees/scenario";

const backend = setUpBackend();
const { deliverWebhook, enroll, openCheckout, payOnline, recordCash } = createFeeScenario(backend);

describe("money that cannot settle its due", () => {
  test.each([
    ["paid in cash", "dueClosed", recordCash],
    [
      "repriced",
      "dueRepriced",
      (feeDueId) => backend.call(setDiscountContract, TEACHER, { feeDueId, discountMinor: 500 }),
    ],
    [
      "of a removed student",
      "studentLeft",
      () => backend.call(removeStudentContract, TEACHER, APPLICANT_ENTRY),
    ],
    [
      "of a deleted student",
      "studentLeft",
      () => backend.save(users, { ...APPLICANT, status: "deleted" }),
    ],
    [
      "withdrawn",
      "studentLeft",
      () => backend.call(withdrawEnrollmentContract, APPLICANT, { batchId: BATCH.id }),
    ],
  ])("needs a refund for a due %s", async (_description, refundReason, changeDue) => {
    const feeDueId = await enroll();
    const { webhook } = await (await openCheckout(feeDueId)).complete("paid");
    await changeDue(feeDueId);

    await deliverWebhook(webhook);

    expect(await backend.list(payments)).toMatchObject([
      { status: "paid", refundStatus: "needed", refundReason },
    ]);
    expect(await backend.list(receipts, { method: "online" })).toEqual([]);
  });

  test.each([100000, 300000])(
    "is recorded as the %i paise that the gateway took, not the order's amount",
    async (amountMinor) => {
      const { paymentId, verify } = await openCheckout(await enroll());
      const { providerOrderId } = await backend.get(payments, paymentId);
      const report = { providerOrderId, providerPaymentId: "pay_1", status: "paid", amountMinor };
      jest.spyOn(backend.services.paymentGateway, "fetchReport").mockResolvedValue(report);

      await verify(null);

      expect(await backend.list(payments)).toMatchObject([{ amountMinor, refundStatus: "needed" }]);
    },
  );

  test("is counted once when it races with the teacher's cash entry", async () => {
    const feeDueId = await enroll();
    const { webhook } = await (await openCheckout(feeDueId)).complete("paid");

    await Promise.all([deliverWebhook(webhook), getRejectionCode(recordCash(feeDueId))]);

    expect(await backend.list(receipts)).toHaveLength(1);
  });

  test("stays refunded when its webhook is repeated", async () => {
    const feeDueId = await enroll();
    const { paymentId, complete } = await openCheckout(feeDueId);
    const { webhook } = await complete("paid");
    await recordCash(feeDueId);
    await deliverWebhook(webhook);

    await backend.call(markRefundedContract, TEACHER, { paymentId });
    await deliverWebhook(webhook);

    expect((await backend.get(payments, paymentId)).refundStatus).toBe("refunded");
  });
});

test("a payment that settled its due cannot be marked as refunded", async () => {
  const { paymentId } = await payOnline(await enroll());

  await backend.call(markRefundedContract, TEACHER, { paymentId });

  expect((await backend.get(payments, paymentId)).refundStatus).toBeNull();
});
