export function LinkedParentsScreen() {
  return null;
}
