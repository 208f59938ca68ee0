import {
  getServerNow,
  restoreServerClock,
  resumeServerClock,
  synchronizeServerClock,
} from "./serverClock";

const SERVER_MS = Date.parse("2027-01-10T12:00:00Z");
const HOUR_MS = 3_600_000;

beforeEach(async () => {
  jest.useFakeTimers({ now: SERVER_MS + 5 * HOUR_MS });
  await synchronizeServerClock(new Date(SERVER_MS));
});
afterEach(() => jest.useRealTimers());

test("changing the phone's clock does not move the server time", () => {
  jest.setSystemTime(Date.now() + HOUR_MS);

  expect(getServerNow().getTime()).toBe(SERVER_MS);
});

test("time spent asleep counts on resuming", () => {
  jest.setSystemTime(Date.now() + HOUR_MS);

  resumeServerClock();

  expect(getServerNow().getTime()).toBe(SERVER_MS + HOUR_MS);
});

test("setting the clock back while in the background gains no time", () => {
  jest.setSystemTime(Date.now() - HOUR_MS);

  resumeServerClock();

  expect(getServerNow().getTime()).toBe(SERVER_MS);
});

test("a launch without a connection corrects the phone's clock by the stored offset", async () => {
  await restoreServerClock();

  expect(getServerNow().getTime()).toBe(SERVER_MS);
});
