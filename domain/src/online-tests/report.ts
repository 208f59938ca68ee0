import { Decimal } from "decimal.js";
import { clamp } from "es-toolkit/math/clamp";
import { range } from "es-toolkit/math/range";
import { defineCollection } from "../common";
import type { TestSummary } from "./onlineTest";
import { sumMarks } from "./marking";
import { normalizeAnswer, OPTION_LETTERS, type Question } from "./question";
import { createOutcomeCounts, type Answer, type Grade, type OutcomeCounts } from "./scoring";

const HISTOGRAM_BIN_COUNT = 10;

/** Holds `fromScore` ≤ score < `toScore`. The first bin also holds negative scores, and the last full marks. */
export interface HistogramBin {
  fromScore: number;
  toScore: number;
  count: number;
}

export interface QuestionStatistics {
  questionId: string;
  counts: OutcomeCounts;
  /** How many attempts chose each option. Empty for a numeric question. */
  optionCounts: number[];
}

/** Written by each ranking, with the test's id. Only the owning teacher reads it. */
export interface TestReport extends TestSummary {
  id: string;
  batchId: string;
  teacherId: string;
  histogram: HistogramBin[];
  /** In the order of the paper. */
  questions: QuestionStatistics[];
  rankedAt: Date;
}

export const testReports = defineCollection<TestReport>("testReports");

export function summarizeScores(scores: number[]): TestSummary {
  if (scores.length === 0) return { attemptCount: 0, averageScore: 0, topScore: 0 };
  return {
    attemptCount: scores.length,
    averageScore: Decimal.div(sumMarks(scores), scores.length).toDecimalPlaces(2).toNumber(),
    topScore: scores.reduce((top, score) => Math.max(top, score)),
  };
}

export function buildHistogram(scores: number[], maxScore: number): HistogramBin[] {
  const binWidth = Decimal.div(maxScore, HISTOGRAM_BIN_COUNT);
  const binIndexes = scores.map((score) =>
    clamp(Decimal.div(score, binWidth).floor().toNumber(), 0, HISTOGRAM_BIN_COUNT - 1),
  );
  return range(HISTOGRAM_BIN_COUNT).map((index) => ({
    fromScore: binWidth.times(index).toNumber(),
    toScore: binWidth.times(index + 1).toNumber(),
    count: binIndexes.filter((binIndex) => binIndex === index).length,
  }));
}

/** Accumulates per-question statistics one attempt at a time, so that memory stays bounded. */
export class QuestionTally {
  readonly statistics: QuestionStatistics[];

  constructor(private readonly questions: Question[]) {
    this.statistics = questions.map(({ id, options }) => ({
      questionId: id,
      counts: createOutcomeCounts(),
      optionCounts: (options ?? []).map(() => 0),
    }));
  }

  addAttempt(answers: Answer[], { results }: Grade): void {
    const values = new Map(answers.map(({ questionId, value }) => [questionId, value]));
    this.questions.forEach((question, index) => {
      const [statistics, result] = [this.statistics[index], results[index]];
      if (!statistics || !result) return;
      statistics.counts[result.outcome] += 1;
      if (question.type === "numeric") return;
      const chosen = normalizeAnswer(question, values.get(question.id) ?? "") ?? "";
      statistics.optionCounts = statistics.optionCounts.map(
        (count, optionIndex) => count + Number(chosen.includes(OPTION_LETTERS[optionIndex] ?? "?")),
      );
    });
  }
}
