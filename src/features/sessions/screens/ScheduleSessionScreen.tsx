export function ScheduleSessionScreen() {
  return null;
}
