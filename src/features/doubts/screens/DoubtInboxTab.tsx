export function DoubtInboxTab() {
  return null;
}
