import { AppError } from "@tarang/domain/common";
import {
  addGracePeriod,
  answerSheets,
  attempts,
  countChangedAnswers,
  getAttemptId,
  getDeadline,
  getSubmittedAttempt,
  mergeEntries,
  parseSheetEntries,
  subtractGracePeriod,
  type AnswerSheet,
  type Attempt,
  type AttemptState,
  type SheetEntry,
} from "@tarang/domain/online-tests";
import { isEqual, memoize } from "es-toolkit";
import type { Query } from "firebase-admin/firestore";
import {
  getCollection,
  processConcurrently,
  requireInTransaction,
  runTransaction,
  type CallerContext,
  type Context,
} from "../core";
import { loadTestWithPaper, type TestWithPaper } from "./testStore";

interface Submission {
  entries: SheetEntry[];
  /** The student asked to submit. Otherwise the attempt ends only if its time is up. */
  isRequested: boolean;
  /** The entries come from the student's phone, which sends no more after them. */
  isFromPhone: boolean;
  /** Taken on arrival, so that waiting for Firestore does not make a submission late. */
  receivedAt: Date;
}

interface AttemptDocuments {
  attempt: Attempt;
  sheet: AnswerSheet;
}

/** The attempt and its sheet as they should be stored after `submission`. */
function applySubmission(
  { attempt, sheet }: AttemptDocuments,
  { test, paper }: TestWithPaper,
  { entries, isRequested, isFromPhone, receivedAt }: Submission,
): AttemptDocuments {
  const storedEntries = parseSheetEntries(sheet);
  const changedCount = countChangedAnswers(storedEntries, entries);
  if (attempt.status === "submitted") {
    const lateAnswerCount = Math.max(attempt.lateAnswerCount, changedCount);
    return { attempt: { ...attempt, lateAnswerCount }, sheet };
  }

  // An extension may be newer than either the stored deadline or `test`.
  const testDeadline = getDeadline(test, attempt.startedAt);
  const deadline = testDeadline > attempt.deadline ? testDeadline : attempt.deadline;
  const isLate = receivedAt > addGracePeriod(deadline);
  const isEnding = isRequested || isLate || (isFromPhone && receivedAt >= deadline);
  if (!isEnding) return { attempt: { ...attempt, deadline }, sheet: { ...sheet, deadline } };

  const countedEntries = isLate ? storedEntries : mergeEntries(storedEntries, entries);
  const running = { ...attempt, deadline, lateAnswerCount: isLate ? changedCount : 0 };
  return {
    attempt: getSubmittedAttempt(running, { test, paper }, countedEntries, receivedAt),
    sheet: { ...sheet, isSubmitted: true, entriesJson: JSON.stringify(countedEntries) },
  };
}

function settleAttempt(
  context: Context,
  attemptId: string,
  testWithPaper: TestWithPaper,
  submission: Submission,
): Promise<Attempt> {
  return runTransaction(context, async (transaction) => {
    const [attempt, sheet] = await Promise.all([
      requireInTransaction(context, transaction, attempts, attemptId),
      requireInTransaction(context, transaction, answerSheets, attemptId),
    ]);
    const next = applySubmission({ attempt, sheet }, testWithPaper, submission);
    if (!isEqual(next.attempt, attempt)) {
      transaction.set(getCollection(context, attempts).doc(attemptId), next.attempt);
    }
    if (!isEqual(next.sheet, sheet)) {
      transaction.set(getCollection(context, answerSheets).doc(attemptId), next.sheet);
    }
    return next.attempt;
  });
}

export async function submitAttempt(
  context: CallerContext,
  { testId, entries, isTimeUp }: { testId: string; entries: SheetEntry[]; isTimeUp: boolean },
): Promise<AttemptState> {
  const receivedAt = context.getNow();
  const testWithPaper = await loadTestWithPaper(context, testId);
  if (testWithPaper.test.status === "cancelled") throw new AppError("testCancelled");
  const attempt = await settleAttempt(
    context,
    getAttemptId(testId, context.caller.id),
    testWithPaper,
    { entries, isRequested: !isTimeUp, isFromPhone: true, receivedAt },
  );
  return { attempt, serverNow: context.getNow() };
}

/** Submits each attempt of `query` whose time is up, and moves the deadline of an extended one. */
export async function settleRunningAttempts(context: Context, query: Query<Attempt>) {
  const { docs } = await query.select("testId").get();
  const loadTest = memoize((testId: string) => loadTestWithPaper(context, testId));
  await processConcurrently(docs, async (document) =>
    settleAttempt(context, document.id, await loadTest(document.get("testId") as string), {
      entries: [],
      isRequested: false,
      isFromPhone: false,
      receivedAt: context.getNow(),
    }),
  );
}

export function submitOverdueAttempts(context: Context): Promise<void> {
  return settleRunningAttempts(
    context,
    getCollection(context, attempts)
      .where("status", "==", "in_progress")
      .where("deadline", "<", subtractGracePeriod(context.getNow())),
  );
}
