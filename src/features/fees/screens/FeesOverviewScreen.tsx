export function FeesOverviewScreen() {
  return null;
}
