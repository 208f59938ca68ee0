export function WatchProgressSync() {
  return null;
}
