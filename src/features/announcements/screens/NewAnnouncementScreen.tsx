export function NewAnnouncementScreen() {
  return null;
}
