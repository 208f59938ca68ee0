export function createMockPaymentServices() {
  return { paymentService: { openCheckout: jest.fn(async () => null) } };
}
