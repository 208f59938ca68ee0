export function DoubtScreen() {
  return null;
}
