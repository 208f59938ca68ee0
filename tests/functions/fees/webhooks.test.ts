import { payments, receipts } from "@tarang/domain/fees";
import { setUpBackend } from "../../support/backend";
import { createFeeScenario } from "../../support/fees/scenario";

const backend = setUpBackend();
const { deliverWebhook, enroll, getEnrollment, getFirstDueStatus, openCheckout } =
  createFeeScenario(backend);

describe("webhooks", () => {
  test("complete a payment without the app", async () => {
    const { webhook } = await (await openCheckout(await enroll())).complete("paid");

    await deliverWebhook(webhook);

    expect((await getEnrollment()).status).toBe("active");
  });

  test("that race with the callback give one payment and one receipt", async () => {
    const checkout = await openCheckout(await enroll());
    const { callbackUrl, webhook } = await checkout.complete("paid");

    await Promise.all([
      deliverWebhook(webhook),
      checkout.verify(callbackUrl),
      deliverWebhook(webhook),
    ]);

    expect(await backend.list(payments)).toMatchObject([{ status: "paid", refundStatus: null }]);
    expect(await backend.list(receipts)).toHaveLength(1);
  });

  test.each([
    ["pending", "paid"],
    ["failed", "paid"],
    ["pending", "failed"],
  ])(
    "for %s and then %s end in the later status when they arrive in reverse",
    async (earlierStatus, laterStatus) => {
      const checkout = await openCheckout(await enroll());
      const earlier = await checkout.complete(earlierStatus);
      const later = await checkout.complete(laterStatus);

      await deliverWebhook(later.webhook);
      await deliverWebhook(earlier.webhook);

      expect(await getFirstDueStatus()).toBe(laterStatus);
    },
  );

  test("for an order that the app did not create are acknowledged", async () => {
    const checkout = await openCheckout(await enroll());
    const { webhook } = await checkout.complete("paid");
    await backend.context.firestore.collection(payments.name).doc(checkout.paymentId).delete();

    expect(await deliverWebhook(webhook)).toEqual({ status: 200 });
  });

  test("are accepted only by POST", async () => {
    const { webhook } = await (await openCheckout(await enroll())).complete("paid");

    expect(await deliverWebhook({ ...webhook, method: "GET" })).toEqual({ status: 405 });
  });

  describe("for a failed attempt and a pending retry", () => {
    async function failAndRetry() {
      const checkout = await openCheckout(await enroll());
      return [await checkout.complete("failed"), await checkout.complete("pending")];
    }

    test("leave the due processing", async () => {
      for (const { webhook } of await failAndRetry()) await deliverWebhook(webhook);

      expect(await getFirstDueStatus()).toBe("processing");
    });

    test("leave the due processing when they arrive in reverse", async () => {
      for (const { webhook } of (await failAndRetry()).reverse()) await deliverWebhook(webhook);

      expect(await getFirstDueStatus()).toBe("processing");
    });
  });
});
