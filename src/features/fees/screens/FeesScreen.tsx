export function FeesScreen() {
  return null;
}
