import { Decimal } from "decimal.js";
import { groupBy } from "es-toolkit/array/groupBy";
import { sortBy } from "es-toolkit/array/sortBy";
import {
  getQuestionKind,
  QUESTION_KINDS,
  type Question,
  type QuestionKind,
  type QuestionPrompt,
} from "./question";

export type Marking = Pick<Question, "marks" | "penaltyMarks" | "partialMarks">;

export const MARKING_PRESET_NAMES = ["jeeMain", "neet", "jeeAdvanced"] as const;
export type MarkingPresetName = (typeof MARKING_PRESET_NAMES)[number];

const PLUS_FOUR_MINUS_ONE: Marking = { marks: 4, penaltyMarks: 1, partialMarks: null };
const UNIFORM_PRESET = {
  singleCorrect: PLUS_FOUR_MINUS_ONE,
  multipleCorrect: PLUS_FOUR_MINUS_ONE,
  numeric: PLUS_FOUR_MINUS_ONE,
};

export const MARKING_PRESETS: Record<MarkingPresetName, Record<QuestionKind, Marking>> = {
  jeeMain: UNIFORM_PRESET,
  neet: UNIFORM_PRESET,
  jeeAdvanced: {
    singleCorrect: { marks: 3, penaltyMarks: 1, partialMarks: null },
    multipleCorrect: { marks: 4, penaltyMarks: 2, partialMarks: 1 },
    numeric: { marks: 4, penaltyMarks: 0, partialMarks: null },
  },
};

export function applyMarkingPreset(question: Question, preset: MarkingPresetName): Question {
  return { ...question, ...MARKING_PRESETS[preset][getQuestionKind(question)] };
}

/** Rounds so that a `negativeMark` of 1/3 deducts exactly 1 of 3 marks. */
const PENALTY_DECIMAL_PLACES = 4;

/** The marks deducted for a wrong answer, as a positive number. */
export function getPenalty({ marks, penaltyMarks }: Marking, negativeMark: number): number {
  return (
    penaltyMarks ??
    new Decimal(marks).times(negativeMark).toDecimalPlaces(PENALTY_DECIMAL_PLACES).toNumber()
  );
}

export function sumMarks(marks: number[]): number {
  return marks.reduce((total, value) => total.plus(value), new Decimal(0)).toNumber();
}

/** The questions of one kind that share a marking. */
export interface MarkingGroup {
  kind: QuestionKind;
  questionCount: number;
  marks: number;
  penaltyMarks: number;
  partialMarks: number | null;
}

export function summarizeMarking(questions: QuestionPrompt[], negativeMark: number) {
  const sorted = sortBy(questions, [
    (question) => QUESTION_KINDS.indexOf(getQuestionKind(question)),
  ]);
  const markings = sorted.map((question) => ({
    kind: getQuestionKind(question),
    marks: question.marks,
    penaltyMarks: getPenalty(question, negativeMark),
    partialMarks: question.isMultipleCorrect ? question.partialMarks : null,
  }));
  return Object.values(groupBy(markings, (marking) => JSON.stringify(marking))).flatMap(
    (group): MarkingGroup[] => (group[0] ? [{ ...group[0], questionCount: group.length }] : []),
  );
}

/** `81`, `2.5` or `−1`, with at most two decimal places. */
export function formatMarks(marks: number): string {
  return new Decimal(marks).toDecimalPlaces(2).toFixed().replace("-", "−");
}
