import { attempt as tryCatch } from "es-toolkit/util/attempt";
import { z } from "zod";
import { defineCollection, idSchema } from "../common";
import type { Attempt } from "./attempt";
import { MAX_QUESTION_COUNT, normalizeAnswer, type QuestionPrompt } from "./question";
import type { Answer } from "./scoring";

export const MAX_ANSWER_LENGTH = 24;

const sheetEntrySchema = z.object({
  questionId: idSchema.max(40),
  /** Empty for a question that was visited but not answered. */
  value: z.string().max(MAX_ANSWER_LENGTH),
  isFlagged: z.boolean(),
  /** The server's time of the change in milliseconds, or 0 for a mere visit. The later one wins. */
  revision: z.int().min(0),
});
export type SheetEntry = z.infer<typeof sheetEntrySchema>;

export const sheetEntriesSchema = z.array(sheetEntrySchema).max(MAX_QUESTION_COUNT);

/** The server creates it with the attempt's id. The student updates it until the deadline. */
export interface AnswerSheet {
  id: string;
  testId: string;
  studentId: string;
  deadline: Date;
  isSubmitted: boolean;
  /** A `SheetEntry[]` as JSON, because rules can bound a string but not the items of a list. */
  entriesJson: string;
  /** Each save raises it by exactly 1, so a delayed save, or one from a second phone, is refused. */
  version: number;
  updatedAt: Date;
}

export const answerSheets = defineCollection<AnswerSheet>("answerSheets");

export function createAnswerSheet({
  id,
  testId,
  studentId,
  deadline,
  startedAt,
}: Attempt): AnswerSheet {
  return {
    id,
    testId,
    studentId,
    deadline,
    isSubmitted: false,
    entriesJson: "[]",
    version: 0,
    updatedAt: startedAt,
  };
}

/** A sheet that is not valid JSON of entries counts as blank, so that it cannot block a ranking. */
export function parseSheetEntries({ entriesJson }: Pick<AnswerSheet, "entriesJson">): SheetEntry[] {
  const [, json] = tryCatch((): unknown => JSON.parse(entriesJson));
  return sheetEntriesSchema.safeParse(json).data ?? [];
}

/** Keeps the later revision of each question. On a tie, `stored` wins. */
export function mergeEntries(stored: SheetEntry[], incoming: SheetEntry[]): SheetEntry[] {
  const merged = new Map<string, SheetEntry>();
  for (const entry of [...stored, ...incoming]) {
    const current = merged.get(entry.questionId);
    if (!current || entry.revision > current.revision) merged.set(entry.questionId, entry);
  }
  return [...merged.values()];
}

/** Counts the answers that merging `incoming` would change in `stored`. */
export function countChangedAnswers(stored: SheetEntry[], incoming: SheetEntry[]): number {
  const storedValues = new Map(stored.map(({ questionId, value }) => [questionId, value]));
  return mergeEntries(stored, incoming).filter(
    ({ questionId, value }) => value !== (storedValues.get(questionId) ?? ""),
  ).length;
}

/** The non-blank answers to `questions`, in their order. */
export function listAnswers(questions: QuestionPrompt[], entries: SheetEntry[]): Answer[] {
  const values = new Map(entries.map(({ questionId, value }) => [questionId, value]));
  return questions
    .map(({ id }) => ({ questionId: id, value: values.get(id) ?? "" }))
    .filter(({ value }) => value !== "");
}

/** The five states of the exam's question palette. */
export const PALETTE_STATES = [
  "answered",
  "notAnswered",
  "flagged",
  "answeredAndFlagged",
  "notVisited",
] as const;
export type PaletteState = (typeof PALETTE_STATES)[number];

export function getPaletteState(question: QuestionPrompt, entry?: SheetEntry): PaletteState {
  if (!entry) return "notVisited";
  const isAnswered = normalizeAnswer(question, entry.value) !== null;
  if (entry.isFlagged) return isAnswered ? "answeredAndFlagged" : "flagged";
  return isAnswered ? "answered" : "notAnswered";
}
