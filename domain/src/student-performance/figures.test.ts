import fc from "fast-check";
import { averagePercents, getScoreTrend, mergeChapters, rankStudents } from "./figures";
import { splitEvenly } from "./peerGroup";

const SEED = { seed: 7 };

function rankTotals(totals) {
  const standings = rankStudents(
    totals.map((total, index) => ({ studentId: String(index), total, previousTotal: null })),
  );
  return totals.map((_total, index) => standings.get(String(index))?.rank);
}

test("equal totals share a rank", () => {
  expect(rankTotals([441, 482, 441, 430])).toEqual([2, 1, 2, 4]);
});

test("a student without an attempt is not ranked, even against a negative total", () => {
  expect(rankTotals([null, -2])).toEqual([undefined, 1]);
});

test("a rank is one more than the number of higher totals", () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -5, max: 20 })), (totals) => {
      const expected = totals.map((total) => totals.filter((other) => other > total).length + 1);
      expect(rankTotals(totals)).toEqual(expected);
    }),
    SEED,
  );
});

test("a missed test does not lower an average", () => {
  expect(averagePercents([50, null, 100])).toBe(75);
});

test("chapters are added up and ordered weakest first", () => {
  const chapters = mergeChapters([
    { chapter: "Waves", questionCount: 2, correctCount: 2 },
    { chapter: "Atoms", questionCount: 4, correctCount: 3 },
    { chapter: "Waves", questionCount: 4, correctCount: 0 },
  ]);

  expect(chapters).toEqual([
    { chapter: "Waves", questionCount: 6, correctCount: 2 },
    { chapter: "Atoms", questionCount: 4, correctCount: 3 },
  ]);
});

test.each([
  [[], "steady", 0],
  [[50, 60], "steady", 0],
  [[50, 50, 50], "steady", 0],
  [[55, 52, 68, 74, 81], "rising", 3],
  [[80, 70, 60], "falling", 2],
])("the trend of %j is %s", (percents, direction, streakLength) => {
  expect(getScoreTrend(percents)).toEqual({ direction, streakLength });
});

test("a split balances strength by dealing back and forth", () => {
  expect(splitEvenly([1, 2, 3, 4, 5, 6], 3)).toEqual([
    [1, 6],
    [2, 5],
    [3, 4],
  ]);
});

test("the groups of a split differ in size by at most one", () => {
  fc.assert(
    fc.property(fc.array(fc.nat()), fc.integer({ min: 2, max: 9 }), (students, groupCount) => {
      const sizes = splitEvenly(students, groupCount).map((group) => group.length);
      expect(Math.max(...sizes) - Math.min(...sizes)).toBeLessThanOrEqual(1);
    }),
    SEED,
  );
});
