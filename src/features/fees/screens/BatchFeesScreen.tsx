export function BatchFeesScreen() {
  return null;
}
