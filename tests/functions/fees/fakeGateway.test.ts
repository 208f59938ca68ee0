import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { FakePaymentGateway } from "../../../dev/FakePaymentGateway";
import { describePaymentGateway } from "../../contracts/paymentGateway";

const settings = {
  dataDirectory: mkdtempSync(join(tmpdir(), "tarang-gateway-")),
  providersUrl: "https://providers.test",
  functionsUrl: "https://functions.test",
};
const gateway = new FakePaymentGateway(settings);

function createOrder() {
  return gateway.createOrder({
    paymentId: "payment1",
    amountMinor: 100,
    currency: "INR",
    description: "Optics",
    returnUrl: "tarang://return",
  });
}

afterAll(() => rmSync(settings.dataDirectory, { recursive: true }));

describePaymentGateway({
  getGateway: () => gateway,
  completeCheckout: (order, status) => gateway.completeCheckout(order.providerOrderId, status),
});

test("an order survives a restart", async () => {
  const { providerOrderId } = await createOrder();
  await gateway.completeCheckout(providerOrderId, "paid");

  expect(await new FakePaymentGateway(settings).fetchReport(providerOrderId)).toMatchObject({
    status: "paid",
  });
});

test("an order cannot be paid twice", async () => {
  const { providerOrderId } = await createOrder();
  await gateway.completeCheckout(providerOrderId, "paid");

  await expect(gateway.completeCheckout(providerOrderId, "paid")).rejects.toThrow(
    "paid or expired",
  );
});

test("an order expires after 30 minutes", async () => {
  const { providerOrderId } = await createOrder();
  jest.spyOn(Date, "now").mockReturnValue(Date.now() + 30 * 60_000);

  await expect(gateway.completeCheckout(providerOrderId, "paid")).rejects.toThrow(
    "paid or expired",
  );
});
