import { listReminderEvents } from "./reminderEvents";

const getInstant = (time) => new Date(`2027-01-15T${time}:00+05:30`);

test("a live class needs no reminder", () => {
  const sessions = [{ id: "s1", title: "Torque", status: "live", startsAt: getInstant("18:00") }];

  expect(listReminderEvents({ sessions })).toEqual([]);
});

test("a test with a long window is announced at its opening and before its close", () => {
  const tests = [
    {
      id: "t1",
      title: "Optics",
      opensAt: getInstant("09:00"),
      closesAt: getInstant("21:00"),
      durationMin: 60,
    },
  ];

  expect(listReminderEvents({ sessions: [], tests })).toMatchObject([
    { kind: "testOpen", occursAt: getInstant("09:00") },
    { kind: "testClose", occursAt: getInstant("21:00") },
  ]);
});
