import { AppError } from "@tarang/domain/common";
import {
  answerSheets,
  attempts,
  createAnswerSheet,
  createAttempt,
  getAttemptId,
  getTestPhase,
  parseSheetEntries,
  toQuestionPrompt,
  type OnlineTest,
  type StartedAttempt,
} from "@tarang/domain/online-tests";
import type { Transaction } from "firebase-admin/firestore";
import { getCollection, runTransaction, type CallerContext } from "../core";
import { requireActiveEnrollment } from "../courses";
import { readTestWithPaper } from "./testStore";

async function readOrCreateAttempt(
  context: CallerContext,
  transaction: Transaction,
  test: OnlineTest,
) {
  const attemptId = getAttemptId(test.id, context.caller.id);
  const attemptReference = getCollection(context, attempts).doc(attemptId);
  const sheetReference = getCollection(context, answerSheets).doc(attemptId);
  const [attemptSnapshot, sheetSnapshot] = await Promise.all([
    transaction.get(attemptReference),
    transaction.get(sheetReference),
  ]);
  const [storedAttempt, storedSheet] = [attemptSnapshot.data(), sheetSnapshot.data()];
  if (storedAttempt && storedSheet) return { attempt: storedAttempt, sheet: storedSheet };

  const now = context.getNow();
  const phase = getTestPhase(test, now);
  if (phase !== "open") throw new AppError(phase === "upcoming" ? "testNotOpen" : "testClosed");
  const attempt = createAttempt(test, context.caller, now);
  const sheet = createAnswerSheet(attempt);
  transaction.create(attemptReference, attempt);
  transaction.create(sheetReference, sheet);
  return { attempt, sheet };
}

/** The test is read in the transaction, so that a concurrent edit either sees the attempt or precedes it. */
export function startAttempt(
  context: CallerContext,
  { testId }: { testId: string },
): Promise<StartedAttempt> {
  return runTransaction(context, async (transaction) => {
    const { test, paper } = await readTestWithPaper(context, transaction, testId);
    await requireActiveEnrollment(context, test.batchId);
    if (test.status === "cancelled") throw new AppError("testCancelled");
    const { attempt, sheet } = await readOrCreateAttempt(context, transaction, test);
    return {
      attempt,
      questions: paper.questions.map(toQuestionPrompt),
      negativeMark: test.negativeMark,
      entries: parseSheetEntries(sheet),
      serverNow: context.getNow(),
    };
  });
}
