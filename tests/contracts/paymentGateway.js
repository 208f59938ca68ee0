import { PAYMENT_RETURN_URL } from "@tarang/domain/fees";

const REQUEST = {
  paymentId: "payment1",
  amountMinor: 249950,
  currency: "INR",
  description: "JEE Mechanics, Evening batch",
  returnUrl: PAYMENT_RETURN_URL,
};

function tamperWith(text, { providerOrderId }) {
  const otherId = providerOrderId.slice(0, -1) + (providerOrderId.endsWith("0") ? "1" : "0");
  return text.replaceAll(providerOrderId, otherId);
}

/**
 * The behaviour that every `PaymentGateway` adapter must have.
 *
 * @param getGateway Returns the adapter, connected to the provider's test mode.
 * @param completeCheckout `(order, status)` ends an attempt at the provider as `paid`, `pending` or
 * `failed`, and resolves to the `{ callbackUrl, webhook }` with which the provider announced it.
 */
export function describePaymentGateway({ getGateway, completeCheckout }) {
  async function attemptPayment(status) {
    const order = await getGateway().createOrder(REQUEST);
    const expectedReport = {
      providerOrderId: order.providerOrderId,
      providerPaymentId: expect.stringMatching(/./),
      amountMinor: REQUEST.amountMinor,
      status,
    };
    return { order, expectedReport, ...(await completeCheckout(order, status)) };
  }

  describe("the PaymentGateway contract", () => {
    test("an order has an https checkout page", async () => {
      expect((await getGateway().createOrder(REQUEST)).checkoutUrl).toMatch(/^https:\/\//);
    });

    test("each order has its own id", async () => {
      const first = await getGateway().createOrder(REQUEST);
      const second = await getGateway().createOrder({ ...REQUEST, paymentId: "payment2" });

      expect(second.providerOrderId).not.toBe(first.providerOrderId);
    });

    test("an order for nothing is refused", async () => {
      await expect(getGateway().createOrder({ ...REQUEST, amountMinor: 0 })).rejects.toThrow();
    });

    test("an order that no one tried to pay has no report", async () => {
      const { providerOrderId } = await getGateway().createOrder(REQUEST);

      expect(await getGateway().fetchReport(providerOrderId)).toBeNull();
    });

    test("the checkout returns to returnUrl", async () => {
      expect((await attemptPayment("paid")).callbackUrl.split("?")[0]).toBe(REQUEST.returnUrl);
    });

    test.each(["paid", "pending", "failed"])(
      "the callback, webhook and lookup all report %s",
      async (status) => {
        const { order, expectedReport, callbackUrl, webhook } = await attemptPayment(status);

        expect(await getGateway().verifyCallback(callbackUrl)).toEqual(expectedReport);
        expect(await getGateway().verifyWebhook(webhook)).toEqual(expectedReport);
        expect(await getGateway().fetchReport(order.providerOrderId)).toEqual(expectedReport);
      },
    );

    test("a pending payment keeps its id when it clears", async () => {
      const { order, webhook } = await attemptPayment("pending");
      const pendingReport = await getGateway().verifyWebhook(webhook);

      await completeCheckout(order, "paid");

      expect(await getGateway().fetchReport(order.providerOrderId)).toEqual({
        ...pendingReport,
        status: "paid",
      });
    });

    test("an altered callback is refused", async () => {
      const { order, callbackUrl } = await attemptPayment("paid");

      expect(await getGateway().verifyCallback(tamperWith(callbackUrl, order))).toBeNull();
    });

    test("a callback without a signature is refused", async () => {
      expect(await getGateway().verifyCallback(REQUEST.returnUrl)).toBeNull();
    });

    test("an altered webhook is refused", async () => {
      const { order, webhook } = await attemptPayment("paid");
      const body = Buffer.from(tamperWith(webhook.body.toString(), order));

      expect(await getGateway().verifyWebhook({ ...webhook, body })).toBeNull();
    });

    test("a webhook without a signature is refused", async () => {
      const { webhook } = await attemptPayment("paid");

      expect(await getGateway().verifyWebhook({ ...webhook, headers: {} })).toBeNull();
    });
  });
}
