import { getTestPhase } from "./onlineTest";

const TEST = { status: "published", opensAt: new Date(1000), closesAt: new Date(2000) } as const;

test.each([
  [999, "upcoming"],
  [1000, "open"],
  [1999, "open"],
  [2000, "closing"],
])("at %i ms, a window from 1000 ms to 2000 ms is %s", (nowMs, expectedPhase) => {
  expect(getTestPhase(TEST, new Date(nowMs))).toBe(expectedPhase);
});
