import { openAuthSessionAsync } from "expo-web-browser";
import { createPhonePaymentServices } from "./phonePaymentServices";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));

const CALLBACK_URL = "tarang://payment-return?signature=abc";

test.each([
  [{ type: "success", url: CALLBACK_URL }, CALLBACK_URL],
  [{ type: "cancel" }, null],
  [{ type: "dismiss" }, null],
])("a browser session that ends with %j gives %s", async (result, expected) => {
  (openAuthSessionAsync as jest.Mock).mockResolvedValue(result);

  expect(await createPhonePaymentServices().paymentService.openCheckout("https://pay.test/1")).toBe(
    expected,
  );
});
