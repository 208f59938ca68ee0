import { createOrderContract, verifyPaymentContract } from "@tarang/domain/fees";
import { useAccountStorage } from "../../../lib/accountStorage";
import { useAction } from "../../../lib/query";
import { useServices } from "../../../services";

/** Holds the payment's id from the opening of its checkout until the server has answered. */
const UNVERIFIED_PAYMENT_KEY = "unverified-payment";

function useVerifyPayment() {
  const { callFunction } = useServices();
  const storage = useAccountStorage();
  return async (paymentId: string, callbackUrl: string | null) => {
    const outcome = await callFunction(verifyPaymentContract, { paymentId, callbackUrl });
    await storage.removeItem(UNVERIFIED_PAYMENT_KEY);
    return outcome;
  };
}

/** Pays a due through the gateway. A closed checkout is verified too, as it may have been paid. */
export function useCheckout() {
  const { callFunction, paymentService } = useServices();
  const storage = useAccountStorage();
  const verifyPayment = useVerifyPayment();
  return useAction(async (feeDueId: string) => {
    const { paymentId, checkoutUrl } = await callFunction(createOrderContract, { feeDueId });
    await storage.setItem(UNVERIFIED_PAYMENT_KEY, paymentId);
    return verifyPayment(paymentId, await paymentService.openCheckout(checkoutUrl));
  });
}

/** Returns a function that verifies an interrupted checkout, and resolves to null without one. */
export function useRecoverPayment() {
  const storage = useAccountStorage();
  const verifyPayment = useVerifyPayment();
  return async () => {
    const paymentId = await storage.getItem(UNVERIFIED_PAYMENT_KEY);
    return paymentId === null ? null : verifyPayment(paymentId, null);
  };
}
