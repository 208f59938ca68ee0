import { DEFAULT_TIME_ZONE } from "@tarang/domain/common";
import { DateTime } from "luxon";

/** The start of `hour` in the demo batches' time zone, `dayOffset` days from today. */
export function getLocalTime(dayOffset: number, hour: number): Date {
  const today = DateTime.now().setZone(DEFAULT_TIME_ZONE).startOf("day");
  return today.plus({ days: dayOffset, hours: hour }).toJSDate();
}
