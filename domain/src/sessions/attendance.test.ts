import fc from "fast-check";
import { range } from "es-toolkit";
import { countAttendedMinutes, getAttendancePercent, listPresenceIntervals } from "./attendance";

const atMinute = (minute) => new Date(minute * 60_000);
const toInterval = ([from, to]) => ({ from: atMinute(from), to: atMinute(to) });
const countMinutes = (...spans) => countAttendedMinutes(spans.map(toInterval), toInterval([0, 60]));

test("minutes 0–20, 15–25 and 40–46 make 31", () => {
  expect(countMinutes([0, 20], [15, 25], [40, 46])).toBe(31);
});

test("two phones for 0–20 make 20", () => {
  expect(countMinutes([0, 20], [0, 20])).toBe(20);
});

test("time in the lobby and after the end does not count", () => {
  expect(countMinutes([-10, 5], [55, 70])).toBe(10);
});

test("the count equals the number of class minutes that any interval covers", () => {
  const span = fc
    .tuple(fc.integer({ min: -20, max: 80 }), fc.nat(40))
    .map(([from, length]) => [from, from + length]);
  fc.assert(
    fc.property(fc.array(span), (spans) => {
      const covered = range(60).filter((minute) =>
        spans.some(([from, to]) => from <= minute && minute < to),
      );
      expect(countMinutes(...spans)).toBe(covered.length);
    }),
    { seed: 4 },
  );
});

test.each([
  ["a student who stayed is credited up to the end", 59, false, 60],
  ["a student who left is credited up to the leave", 59, true, 59],
  ["a killed app is credited up to its last heartbeat", 20, false, 20],
])("%s", (_title, lastSeenMin, hasLeft, expectedMin) => {
  const presence = {
    joinedAt: atMinute(0),
    lastSeenAt: atMinute(lastSeenMin),
    hasLeft,
    earlierIntervals: [],
  };

  expect(listPresenceIntervals(presence, atMinute(60))).toEqual([toInterval([0, expectedMin])]);
});

test.each([
  [2, 3, 67],
  [0, 0, null],
])("%i of %i sessions is %s percent", (presentCount, sessionCount, percent) => {
  expect(getAttendancePercent({ presentCount, sessionCount })).toBe(percent);
});
