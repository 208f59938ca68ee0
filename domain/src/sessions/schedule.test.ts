import { addDuration } from "../common";
import { findOverlaps, listPlannedStarts, sessionDetailsSchema } from "./schedule";
import { getSessionPhase } from "./session";

/** A Monday, 6 pm in India. */
const startsAt = new Date("2027-01-11T12:30:00Z");
const slot = { startsAt, durationMin: 60 };

test.each([
  [-20, "upcoming"],
  [-10, "lobby"],
  [14, "lobby"],
  [15, "teacherLate"],
  [60, "over"],
])("a scheduled session at minute %i is %s", (minutes, phase) => {
  const now = addDuration(startsAt, { minutes });

  expect(getSessionPhase({ ...slot, status: "scheduled" }, now)).toBe(phase);
});

test("a series falls on the chosen weekdays, up to and including its last date", () => {
  const repeat = { weekdays: [3, 5], untilDate: "2027-01-20" };

  expect(listPlannedStarts({ startsAt, repeat }, "Asia/Kolkata")).toEqual([
    new Date("2027-01-13T12:30:00Z"),
    new Date("2027-01-15T12:30:00Z"),
    new Date("2027-01-20T12:30:00Z"),
  ]);
});

test("weekdays are those of the batch's time zone", () => {
  const earlyTuesday = new Date("2027-01-11T23:30:00Z");
  const repeat = { weekdays: [2], untilDate: "2027-01-12" };

  expect(listPlannedStarts({ startsAt: earlyTuesday, repeat }, "Asia/Kolkata")).toEqual([
    earlyTuesday,
  ]);
});

test.each([
  [59, 1],
  [60, 0],
  [-60, 0],
])("a one-hour class %i min later gives %i overlap(s)", (minutes, count) => {
  const other = { ...slot, startsAt: addDuration(startsAt, { minutes }) };

  expect(findOverlaps([slot], [other])).toHaveLength(count);
});

test.each([
  [" https://meet.example.com/abc?pwd=1 ", true],
  ["http://meet.example.com/abc", false],
  ["javascript:alert(1)", false],
  ["meet.example.com", false],
])("the meeting link %j is valid: %s", (meetingUrl, isValid) => {
  const result = sessionDetailsSchema.safeParse({ ...slot, title: "Torque", meetingUrl });

  expect(result.success).toBe(isValid);
});
