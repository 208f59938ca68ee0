export function EnrollScreen() {
  return null;
}
