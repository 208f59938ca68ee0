import { DateTime } from "luxon";
import { z } from "zod";
import { calendarDateSchema, idSchema, titleSchema } from "../common";
import { getScheduledEnd, type TimeSlot } from "./session";

export const MAX_SERIES_LENGTH = 100;
const MAX_SESSION_DURATION_MIN = 240;
const MIN_SESSION_DURATION_MIN = 10;
const MAX_MEETING_URL_LENGTH = 500;

const meetingUrlSchema = z
  .string()
  .trim()
  .max(MAX_MEETING_URL_LENGTH)
  .pipe(z.url({ protocol: /^https$/, hostname: z.regexes.domain, error: "invalidMeetingLink" }));

export const meetingLinkFormSchema = z.object({ meetingUrl: meetingUrlSchema });

export const sessionDetailsSchema = z.object({
  title: titleSchema,
  startsAt: z.date(),
  durationMin: z.int().min(MIN_SESSION_DURATION_MIN).max(MAX_SESSION_DURATION_MIN),
  /** Null for a class that runs in the app. */
  meetingUrl: meetingUrlSchema.nullable(),
});

const weeklyRepeatSchema = z.object({
  /** ISO weekdays: 1 is Monday. */
  weekdays: z.array(z.int().min(1).max(7)).min(1, "noWeekdays").max(7),
  untilDate: calendarDateSchema,
});
export type WeeklyRepeat = z.infer<typeof weeklyRepeatSchema>;

export const sessionPlanSchema = sessionDetailsSchema.extend({
  batchId: idSchema,
  repeat: weeklyRepeatSchema.nullable(),
});
export type SessionPlan = z.infer<typeof sessionPlanSchema>;

/** `following` also applies to the later scheduled sessions of the same series. */
export const seriesScopeSchema = z.enum(["one", "following"]);
export type SeriesScope = z.infer<typeof seriesScopeSchema>;

/** The starts of a plan, at the same local time. It stops one past `MAX_SERIES_LENGTH`. */
export function listPlannedStarts(
  { startsAt, repeat }: Pick<SessionPlan, "startsAt" | "repeat">,
  timeZone: string,
): Date[] {
  if (repeat === null) return [startsAt];
  if (repeat.weekdays.length === 0) return [];
  const lastInstant = DateTime.fromISO(repeat.untilDate, { zone: timeZone }).endOf("day");
  const starts: Date[] = [];
  let day = DateTime.fromJSDate(startsAt, { zone: timeZone });
  while (day <= lastInstant && starts.length <= MAX_SERIES_LENGTH) {
    if (repeat.weekdays.includes(day.weekday)) starts.push(day.toJSDate());
    day = day.plus({ days: 1 });
  }
  return starts;
}

/** The items of `existing` that share any time with one of `planned`. */
export function findOverlaps<T extends TimeSlot>(planned: TimeSlot[], existing: T[]): T[] {
  return existing.filter((other) =>
    planned.some(
      (slot) => slot.startsAt < getScheduledEnd(other) && other.startsAt < getScheduledEnd(slot),
    ),
  );
}

/** Moves `slot` by as much as the edited session of its series moved. */
export function shiftSlot(slot: TimeSlot, before: TimeSlot, after: TimeSlot): TimeSlot {
  const shiftMs = after.startsAt.getTime() - before.startsAt.getTime();
  return {
    startsAt: new Date(slot.startsAt.getTime() + shiftMs),
    durationMin: after.durationMin === before.durationMin ? slot.durationMin : after.durationMin,
  };
}
