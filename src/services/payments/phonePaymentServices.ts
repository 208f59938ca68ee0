import { PAYMENT_RETURN_URL } from "@tarang/domain/fees";
import { openAuthSessionAsync } from "expo-web-browser";
import type { PaymentServices } from "./PaymentServices";

export function createPhonePaymentServices(): PaymentServices {
  return {
    paymentService: {
      async openCheckout(checkoutUrl) {
        // An ephemeral session spares the payer the sign-in prompt that iOS otherwise shows.
        const result = await openAuthSessionAsync(checkoutUrl, PAYMENT_RETURN_URL, {
          preferEphemeralSession: true,
        });
        return result.type === "success" ? result.url : null;
      },
    },
  };
}
