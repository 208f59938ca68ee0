export function NewDoubtScreen() {
  return null;
}
