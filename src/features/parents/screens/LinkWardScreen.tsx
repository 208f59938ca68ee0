export function LinkWardScreen() {
  return null;
}
