export function LiveClassScreen() {
  return null;
}
