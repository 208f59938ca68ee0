export function NeedsAttentionScreen() {
  return null;
}
