import { Decimal } from "decimal.js";
import { getPenalty, sumMarks } from "./marking";
import { parseNumericAnswer } from "./numericAnswer";
import { normalizeAnswer, type Question } from "./question";

/** `value` is as the student gave it: option letters, or the typed number. */
export interface Answer {
  questionId: string;
  value: string;
}

export type Outcome = "correct" | "partial" | "wrong" | "skipped" | "dropped";

export interface QuestionResult {
  questionId: string;
  outcome: Outcome;
  marks: number;
}

export type OutcomeCounts = Record<Outcome, number>;

export interface ChapterScore {
  chapter: string;
  score: number;
  maxScore: number;
  questionCount: number;
  correctCount: number;
}

export interface Grade {
  score: number;
  counts: OutcomeCounts;
  /** In the order of the paper. */
  results: QuestionResult[];
  /** Leaves out dropped questions and those without a chapter. */
  chapterScores: ChapterScore[];
}

export function createOutcomeCounts(): OutcomeCounts {
  return { correct: 0, partial: 0, wrong: 0, skipped: 0, dropped: 0 };
}

function listKeys(question: Question): string[] {
  return [question.answer, ...question.alternativeAnswers].flatMap(
    (key) => normalizeAnswer(question, key) ?? [],
  );
}

function isNumericCorrect(question: Question, keys: string[], value: Decimal): boolean {
  const rangeEnd = question.rangeEnd === null ? null : parseNumericAnswer(question.rangeEnd);
  const [rangeStart] = keys;
  if (rangeStart && rangeEnd && value.gte(rangeStart) && value.lte(rangeEnd)) return true;
  const tolerance = question.tolerance ?? 0;
  return keys.some((key) => value.minus(key).abs().lte(tolerance));
}

function getOutcome(question: Question, answer: string | null): Outcome {
  if (question.isDropped) return "dropped";
  if (answer === null) return "skipped";
  const keys = listKeys(question);
  if (question.type === "numeric") {
    return isNumericCorrect(question, keys, new Decimal(answer)) ? "correct" : "wrong";
  }
  if (keys.includes(answer)) return "correct";
  const isSubset = keys.some((key) => [...answer].every((letter) => key.includes(letter)));
  return isSubset && question.partialMarks !== null ? "partial" : "wrong";
}

/** Scores one answer. A blank or unreadable `value` is skipped. */
export function scoreAnswer(question: Question, value: string, negativeMark: number) {
  const outcome = getOutcome(question, normalizeAnswer(question, value));
  const getMarks: Record<Outcome, () => number> = {
    correct: () => question.marks,
    dropped: () => question.marks,
    partial: () =>
      Math.min(question.marks, Decimal.mul(question.partialMarks ?? 0, value.length).toNumber()),
    // Subtracting from 0 avoids the −0 that negating a zero penalty gives.
    wrong: () => 0 - getPenalty(question, negativeMark),
    skipped: () => 0,
  };
  return { questionId: question.id, outcome, marks: getMarks[outcome]() } satisfies QuestionResult;
}

function scoreChapters(questions: Question[], results: QuestionResult[]): ChapterScore[] {
  const totals = new Map<string, ChapterScore>();
  questions.forEach(({ chapter, marks }, index) => {
    const result = results[index];
    if (chapter === null || !result || result.outcome === "dropped") return;
    const total = totals.get(chapter);
    totals.set(chapter, {
      chapter,
      score: sumMarks([total?.score ?? 0, result.marks]),
      maxScore: sumMarks([total?.maxScore ?? 0, marks]),
      questionCount: (total?.questionCount ?? 0) + 1,
      correctCount: (total?.correctCount ?? 0) + Number(result.outcome === "correct"),
    });
  });
  return [...totals.values()];
}

export function gradeAnswers(
  questions: Question[],
  answers: Answer[],
  negativeMark: number,
): Grade {
  const values = new Map(answers.map(({ questionId, value }) => [questionId, value]));
  const results = questions.map((question) =>
    scoreAnswer(question, values.get(question.id) ?? "", negativeMark),
  );
  const counts = createOutcomeCounts();
  for (const { outcome } of results) counts[outcome] += 1;
  return {
    score: sumMarks(results.map(({ marks }) => marks)),
    counts,
    results,
    chapterScores: scoreChapters(questions, results),
  };
}

/** Whether a result belongs in mistake practice. */
export function isMistake({ outcome }: Pick<QuestionResult, "outcome">): boolean {
  return outcome === "wrong" || outcome === "partial" || outcome === "skipped";
}
