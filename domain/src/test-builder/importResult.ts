import {
  createQuestion,
  MIN_OPTION_COUNT,
  questionFieldsSchema,
  type Question,
} from "../online-tests";
import { applyKeyText } from "./answerKey";

export type ImportErrorCode =
  | "missingAnswer"
  | "unreadableAnswer"
  | "tooFewOptions"
  | "optionsOutOfOrder"
  | "optionWithoutQuestion"
  | "answerWithoutQuestion"
  | "strayText"
  | "overLimit"
  | "missingHeader"
  | "unusedColumn"
  | "repeatedColumn"
  | "extraCells"
  | "unclosedQuote"
  | "unreadableNumber"
  | "figureNotImported"
  | "unreadSheet";

export interface ImportError {
  /** Counts from 1. For a table it is the row, as a spreadsheet numbers it. */
  line: number;
  code: ImportErrorCode;
  /** The start of the text in question. */
  excerpt: string;
  /** Set if the question was read in spite of the error. */
  questionId: string | null;
}

export interface ImportResult {
  /** The text above the first question or the header row. */
  heading: string;
  /** A question whose key is missing or unreadable has an empty `answer`, and an error. */
  questions: Question[];
  errors: ImportError[];
  /** Whether the file states marks, which a marking preset then leaves alone. */
  hasOwnMarks: boolean;
}

/** One question as a file states it. */
export interface QuestionSource {
  line: number;
  fields: Pick<Question, "text"> & Partial<Question>;
  /** Empty for a numeric question. */
  options: string[];
  areDigitsOptions: boolean;
  answerText: string;
  /** Where the key is, or where it was found to be missing. */
  answerLine: number;
}

const MAX_EXCERPT_LENGTH = 60;

/** The wording by which a paper marks a multiple-correct question, whatever the length of its key. */
const MULTIPLE_CORRECT_PATTERN = /\bis ?[(/]are\b|(?:statement|option)\s?\(s\)|one or more/i;

export function addError(
  result: ImportResult,
  code: ImportErrorCode,
  line: number,
  text: string,
  questionId: string | null = null,
): void {
  const excerpt = text.trim().slice(0, MAX_EXCERPT_LENGTH).replace(/\s+/g, " ");
  result.errors.push({ line, code, excerpt, questionId });
}

/** Adds the question of `source` to `result` and returns its id, or adds why it cannot be read. */
export function addQuestion(result: ImportResult, source: QuestionSource): string | null {
  const { fields, options, answerText, answerLine } = source;
  const isNumeric = options.length === 0;
  const question = createQuestion({
    id: `q${result.questions.length + 1}`,
    type: isNumeric ? "numeric" : "mcq",
    options: isNumeric ? null : options,
    ...fields,
    isMultipleCorrect:
      !isNumeric && (fields.isMultipleCorrect ?? MULTIPLE_CORRECT_PATTERN.test(fields.text)),
  });
  const lacksOptions = isNumeric
    ? /^\(?[a-j]\)?$/i.test(answerText)
    : options.length < MIN_OPTION_COUNT;
  if (lacksOptions) {
    addError(result, "tooFewOptions", answerLine, fields.text);
    return null;
  }
  if (!questionFieldsSchema.safeParse(question).success) {
    addError(result, "overLimit", source.line, fields.text);
    return null;
  }
  const keyed = applyKeyText(question, answerText, source.areDigitsOptions);
  result.questions.push(keyed ?? question);
  if (answerText === "") addError(result, "missingAnswer", answerLine, fields.text, question.id);
  else if (!keyed) addError(result, "unreadableAnswer", answerLine, answerText, question.id);
  return question.id;
}

/**
 * Removes what saving and pasting add: other line ends, no-break spaces, invisible marks and code
 * fences. The zero-width joiners stay, as they shape Devanagari.
 */
export function normalizeText(text: string): string {
  return text
    .replace(/[\uFEFF\u200B\u200E\u200F\u00AD]/g, "")
    .replace(/\r\n|[\r\v\f\u2028\u2029]/g, "\n")
    .replace(/[\u00A0\u202F]/g, " ")
    .replace(/^```\w*$/gm, "");
}
