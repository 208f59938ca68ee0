export function TestResultScreen() {
  return null;
}
