export function GradingQueueTab() {
  return null;
}
