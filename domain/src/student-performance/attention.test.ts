import {
  buildSummary,
  buildTestResults,
} from "../../../tests/support/student-performance/factories";
import { listAttentionReasons } from "./attention";

function listReasons({ scores = [], attendance = null, ...fields }) {
  const summary = buildSummary({ results: buildTestResults(scores), ...fields });
  return listAttentionReasons(summary, attendance, { missedCount: 0, totalCount: 0 });
}

test("two falls in a row that lose ten points are a reason", () => {
  expect(listReasons({ scores: [40, 70, 66, 60] })).toEqual([
    { kind: "fallingScores", fromPercent: 70, toPercent: 60 },
  ]);
});

test.each([
  ["a small fall", [70, 68, 65]],
  ["one bad test", [70, 75, 30]],
  ["one missed test", [70, null, 75]],
])("%s is no reason", (_description, scores) => {
  expect(listReasons({ scores })).toEqual([]);
});

test("missing two of the last three tests is a reason", () => {
  expect(listReasons({ scores: [70, null, 75, null] })).toEqual([
    { kind: "missedTests", missedCount: 2, totalCount: 3 },
  ]);
});

test("tests from before a student joined are not missed", () => {
  expect(listReasons({ scores: [null, null], activatedAt: new Date() })).toEqual([]);
});

test("one missed class is no reason", () => {
  expect(listReasons({ attendance: { sessionCount: 2, presentCount: 1 } })).toEqual([]);
});
