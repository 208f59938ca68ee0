export function StudentOverviewScreen() {
  return null;
}
