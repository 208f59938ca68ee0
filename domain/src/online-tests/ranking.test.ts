import fc from "fast-check";
import { rankScores } from "./ranking";
import { buildHistogram, summarizeScores } from "./report";

function toScores(pairs: [score: number, second: number][]) {
  return pairs.map(([score, second], index) => ({
    id: `${index}`,
    score,
    submittedAt: new Date(second * 1000),
  }));
}

test("attempts equal in score and time share a rank, and the next rank is skipped", () => {
  const standings = rankScores(
    toScores([
      [8, 1],
      [8, 1],
      [8, 2],
    ]),
  );

  expect([...standings.values()].map(({ rank }) => rank)).toEqual([1, 1, 3]);
});

const anyScores = fc.array(fc.tuple(fc.integer({ min: -2, max: 4 }), fc.nat(3))).map(toScores);

test("a rank is one more than the number of better attempts", () => {
  fc.assert(
    fc.property(anyScores, (scores) => {
      const standings = rankScores(scores);
      for (const { id, score, submittedAt } of scores) {
        const better = scores.filter(
          (other) =>
            other.score > score || (other.score === score && other.submittedAt < submittedAt),
        );
        expect(standings.get(id).rank).toBe(better.length + 1);
      }
    }),
    { seed: 20270110 },
  );
});

test("a percentile is the share of attempts scoring at or below", () => {
  fc.assert(
    fc.property(anyScores, (scores) => {
      const standings = rankScores(scores);
      for (const { id, score } of scores) {
        const count = scores.filter((other) => other.score <= score).length;
        expect(standings.get(id).percentile).toBeCloseTo((100 * count) / scores.length, 1);
      }
    }),
    { seed: 20270110 },
  );
});

test("the histogram's outer bins hold negative and full scores", () => {
  const counts = buildHistogram([-3, 0, 10, 99, 100], 100).map(({ count }) => count);

  expect(counts).toEqual([2, 1, 0, 0, 0, 0, 0, 0, 0, 2]);
});

test("a summary has the count, the mean and the top score", () => {
  expect(summarizeScores([-1, 8, 3])).toEqual({ attemptCount: 3, averageScore: 3.33, topScore: 8 });
});
