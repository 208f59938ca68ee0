import { groupBy } from "es-toolkit/array/groupBy";
import { sortBy } from "es-toolkit/array/sortBy";
import { mean } from "es-toolkit/math/mean";
import { round } from "es-toolkit/math/round";
import { sumBy } from "es-toolkit/math/sumBy";
import type { ChapterAccuracy, Standing, TestResult } from "./summary";

const PERCENT_DECIMAL_PLACES = 2;
const WEAK_ACCURACY_PERCENT = 60;

export function toPercent(part: number, whole: number): number {
  return round((100 * part) / whole, PERCENT_DECIMAL_PLACES);
}

/** The mean of the percentages that exist, or null if none does. */
export function averagePercents(percents: (number | null)[]): number | null {
  const values = percents.filter((percent) => percent !== null);
  return values.length === 0 ? null : round(mean(values), PERCENT_DECIMAL_PLACES);
}

function getAccuracyPercent({ correctCount, questionCount }: ChapterAccuracy): number {
  return toPercent(correctCount, questionCount);
}

export function isWeakChapter(chapter: ChapterAccuracy): boolean {
  return getAccuracyPercent(chapter) < WEAK_ACCURACY_PERCENT;
}

/** Adds up the entries of each chapter, and orders the chapters weakest first. */
export function mergeChapters(entries: ChapterAccuracy[]): ChapterAccuracy[] {
  const totals = new Map<string, ChapterAccuracy>();
  for (const { chapter, questionCount, correctCount } of entries) {
    const total = totals.get(chapter);
    totals.set(chapter, {
      chapter,
      questionCount: (total?.questionCount ?? 0) + questionCount,
      correctCount: (total?.correctCount ?? 0) + correctCount,
    });
  }
  return sortBy([...totals.values()], [getAccuracyPercent, "chapter"]);
}

/** Maps each total to its rank. Equal totals share a rank (1, 1, 3). */
function rankTotals(totals: (number | null)[]): Map<number | null, number> {
  const sorted = totals.filter((total) => total !== null).sort((first, second) => second - first);
  const ranks = new Map<number | null, number>();
  sorted.forEach((total, index) => {
    if (!ranks.has(total)) ranks.set(total, index + 1);
  });
  return ranks;
}

interface Totals {
  studentId: string;
  /** Null for a student without an attempt, who is not ranked. */
  total: number | null;
  previousTotal: number | null;
}

/** The standing of each ranked student, by student id. */
export function rankStudents(students: Totals[]): Map<string, Standing> {
  const ranks = rankTotals(students.map(({ total }) => total));
  const previousRanks = rankTotals(students.map(({ previousTotal }) => previousTotal));
  const standings = new Map<string, Standing>();
  for (const { studentId, total, previousTotal } of students) {
    const rank = ranks.get(total);
    if (rank === undefined) continue;
    standings.set(studentId, { rank, previousRank: previousRanks.get(previousTotal) ?? null });
  }
  return standings;
}

/** Like `rankStudents`, with each student compared only with the same peer group. */
export function rankWithinGroups(students: (Totals & { groupId: string })[]) {
  const groups = Object.values(groupBy(students, ({ groupId }) => groupId));
  return new Map(groups.flatMap((members) => [...rankStudents(members)]));
}

/** Positive when the student has moved up. */
export function getRankChange({ rank, previousRank }: Standing): number {
  return previousRank === null ? 0 : previousRank - rank;
}

export type TakenTest = TestResult & Standing & { score: number; percent: number };

/** The tests that the student took, oldest first. `previousRank` is from the one before. */
export function listTakenTests(results: TestResult[]): TakenTest[] {
  const takenTests: TakenTest[] = [];
  for (const { score, rank, ...result } of results) {
    if (score === null || rank === null) continue;
    const previousRank = takenTests.at(-1)?.rank ?? null;
    const percent = toPercent(score, result.maxScore);
    takenTests.push({ ...result, score, rank, previousRank, percent });
  }
  return takenTests;
}

export function countWrongAnswers(results: TestResult[]): number {
  return sumBy(results, ({ wrongCount }) => wrongCount);
}

interface ScoreTrend {
  direction: "rising" | "falling" | "steady";
  /** How many of the latest tests each moved in `direction`. */
  streakLength: number;
}

const MIN_STREAK_LENGTH = 2;

/** `percents` is oldest first. A trend takes at least two moves in the same direction. */
export function getScoreTrend(percents: number[]): ScoreTrend {
  const moves = percents
    .slice(1)
    .map((percent, index) => Math.sign(percent - (percents[index] ?? 0)));
  const lastMove = moves.at(-1) ?? 0;
  const streakLength = moves.length - 1 - moves.findLastIndex((move) => move !== lastMove);
  if (lastMove === 0 || streakLength < MIN_STREAK_LENGTH) {
    return { direction: "steady", streakLength: 0 };
  }
  return { direction: lastMove > 0 ? "rising" : "falling", streakLength };
}
