export function createMockPaymentServices() {
  return {};
}
