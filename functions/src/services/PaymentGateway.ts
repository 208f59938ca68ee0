export interface OrderRequest {
  /** The app's own id for this attempt, for the provider's records. */
  paymentId: string;
  amountMinor: number;
  currency: string;
  description: string;
  /** Where the checkout page sends the payer, with the signed result in the query. */
  returnUrl: string;
}

export interface Order {
  providerOrderId: string;
  checkoutUrl: string;
}

/** What the provider says about an order. An adapter returns one only after verifying its origin. */
export interface PaymentReport {
  providerOrderId: string;
  providerPaymentId: string;
  status: "paid" | "pending" | "failed";
  amountMinor: number;
}

export interface Webhook {
  /** With lower-case names. */
  headers: Record<string, string | string[] | undefined>;
  body: Buffer;
}

/**
 * A hosted checkout that takes at most one successful payment per order. The provider sends its
 * webhooks to the `paymentWebhook` function. An adapter passes tests/contracts/paymentGateway.js.
 */
export interface PaymentGateway {
  createOrder(request: OrderRequest): Promise<Order>;
  /** Resolves to null if the signature in `callbackUrl` is missing or wrong. */
  verifyCallback(callbackUrl: string): Promise<PaymentReport | null>;
  /** Resolves to null if the signature is missing or wrong. */
  verifyWebhook(webhook: Webhook): Promise<PaymentReport | null>;
  /** Asks the provider. Resolves to null while no payment has been attempted. */
  fetchReport(providerOrderId: string): Promise<PaymentReport | null>;
}
