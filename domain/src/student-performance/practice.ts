import { z } from "zod";
import { chapterSchema, defineContract, idSchema } from "../common";
import { MAX_ANSWER_LENGTH, type Question } from "../online-tests";

export const PRACTICE_SET_SIZE = 25;

export interface MistakeCounts {
  /** Includes the questions without a chapter. */
  totalCount: number;
  /** Most mistakes first. */
  chapters: { chapter: string; count: number }[];
}

export interface PracticeItem {
  testId: string;
  testTitle: string;
  question: Question;
}

export interface PracticeSet {
  /** At most `PRACTICE_SET_SIZE`, from the latest test first. */
  items: PracticeItem[];
  totalCount: number;
}

export const getMistakeCountsContract = defineContract({
  name: "getMistakeCounts",
  access: ["student"],
  input: z.object({}),
  output: z.custom<MistakeCounts>(),
  errors: [],
});

/** The caller's open mistakes. For a test that they missed, every question counts as one. */
export const getPracticeSetContract = defineContract({
  name: "getPracticeSet",
  access: ["student"],
  input: z.object({ testId: idSchema.nullable(), chapter: chapterSchema.nullable() }),
  output: z.custom<PracticeSet>(),
  errors: ["notEnrolled", "keysNotReleased"],
});

/** A correct `value` takes the question off the caller's list. No score or rank changes. */
export const recordPracticeAnswerContract = defineContract({
  name: "recordPracticeAnswer",
  access: ["student"],
  input: z.object({
    testId: idSchema,
    questionId: idSchema,
    value: z.string().max(MAX_ANSWER_LENGTH),
  }),
  output: z.void(),
  errors: ["notEnrolled", "keysNotReleased"],
});
