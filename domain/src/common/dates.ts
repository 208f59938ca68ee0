import { mapValues } from "es-toolkit/object/mapValues";
import { DateTime, type DurationLike } from "luxon";
import { LOCALES, type Language } from "./language";

export const DEFAULT_TIME_ZONE = "Asia/Kolkata";

export function addDuration(instant: Date, duration: DurationLike): Date {
  return DateTime.fromJSDate(instant, { zone: "utc" }).plus(duration).toJSDate();
}

/** The `yyyy-MM-dd` date that `instant` falls on in `timeZone`. */
export function toCalendarDate(instant: Date, timeZone: string): string {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toFormat("yyyy-MM-dd");
}

export const TIME_PATTERN = "h:mm a";
const DATE_TIME_PATTERN = `ccc, d MMM, ${TIME_PATTERN}`;

/** `instant` in each language, for a notice: by default `Mon, 11 Jan, 6:00 pm`. */
export function formatInLanguages(
  instant: Date,
  timeZone: string,
  pattern = DATE_TIME_PATTERN,
): Record<Language, string> {
  const dateTime = DateTime.fromJSDate(instant, { zone: timeZone });
  return mapValues(LOCALES, (locale) => dateTime.setLocale(locale).toFormat(pattern));
}
