import { DateTime, type DurationLike } from "luxon";

export const DEFAULT_TIME_ZONE = "Asia/Kolkata";

export function addDuration(instant: Date, duration: DurationLike): Date {
  return DateTime.fromJSDate(instant, { zone: "utc" }).plus(duration).toJSDate();
}

/** The `yyyy-MM-dd` date that `instant` falls on in `timeZone`. */
export function toCalendarDate(instant: Date, timeZone: string): string {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toFormat("yyyy-MM-dd");
}
