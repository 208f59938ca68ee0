import type { PaymentServices } from "./PaymentServices";

export function createPhonePaymentServices(): PaymentServices {
  return {};
}
