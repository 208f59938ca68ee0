import { hasBatchEnded } from "./batch";

const batch = { endDate: "2027-03-31", timeZone: "Asia/Kolkata" };

test("a batch runs until midnight of its last day in its own time zone", () => {
  expect(hasBatchEnded(batch, new Date("2027-03-31T23:59:59+05:30"))).toBe(false);
});

test("a batch has ended on the next day, although UTC is still on the last", () => {
  expect(hasBatchEnded(batch, new Date("2027-04-01T00:00:00+05:30"))).toBe(true);
});
