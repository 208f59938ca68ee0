import { AppError } from "@tarang/domain/common";
import {
  addGracePeriod,
  getNextReminderTime,
  getTestPhase,
  isCorrectionOnly,
  onlineTests,
  questionSchema,
  testPapers,
  testSettingsSchema,
  type AnswerKey,
  type OnlineTest,
  type TestContent,
} from "@tarang/domain/online-tests";
import { isEqual, pick } from "es-toolkit";
import type { Transaction } from "firebase-admin/firestore";
import { getCollection, runTransaction, type CallerContext, type Context } from "../core";
import { createPaper, getContentFields } from "./testDocuments";
import { settleRunningAttempts } from "./submission";
import { queryAttempts, readTestWithPaper, type TestWithPaper } from "./testStore";

type Window = Pick<OnlineTest, "opensAt" | "closesAt" | "durationMin">;

function editOwnedTest(
  context: CallerContext,
  testId: string,
  edit: (transaction: Transaction, current: TestWithPaper) => void | Promise<void>,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const current = await readTestWithPaper(context, transaction, testId);
    if (current.test.teacherId !== context.caller.id) throw new AppError("forbidden");
    await edit(transaction, current);
  });
}

function assertNotCancelled(test: OnlineTest): void {
  if (test.status === "cancelled") throw new AppError("testCancelled");
}

function assertNotClosed(test: OnlineTest, now: Date): void {
  if (["closing", "ranked"].includes(getTestPhase(test, now))) throw new AppError("testClosed");
}

function getContent({ test, paper }: TestWithPaper): TestContent {
  return { ...testSettingsSchema.parse(test), questions: paper.questions };
}

function getRescheduleFields(test: OnlineTest, window: Window, now: Date): Partial<OnlineTest> {
  const fields = ["opensAt", "closesAt", "durationMin"] as const;
  if (isEqual(pick(test, fields), pick(window, fields))) return {};
  return {
    scheduleVersion: test.scheduleVersion + 1,
    noticeDueAt: getNextReminderTime(window, now),
  };
}

/** Stores `content`, and has the scoring job bring the attempts up to date with it. */
function saveContent(
  context: Context,
  transaction: Transaction,
  test: OnlineTest,
  content: TestContent,
): void {
  const now = context.getNow();
  const paper = createPaper(test, content.questions);
  transaction.set(getCollection(context, testPapers).doc(test.id), paper);
  transaction.set(getCollection(context, onlineTests).doc(test.id), {
    ...test,
    ...getContentFields(content),
    ...getRescheduleFields(test, content, now),
    paperVersion: test.paperVersion + 1,
    scoringDueAt: now,
  });
}

export function updateTest(
  context: CallerContext,
  { testId, content }: { testId: string; content: TestContent },
): Promise<void> {
  return editOwnedTest(context, testId, async (transaction, current) => {
    assertNotCancelled(current.test);
    const published = getContent(current);
    if (isEqual(published, content)) return;
    if (!isCorrectionOnly(published, content)) {
      const firstAttempt = await transaction.get(queryAttempts(context, testId).limit(1));
      if (!firstAttempt.empty) throw new AppError("testHasAttempts");
      // Once it has closed, the batch can read the keys.
      assertNotClosed(current.test, context.getNow());
      if (content.closesAt <= context.getNow()) throw new AppError("closingTimePassed");
    }
    saveContent(context, transaction, current.test, content);
  });
}

export function correctKey(
  context: CallerContext,
  { testId, questionId, key }: { testId: string; questionId: string; key: AnswerKey },
): Promise<void> {
  return editOwnedTest(context, testId, (transaction, current) => {
    assertNotCancelled(current.test);
    const content = getContent(current);
    const question = content.questions.find(({ id }) => id === questionId);
    if (!question) throw new AppError("notFound", { questionId });
    const corrected = { ...question, ...key };
    if (!questionSchema.safeParse(corrected).success) throw new AppError("answerKeyInvalid");
    if (isEqual(question, corrected)) return;
    const questions = content.questions.map((other) => (other === question ? corrected : other));
    saveContent(context, transaction, current.test, { ...content, questions });
  });
}

export async function extendTest(
  context: CallerContext,
  { testId, closesAt }: { testId: string; closesAt: Date },
): Promise<void> {
  await editOwnedTest(context, testId, (transaction, { test }) => {
    const now = context.getNow();
    assertNotCancelled(test);
    assertNotClosed(test, now);
    if (closesAt < test.closesAt) throw new AppError("closingTimeNotLater");
    const isRescoringPending = test.scoredVersion < test.paperVersion;
    transaction.set(getCollection(context, onlineTests).doc(testId), {
      ...test,
      ...getRescheduleFields(test, { ...test, closesAt }, now),
      closesAt,
      scoringDueAt: isRescoringPending ? now : addGracePeriod(closesAt),
    });
  });
  // If this is interrupted, the auto-submit job moves each deadline when it reaches the old one.
  await settleRunningAttempts(context, queryAttempts(context, testId, "in_progress"));
}

export function cancelTest(context: CallerContext, { testId }: { testId: string }): Promise<void> {
  return editOwnedTest(context, testId, (transaction, { test }) => {
    if (test.status === "cancelled") return;
    assertNotClosed(test, context.getNow());
    transaction.update(getCollection(context, onlineTests).doc(testId), {
      status: "cancelled",
      noticeDueAt: null,
      // The scoring job discards the attempts.
      scoringDueAt: context.getNow(),
    });
  });
}
