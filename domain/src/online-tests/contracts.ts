import { z } from "zod";
import { defineContract, idSchema } from "../common";
import { sheetEntriesSchema, type SheetEntry } from "./answerSheet";
import type { Attempt } from "./attempt";
import { testContentSchema } from "./onlineTest";
import { answerKeySchema, type Question, type QuestionPrompt } from "./question";

const testInput = z.object({ testId: idSchema });

export interface AttemptState {
  attempt: Attempt;
  serverNow: Date;
}

export interface StartedAttempt extends AttemptState {
  questions: QuestionPrompt[];
  negativeMark: number;
  entries: SheetEntry[];
}

/** Starts the caller's one attempt, or returns it as it stands. */
export const startAttemptContract = defineContract({
  name: "startAttempt",
  access: ["student"],
  input: testInput,
  output: z.custom<StartedAttempt>(),
  errors: ["notEnrolled", "testNotOpen", "testClosed", "testCancelled"],
});

/**
 * Merges `entries` with the stored sheet and scores it. `isTimeUp` marks a submission by the
 * phone's timer: if the server's clock disagrees, the attempt is returned still in progress.
 */
export const submitAttemptContract = defineContract({
  name: "submitAttempt",
  access: ["student"],
  input: testInput.extend({ entries: sheetEntriesSchema, isTimeUp: z.boolean() }),
  output: z.custom<AttemptState>(),
  errors: ["testCancelled"],
});

export interface Solutions {
  questions: Question[];
  paperVersion: number;
}

/** The questions with keys and solutions: for a released result, or for the batch once it is ranked. */
export const getSolutionsContract = defineContract({
  name: "getSolutions",
  access: ["student"],
  input: testInput,
  output: z.custom<Solutions>(),
  errors: ["notEnrolled", "keysNotReleased"],
});

/** Replaces a published test's content. Once an attempt exists, `isCorrectionOnly` must hold. */
export const updateTestContract = defineContract({
  name: "updateTest",
  access: ["teacher"],
  input: testInput.extend({ content: testContentSchema }),
  output: z.void(),
  errors: ["testHasAttempts", "testCancelled", "testClosed", "closingTimePassed", "paperTooLarge"],
  maxCallsPerHour: 60,
});

/** Changes one question's key. The scoring job then rescores, reranks and tells those affected. */
export const correctKeyContract = defineContract({
  name: "correctKey",
  access: ["teacher"],
  input: testInput.extend({ questionId: idSchema, key: answerKeySchema }),
  output: z.void(),
  errors: ["answerKeyInvalid", "testCancelled", "paperTooLarge"],
  // Above the length of a paper, all of whose keys can be wrong.
  maxCallsPerHour: 600,
});

/** Moves the close later, before it has passed. Running deadlines follow. */
export const extendTestContract = defineContract({
  name: "extendTest",
  access: ["teacher"],
  input: testInput.extend({ closesAt: z.date() }),
  output: z.void(),
  errors: ["closingTimeNotLater", "testClosed", "testCancelled"],
  maxCallsPerHour: 60,
});

/** Cancels a test before it closes, and discards its attempts. */
export const cancelTestContract = defineContract({
  name: "cancelTest",
  access: ["teacher"],
  input: testInput,
  output: z.void(),
  errors: ["testClosed"],
});
