export function PaymentRecovery() {
  return null;
}
