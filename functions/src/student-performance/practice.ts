import { AppError, defineCollection } from "@tarang/domain/common";
import {
  attempts,
  getAttemptId,
  isMistake,
  onlineTests,
  scoreAnswer,
  testPapers,
  type Attempt,
} from "@tarang/domain/online-tests";
import {
  MAX_SUMMARY_TEST_COUNT,
  PRACTICE_SET_SIZE,
  type getPracticeSetContract,
  type PracticeItem,
  type recordPracticeAnswerContract,
} from "@tarang/domain/student-performance";
import { keyBy, orderBy } from "es-toolkit";
import { FieldValue } from "firebase-admin/firestore";
import type { z } from "zod";
import {
  getCollection,
  getDocument,
  getDocuments,
  listDocuments,
  requireDocument,
  type CallerContext,
} from "../core";
import { requireActiveEnrollment } from "../courses";

/** The questions of one test that a student has since answered correctly. It has the attempt's id. */
interface PracticeRecord {
  id: string;
  testId: string;
  studentId: string;
  solvedQuestionIds: string[];
}

export const practiceRecords = defineCollection<PracticeRecord>("practiceRecords");

/** A test whose keys the caller may see. `results` is null if the caller missed it. */
type ReleasedTest = Pick<Attempt, "testId" | "testTitle" | "results">;

async function requireReleasedTest(context: CallerContext, testId: string): Promise<ReleasedTest> {
  const attempt = await getDocument(context, attempts, getAttemptId(testId, context.caller.id));
  if (attempt?.results) return attempt;
  const test = await requireDocument(context, onlineTests, testId);
  await requireActiveEnrollment(context, test.batchId);
  if (test.status !== "ranked") throw new AppError("keysNotReleased");
  return { testId, testTitle: test.title, results: null };
}

async function listTestsWithMistakes(context: CallerContext): Promise<ReleasedTest[]> {
  const ownAttempts = await listDocuments(
    getCollection(context, attempts)
      .where("studentId", "==", context.caller.id)
      .orderBy("testClosesAt", "desc")
      .limit(MAX_SUMMARY_TEST_COUNT),
  );
  return ownAttempts.filter(({ results }) => results?.some(isMistake));
}

async function listOpenMistakes(context: CallerContext, tests: ReleasedTest[]) {
  const testIds = tests.map(({ testId }) => testId);
  const recordIds = testIds.map((testId) => getAttemptId(testId, context.caller.id));
  const [papers, records] = await Promise.all([
    getDocuments(context, testPapers, testIds),
    getDocuments(context, practiceRecords, recordIds),
  ]);
  const papersById = keyBy(papers, ({ id }) => id);
  const recordsByTestId = keyBy(records, ({ testId }) => testId);

  return tests.flatMap(({ testId, testTitle, results }): PracticeItem[] => {
    const settledIds = new Set([
      ...(results ?? []).filter((result) => !isMistake(result)).map(({ questionId }) => questionId),
      ...(recordsByTestId[testId]?.solvedQuestionIds ?? []),
    ]);
    return (papersById[testId]?.questions ?? [])
      .filter(({ id, isDropped }) => !isDropped && !settledIds.has(id))
      .map((question) => ({ testId, testTitle, question }));
  });
}

export async function getMistakeCounts(context: CallerContext) {
  const mistakes = await listOpenMistakes(context, await listTestsWithMistakes(context));
  const counts = new Map<string, number>();
  for (const { question } of mistakes) {
    if (question.chapter) counts.set(question.chapter, (counts.get(question.chapter) ?? 0) + 1);
  }
  const chapters = [...counts].map(([chapter, count]) => ({ chapter, count }));
  return {
    totalCount: mistakes.length,
    chapters: orderBy(chapters, ["count", "chapter"], ["desc", "asc"]),
  };
}

export async function getPracticeSet(
  context: CallerContext,
  { testId, chapter }: z.output<typeof getPracticeSetContract.input>,
) {
  const tests =
    testId === null
      ? await listTestsWithMistakes(context)
      : [await requireReleasedTest(context, testId)];
  const mistakes = (await listOpenMistakes(context, tests)).filter(
    ({ question }) => chapter === null || question.chapter === chapter,
  );
  return { items: mistakes.slice(0, PRACTICE_SET_SIZE), totalCount: mistakes.length };
}

export async function recordPracticeAnswer(
  context: CallerContext,
  { testId, questionId, value }: z.output<typeof recordPracticeAnswerContract.input>,
) {
  await requireReleasedTest(context, testId);
  const paper = await requireDocument(context, testPapers, testId);
  const question = paper.questions.find(({ id }) => id === questionId);
  if (!question) throw new AppError("notFound", { questionId });
  if (isMistake(scoreAnswer(question, value, 0))) return;

  const studentId = context.caller.id;
  const solvedQuestionIds = FieldValue.arrayUnion(questionId);
  await getCollection(context, practiceRecords)
    .doc(getAttemptId(testId, studentId))
    .set({ testId, studentId, solvedQuestionIds }, { merge: true });
}
