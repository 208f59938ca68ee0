export function FeePlanScreen() {
  return null;
}
