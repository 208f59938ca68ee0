export function BatchInsightsScreen() {
  return null;
}
