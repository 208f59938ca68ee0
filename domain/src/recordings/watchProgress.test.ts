import { recordingLinkSchema } from "./contracts";
import { getResumePositionSec, getWatchedFraction } from "./watchProgress";

test("an unfinished recording resumes where it stopped", () => {
  expect(getResumePositionSec({ positionSec: 900, durationSec: 3600 })).toBe(900);
});

test("a finished recording starts again", () => {
  expect(getResumePositionSec({ positionSec: 3590, durationSec: 3600 })).toBe(0);
});

test("a stream of unknown length has no watched fraction", () => {
  expect(getWatchedFraction({ positionSec: 900, durationSec: 0 })).toBe(0);
});

test.each([
  [" https://cdn.example.com/class.m3u8?token=1 ", true],
  ["http://cdn.example.com/class.mp4", false],
  ["file:///class.mp4", false],
  ["cdn.example.com/class.mp4", false],
])("the link %s is accepted: %s", (url, expected) => {
  expect(recordingLinkSchema.safeParse({ url }).success).toBe(expected);
});
