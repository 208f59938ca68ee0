import fc from "fast-check";
import { hasDoubtContent } from "./doubt";
import { applyReplies } from "./doubtState";

const getTime = (minute) => new Date(minute * 60_000);
const OPEN = { status: "open", isFollowUp: false, waitingSince: getTime(0), updatedAt: getTime(0) };

test("a second message before any answer keeps the doubt's waiting time", () => {
  const state = applyReplies(OPEN, { studentRepliedAt: getTime(5), teacherRepliedAt: null });

  expect(state).toMatchObject({ isFollowUp: false, waitingSince: getTime(0) });
});

test("a student's reply reopens a resolved doubt", () => {
  const resolved = { ...OPEN, status: "resolved", updatedAt: getTime(3) };
  const times = { teacherRepliedAt: getTime(2), studentRepliedAt: getTime(5) };

  expect(applyReplies(resolved, times)).toMatchObject({ status: "open", waitingSince: getTime(5) });
});

test("applying the same replies again changes nothing", () => {
  const replyTime = fc.option(fc.integer({ min: 1, max: 20 }).map(getTime));
  const replyTimes = fc.record({ studentRepliedAt: replyTime, teacherRepliedAt: replyTime });

  fc.assert(
    fc.property(replyTimes, (times) => {
      expect(applyReplies(applyReplies(OPEN, times) ?? OPEN, times)).toBeNull();
    }),
    { seed: 1 },
  );
});

test.each([
  ["Why is it?", 0, true],
  ["Why is it   ", 0, false],
  ["", 1, true],
])("the text %j with %d photos is enough for a doubt: %s", (text, imageCount, expected) => {
  expect(hasDoubtContent({ text, imageCount, hasQuestion: false })).toBe(expected);
});
