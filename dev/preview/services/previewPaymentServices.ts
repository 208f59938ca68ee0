import type { PaymentServices } from "../../../src/services/payments/PaymentServices";

export function createPreviewPaymentServices(): PaymentServices {
  return {};
}
