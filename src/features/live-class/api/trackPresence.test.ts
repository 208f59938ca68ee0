import { AppError } from "@tarang/domain/common";
import { trackPresence } from "./trackPresence";

async function startTracking() {
  const commit = jest.fn(async () => {});
  const join = jest.fn(async () => ({ meetingUrl: null }));
  const stop = trackPresence({ database: { commit }, callFunction: join }, "session1", "student1");
  await jest.advanceTimersByTimeAsync(0);
  return { commit, join, stop };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("one join is followed by one heartbeat a minute", async () => {
  const { commit, join } = await startTracking();

  await jest.advanceTimersByTimeAsync(10 * 60_000);

  expect([join.mock.calls.length, commit.mock.calls.length]).toEqual([1, 10]);
});

test("a refused heartbeat leads to a new join", async () => {
  const { commit, join } = await startTracking();
  commit.mockRejectedValueOnce(new AppError("forbidden"));

  await jest.advanceTimersByTimeAsync(60_000);

  expect(join).toHaveBeenCalledTimes(2);
});

test("a heartbeat that fails offline is tried again before the 90 s pass", async () => {
  const { commit } = await startTracking();
  commit.mockRejectedValueOnce(new AppError("offline"));

  await jest.advanceTimersByTimeAsync(70_000);

  expect(commit).toHaveBeenCalledTimes(2);
});

test("stopping records the leave and sends nothing more", async () => {
  const { commit, stop } = await startTracking();

  stop();
  await jest.advanceTimersByTimeAsync(5 * 60_000);

  expect(commit.mock.calls).toMatchObject([[{ fields: { hasLeft: true } }]]);
});
