import { getScheduledEnd, type AttendanceRecord, type TimeSlot } from "@tarang/domain/sessions";
import { i18n } from "../../i18n";
import { formatDatePattern, formatTime, joinDetails } from "../../lib/format";

/** `6:00–7:30 pm`, or `11:00 am–12:30 pm` across noon. */
export function formatTimeRange(slot: TimeSlot): string {
  const end = getScheduledEnd(slot);
  const isSameHalfDay = formatDatePattern(slot.startsAt, "a") === formatDatePattern(end, "a");
  const start = isSameHalfDay
    ? formatDatePattern(slot.startsAt, "h:mm")
    : formatTime(slot.startsAt);
  return `${start}–${formatTime(end)}`;
}

/** `42 of 60 min`, `Joined at 6:02 pm` or `Didn't join`, and whether the teacher corrected it. */
export function formatAttendedTime(record: AttendanceRecord): string {
  const { joinedAt, minutes, durationMin, isCorrected } = record;
  const t = i18n.getFixedT(null, "sessions");
  const correction = isCorrected && t("attendance.corrected");
  if (joinedAt === null) return correction || t("attendance.neverJoined");
  const time =
    minutes === null
      ? t("details.joinedAt", { time: formatTime(joinedAt) })
      : t("attendance.minutes", { minutes, durationMin });
  return joinDetails(time, correction);
}
