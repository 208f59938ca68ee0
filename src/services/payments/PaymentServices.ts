export interface PaymentService {
  /**
   * Shows the order's checkout page. Resolves to the URL with which the page returned to the app,
   * or to null if the payer closed it.
   */
  openCheckout(checkoutUrl: string): Promise<string | null>;
}

export interface PaymentServices {
  paymentService: PaymentService;
}
