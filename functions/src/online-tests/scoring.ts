import {
  addGracePeriod,
  answerSheets,
  attempts,
  buildHistogram,
  getGradeFields,
  gradeAnswers,
  onlineTests,
  QuestionTally,
  rankScores,
  summarizeScores,
  testReports,
  type Attempt,
  type Grade,
  type OnlineTest,
  type RankedScore,
  type Standing,
  type TestReport,
} from "@tarang/domain/online-tests";
import { isEqual } from "es-toolkit";
import {
  deleteAll,
  getCollection,
  listDocuments,
  processEach,
  requireInTransaction,
  runTransaction,
  writeInBatches,
  type Context,
} from "../core";
import { notifyUsers } from "../notifications";
import { createRescoredNotice } from "./notices";
import { settleRunningAttempts } from "./submission";
import {
  iterateAttemptsById,
  iterateSubmittedAnswers,
  iterateSubmittedAttempts,
  loadTestWithPaper,
  queryAttempts,
  type TestWithPaper,
} from "./testStore";

interface Ranking {
  standings: Map<string, Standing>;
  report: TestReport;
}

function gradeAttempt({ test, paper }: TestWithPaper, attempt: Pick<Attempt, "answers">): Grade {
  return gradeAnswers(paper.questions, attempt.answers, test.negativeMark);
}

/** Keeps only a score per attempt, so that memory does not grow with the size of the paper. */
async function computeRanking(context: Context, current: TestWithPaper): Promise<Ranking> {
  const { id, batchId, teacherId, maxScore } = current.test;
  const tally = new QuestionTally(current.paper.questions);
  const entries: RankedScore[] = [];
  for await (const page of iterateSubmittedAnswers(context, id)) {
    for (const attempt of page) {
      const grade = gradeAttempt(current, attempt);
      tally.addAttempt(attempt.answers, grade);
      const submittedAt = attempt.submittedAt ?? attempt.deadline;
      entries.push({ id: attempt.id, score: grade.score, submittedAt });
    }
  }
  const scores = entries.map(({ score }) => score);
  return {
    standings: rankScores(entries),
    report: {
      ...summarizeScores(scores),
      id,
      batchId,
      teacherId,
      histogram: buildHistogram(scores, maxScore),
      questions: tally.statistics,
      rankedAt: context.getNow(),
    },
  };
}

function getScoredFields(current: TestWithPaper, ranking: Ranking | null, attempt: Attempt) {
  const grade = gradeAttempt(current, attempt);
  const isRescored = grade.score !== attempt.score;
  const standing = ranking?.standings.get(attempt.id);
  return {
    ...getGradeFields(current.test, grade, ranking !== null),
    rescoredVersion: isRescored ? current.test.paperVersion : attempt.rescoredVersion,
    rank: standing?.rank ?? null,
    percentile: standing?.percentile ?? null,
    attemptCount: ranking?.report.attemptCount ?? null,
    averageScore: ranking?.report.averageScore ?? null,
  } satisfies Partial<Attempt>;
}

/**
 * Writes only the attempts that differ, so that a run resumes after an interruption. Returns the
 * students whose score has changed since the last completed run.
 */
async function updateAttempts(context: Context, current: TestWithPaper, ranking: Ranking | null) {
  const rescoredStudentIds: string[] = [];
  const pages = ranking
    ? iterateAttemptsById(context, [...ranking.standings.keys()])
    : iterateSubmittedAttempts(context, current.test.id);
  for await (const page of pages) {
    const updates = page.map((attempt) => ({
      attempt,
      fields: getScoredFields(current, ranking, attempt),
    }));
    await writeInBatches(
      context,
      updates.filter(({ attempt, fields }) => !isEqual(attempt, { ...attempt, ...fields })),
      (batch, { attempt, fields }) =>
        batch.update(getCollection(context, attempts).doc(attempt.id), fields),
    );
    for (const { attempt, fields } of updates) {
      const isUnannounced = (fields.rescoredVersion ?? 0) > current.test.scoredVersion;
      if (isUnannounced) rescoredStudentIds.push(attempt.studentId);
    }
  }
  return rescoredStudentIds;
}

/** Records the run, unless the test changed meanwhile: it then stays due, and is scored again. */
function completeScoring(context: Context, scored: OnlineTest, ranking: Ranking | null) {
  return runTransaction(context, async (transaction) => {
    const test = await requireInTransaction(context, transaction, onlineTests, scored.id);
    const isUnchanged =
      isEqual(test.scoringDueAt, scored.scoringDueAt) &&
      test.paperVersion === scored.paperVersion &&
      test.status === scored.status;
    if (!isUnchanged) return;
    const reference = getCollection(context, onlineTests).doc(test.id);
    const scoredVersion = test.paperVersion;
    if (ranking === null) {
      transaction.update(reference, { scoredVersion, scoringDueAt: addGracePeriod(test.closesAt) });
      return;
    }
    const { attemptCount, averageScore, topScore } = ranking.report;
    transaction.set(getCollection(context, testReports).doc(test.id), ranking.report);
    transaction.update(reference, {
      status: "ranked",
      summary: { attemptCount, averageScore, topScore },
      rankingCount: test.rankingCount + 1,
      scoredVersion,
      scoringDueAt: null,
      noticeDueAt: test.status === "ranked" ? test.noticeDueAt : context.getNow(),
    });
  });
}

async function discardAttempts(context: Context, testId: string): Promise<void> {
  await deleteAll(queryAttempts(context, testId));
  await deleteAll(getCollection(context, answerSheets).where("testId", "==", testId));
  await getCollection(context, onlineTests).doc(testId).update({ scoringDueAt: null });
}

/** Scores a due test's attempts against its current paper, and ranks them once it has closed. */
export async function scoreTest(context: Context, testId: string): Promise<void> {
  const current = await loadTestWithPaper(context, testId);
  const { test } = current;
  if (test.scoringDueAt === null) return;
  if (test.status === "cancelled") return discardAttempts(context, testId);

  const isClosed = context.getNow() > addGracePeriod(test.closesAt);
  if (isClosed) await settleRunningAttempts(context, queryAttempts(context, testId, "in_progress"));
  const ranking = isClosed ? await computeRanking(context, current) : null;
  const rescoredStudentIds = await updateAttempts(context, current, ranking);
  if (rescoredStudentIds.length > 0) {
    await notifyUsers(context, createRescoredNotice(test), () => rescoredStudentIds);
  }
  await completeScoring(context, test, ranking);
}

export async function scoreDueTests(context: Context): Promise<void> {
  const dueTests = await listDocuments(
    getCollection(context, onlineTests).where("scoringDueAt", "<=", context.getNow()),
  );
  await processEach(dueTests, ({ id }) => scoreTest(context, id));
}
