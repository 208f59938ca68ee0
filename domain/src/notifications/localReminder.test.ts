import fc from "fast-check";
import { addDuration } from "../common";
import { MAX_LOCAL_REMINDER_COUNT, planLocalReminders } from "./localReminder";

const NOW = new Date("2026-06-01T10:00:00Z");
const getInstant = (minutes) => addDuration(NOW, { minutes });

function buildEvent(minutes, fields = {}) {
  return {
    kind: "classStart",
    id: "session1",
    title: "Torque",
    occursAt: getInstant(minutes),
    ...fields,
  };
}

test("a class reminder fires 15 minutes ahead and opens the class", () => {
  expect(planLocalReminders([buildEvent(60)], [], NOW)).toMatchObject([
    { firesAt: getInstant(45), target: { name: "Session", params: { sessionId: "session1" } } },
  ]);
});

test("an event's own reminder time replaces the default", () => {
  const event = buildEvent(300, { kind: "testClose", firesAt: getInstant(90) });

  expect(planLocalReminders([event], [], NOW)[0].firesAt).toEqual(getInstant(90));
});

test("a muted category has no reminders", () => {
  expect(planLocalReminders([buildEvent(60)], ["classes"], NOW)).toEqual([]);
});

test("the plan holds the earliest reminders that are still ahead", () => {
  const offsets = fc.array(fc.integer({ min: -500, max: 5000 }), { maxLength: 150, size: "max" });
  fc.assert(
    fc.property(offsets, (minutes) => {
      const plan = planLocalReminders(
        minutes.map((offset) => buildEvent(offset)),
        [],
        NOW,
      );

      const expected = minutes
        .filter((offset) => offset > 15)
        .sort((first, second) => first - second);
      expect(plan.map(({ occursAt }) => occursAt)).toEqual(
        expected.slice(0, MAX_LOCAL_REMINDER_COUNT).map(getInstant),
      );
    }),
    { seed: 1 },
  );
});
