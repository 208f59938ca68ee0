import { LOCALES, TIME_PATTERN } from "@tarang/domain/common";
import { compact } from "es-toolkit/array/compact";
import { DateTime, Duration } from "luxon";
import { getLanguage, i18n } from "../i18n";
import { getServerNow } from "./serverClock";

/** An instant, or a `yyyy-MM-dd` calendar date. */
type DateValue = Date | string;

export const NO_FIGURE = "–";
const NO_BREAK_SPACE = "\u00a0";
const COUNT_WITH_UNIT = /^\d+ \S+$/;

function preventLineBreaks(text: string): string {
  return text.replaceAll(" ", NO_BREAK_SPACE);
}

function toDateTime(value: DateValue): DateTime {
  const dateTime = typeof value === "string" ? DateTime.fromISO(value) : DateTime.fromJSDate(value);
  return dateTime.setLocale(LOCALES[getLanguage()]);
}

/** A token of three letters stands for the short name, and one of four for the long name. */
function getNameWidth(token: string): "short" | "long" {
  return token.length === 3 ? "short" : "long";
}

/** `15 Jan`, with the year when it is not the current one. */
export function formatDate(value: DateValue): string {
  const isThisYear = toDateTime(value).year === getServerNow().getFullYear();
  return preventLineBreaks(formatDatePattern(value, isThisYear ? "d MMM" : "d MMM yyyy"));
}

/**
 * Any other Luxon pattern, with months and weekdays in the user's language. Luxon reads such names
 * with `formatToParts`, which Hermes mislabels on iOS, so they are inserted as quoted literals.
 */
export function formatDatePattern(value: DateValue, pattern: string): string {
  const dateTime = toDateTime(value);
  const patternWithNames = pattern
    .replace(
      /[LM]{3,4}/g,
      (token) => `'${dateTime.toLocaleString({ month: getNameWidth(token) })}'`,
    )
    .replace(
      /[cE]{3,4}/g,
      (token) => `'${dateTime.toLocaleString({ weekday: getNameWidth(token) })}'`,
    );
  // For en-US, Luxon formats the remaining tokens without Intl.
  return dateTime.toFormat(patternWithNames, { locale: "en-US" });
}

/** `Today`, `Tomorrow` or `Yesterday`, and null for any other day. */
export function formatRelativeDay(value: DateValue): string | null {
  const today = toDateTime(getServerNow()).startOf("day");
  const dayOffset = Math.round(toDateTime(value).startOf("day").diff(today, "days").days);
  if (dayOffset === 0) return i18n.t("time.today");
  if (dayOffset === 1) return i18n.t("time.tomorrow");
  if (dayOffset === -1) return i18n.t("time.yesterday");
  return null;
}

/** A relative day, or `Fri, 15 Jan`. */
export function formatDay(value: DateValue): string {
  return formatRelativeDay(value) ?? `${formatDatePattern(value, "ccc")}, ${formatDate(value)}`;
}

/** `6:00 pm`. */
export function formatTime(instant: Date): string {
  return preventLineBreaks(formatDatePattern(instant, TIME_PATTERN).toLowerCase());
}

/** `Today, 6:00 pm`. */
export function formatDateTime(instant: Date): string {
  return `${formatDay(instant)}, ${formatTime(instant)}`;
}

/** The largest unit of a time span: `8 min`, `2 h` or `3 days`. */
export function formatTimeSpan(spanMs: number): string {
  const minutes = Math.max(1, Math.ceil(spanMs / 60_000));
  if (minutes < 60) return i18n.t("time.minutes", { count: minutes });
  if (minutes < 24 * 60) return i18n.t("time.hours", { count: Math.floor(minutes / 60) });
  return i18n.t("time.days", { count: Math.floor(minutes / (24 * 60)) });
}

/** `Just now`, `2 h ago`, and after a day the date. */
export function formatTimeAgo(instant: Date): string {
  const elapsed = Duration.fromMillis(getServerNow().getTime() - instant.getTime());
  if (elapsed.as("minutes") < 1) return i18n.t("time.justNow");
  if (elapsed.as("days") >= 1) return formatDay(instant);
  return i18n.t("time.ago", { span: formatTimeSpan(elapsed.toMillis()) });
}

/** `41:07` or `1:02:30`. */
export function formatClock(totalSec: number): string {
  const duration = Duration.fromMillis(Math.max(0, Math.floor(totalSec)) * 1000);
  return duration.toFormat(totalSec >= 3600 ? "h:mm:ss" : "m:ss");
}

/** `63%`, or a dash where there is no figure yet. */
export function formatPercent(percent: number | null | undefined): string {
  if (percent === null || percent === undefined) return NO_FIGURE;
  return `${Math.round(percent)}%`.replace("-", "−");
}

/** `Graded (2)`, or the label alone while `count` is zero or unknown. */
export function appendCount(label: string, count: number | undefined): string {
  return count ? `${label} (${count})` : label;
}

/** Joins the parts of a subtitle, and leaves out the absent ones. A count stays with its unit. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return compact(parts)
    .map((part) => (COUNT_WITH_UNIT.test(part) ? preventLineBreaks(part) : part))
    .join(" · ");
}
