export function DoubtsScreen() {
  return null;
}
