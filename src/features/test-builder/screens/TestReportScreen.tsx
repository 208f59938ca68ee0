export function TestReportScreen() {
  return null;
}
