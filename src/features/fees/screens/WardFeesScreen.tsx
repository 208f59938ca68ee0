export function WardFeesScreen() {
  return null;
}
