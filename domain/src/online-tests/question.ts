import { Decimal } from "decimal.js";
import { uniqBy } from "es-toolkit/array/uniqBy";
import { pick } from "es-toolkit/object/pick";
import { z } from "zod";
import { chapterSchema, idSchema } from "../common";
import { parseNumericAnswer } from "./numericAnswer";

export const MAX_QUESTION_COUNT = 200;
export const MAX_QUESTION_LENGTH = 5000;
export const MAX_OPTION_LENGTH = 1000;
export const MAX_SOLUTION_LENGTH = 5000;
export const MAX_ALTERNATIVE_COUNT = 5;
export const MAX_QUESTION_MARKS = 100;
export const MIN_OPTION_COUNT = 2;
export const OPTION_LETTERS = ["A", "B", "C", "D", "E", "F", "G", "H", "I", "J"] as const;

/** A paper is one Firestore document, which holds 1 MiB. This leaves 4.5 KB to each of 200 questions. */
const MAX_PAPER_BYTES = 900_000;
const MAX_KEY_LENGTH = 200;

const marksSchema = z.number().min(0).max(MAX_QUESTION_MARKS);
const keySchema = z.string().max(MAX_KEY_LENGTH);

/** The fields that decide which answers are correct. */
export const answerKeySchema = z.object({
  /** Option letters in alphabetical order (`B`, `ACD`), or a decimal string. */
  answer: keySchema,
  /** Further accepted keys, in the format of `answer`. */
  alternativeAnswers: z.array(keySchema).max(MAX_ALTERNATIVE_COUNT),
  /** Numeric only: a value is correct when |value − key| ≤ tolerance. */
  tolerance: z.number().min(0).nullable(),
  /** Numeric only: every value from `answer` to this decimal string, inclusive, is correct. */
  rangeEnd: keySchema.nullable(),
  /** A dropped question gives full marks to everyone. */
  isDropped: z.boolean(),
});
export type AnswerKey = z.infer<typeof answerKeySchema>;

/** The types and sizes of a question, which an unfinished draft also satisfies. */
export const questionFieldsSchema = answerKeySchema.extend({
  id: idSchema.max(40),
  type: z.enum(["mcq", "numeric"]),
  isMultipleCorrect: z.boolean(),
  text: z.string().max(MAX_QUESTION_LENGTH),
  imageKey: idSchema.nullable(),
  /** Null for a numeric question. An option is empty when the figure shows it. */
  options: z.array(z.string().max(MAX_OPTION_LENGTH)).max(OPTION_LETTERS.length).nullable(),
  chapter: chapterSchema.nullable(),
  solution: z.string().max(MAX_SOLUTION_LENGTH),
  marks: marksSchema.positive(),
  /** The marks deducted for a wrong answer. Null deducts the test's `negativeMark` × `marks`. */
  penaltyMarks: marksSchema.nullable(),
  /** Multiple-correct only: the marks per option of a correct subset. Null counts a subset as wrong. */
  partialMarks: marksSchema.nullable(),
});
export type Question = z.infer<typeof questionFieldsSchema>;

const PROMPT_FIELDS = [
  "id",
  "type",
  "isMultipleCorrect",
  "text",
  "imageKey",
  "options",
  "marks",
  "penaltyMarks",
  "partialMarks",
] as const;

/** What a student sees of a question before its key is released. */
export type QuestionPrompt = Pick<Question, (typeof PROMPT_FIELDS)[number]>;

export function toQuestionPrompt(question: Question): QuestionPrompt {
  return pick(question, PROMPT_FIELDS);
}

export const QUESTION_KINDS = ["singleCorrect", "multipleCorrect", "numeric"] as const;
export type QuestionKind = (typeof QUESTION_KINDS)[number];

export function getQuestionKind(
  question: Pick<Question, "type" | "isMultipleCorrect">,
): QuestionKind {
  if (question.type === "numeric") return "numeric";
  return question.isMultipleCorrect ? "multipleCorrect" : "singleCorrect";
}

/** Fills the absent fields with those of a blank single-correct question of 4 marks. */
export function createQuestion(fields: Pick<Question, "id"> & Partial<Question>): Question {
  return {
    type: "mcq",
    isMultipleCorrect: false,
    text: "",
    imageKey: null,
    options: fields.type === "numeric" ? null : ["", "", "", ""],
    answer: "",
    alternativeAnswers: [],
    tolerance: null,
    rangeEnd: null,
    isDropped: false,
    chapter: null,
    solution: "",
    marks: 4,
    penaltyMarks: null,
    partialMarks: null,
    ...fields,
  };
}

/**
 * Returns `text` in the format of a key: sorted option letters or a decimal string. Returns null
 * if it is blank or is no possible answer to `question`.
 */
export function normalizeAnswer(
  question: Pick<Question, "type" | "isMultipleCorrect" | "options">,
  text: string,
): string | null {
  if (question.type === "numeric") return parseNumericAnswer(text);
  const letters = OPTION_LETTERS.slice(0, question.options?.length ?? 0).filter((letter) =>
    text.includes(letter),
  );
  const isCountValid = question.isMultipleCorrect ? letters.length > 0 : letters.length === 1;
  return isCountValid && letters.length === text.length ? letters.join("") : null;
}

/** Selects or deselects `letter` in the answer `value`. */
export function toggleOption(value: string, letter: string, isMultipleCorrect: boolean): string {
  if (value.includes(letter)) return value.replace(letter, "");
  return isMultipleCorrect ? [...value, letter].sort().join("") : letter;
}

function hasValidOptions({ type, options }: Question): boolean {
  return type === "numeric" ? options === null : (options?.length ?? 0) >= MIN_OPTION_COUNT;
}

function hasValidRange({ type, answer, rangeEnd }: Question): boolean {
  if (rangeEnd === null) return true;
  const [start, end] = [parseNumericAnswer(answer), parseNumericAnswer(rangeEnd)];
  return type === "numeric" && end !== null && (start === null || new Decimal(start).lte(end));
}

/** A question that is ready to publish. Each issue's message is an error code. */
export const questionSchema = questionFieldsSchema
  .refine(({ text, imageKey }) => text.trim() !== "" || imageKey !== null, {
    error: "questionEmpty",
    path: ["text"],
  })
  .refine(hasValidOptions, { error: "optionsInvalid", path: ["options"] })
  .refine((question) => normalizeAnswer(question, question.answer) !== null, {
    error: "answerKeyInvalid",
    path: ["answer"],
  })
  .refine(
    (question) =>
      question.alternativeAnswers.every((key) => normalizeAnswer(question, key) !== null),
    { error: "answerKeyInvalid", path: ["alternativeAnswers"] },
  )
  .refine(hasValidRange, { error: "answerRangeInvalid", path: ["rangeEnd"] });

export const questionListSchema = z
  .array(questionSchema)
  .min(1)
  .max(MAX_QUESTION_COUNT)
  .refine((questions) => uniqBy(questions, ({ id }) => id).length === questions.length);

/** Whether `questions` fit in one Firestore document. */
export function isWithinPaperSize(questions: Question[]): boolean {
  return new TextEncoder().encode(JSON.stringify(questions)).length <= MAX_PAPER_BYTES;
}

export function listImageKeys(questions: Pick<Question, "imageKey">[]): string[] {
  return [...new Set(questions.flatMap(({ imageKey }) => imageKey ?? []))];
}
