export function DoubtSync() {
  return null;
}
