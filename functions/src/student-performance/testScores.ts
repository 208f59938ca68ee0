import {
  attempts,
  getAttemptId,
  gradeAnswers,
  onlineTests,
  testPapers,
  type OnlineTest,
} from "@tarang/domain/online-tests";
import {
  batchInsights,
  leaderboardEntries,
  MAX_SUMMARY_TEST_COUNT,
  toTestEntry,
  toTestScore,
  type BatchMember,
  type RankedTest,
} from "@tarang/domain/student-performance";
import { chunk, compact } from "es-toolkit";
import {
  getCollection,
  getDocument,
  getDocuments,
  listDocuments,
  writeInBatches,
  type Context,
} from "../core";

const ATTEMPT_PAGE_SIZE = 500;

async function loadChapters(context: Context, test: OnlineTest): Promise<RankedTest["chapters"]> {
  const paper = await getDocument(context, testPapers, test.id);
  const { chapterScores } = gradeAnswers(paper?.questions ?? [], [], test.negativeMark);
  return chapterScores.map(({ chapter, questionCount }) => ({ chapter, questionCount }));
}

/** The batch's ranked tests, oldest first. A paper is read only after a new ranking. */
export async function listRankedTests(context: Context, batchId: string): Promise<RankedTest[]> {
  const [tests, insight] = await Promise.all([
    listDocuments(
      getCollection(context, onlineTests)
        .where("batchId", "==", batchId)
        .where("status", "==", "ranked")
        .orderBy("closesAt", "desc")
        .limit(MAX_SUMMARY_TEST_COUNT),
    ),
    getDocument(context, batchInsights, batchId),
  ]);
  return Promise.all(
    tests.reverse().map(async (test) => {
      const known = insight?.tests.find(
        ({ testId, rankingCount }) => testId === test.id && rankingCount === test.rankingCount,
      );
      return {
        testId: test.id,
        title: test.title,
        closedAt: test.closesAt,
        maxScore: test.maxScore,
        attemptCount: test.summary?.attemptCount ?? 0,
        rankingCount: test.rankingCount,
        chapters: known?.chapters ?? (await loadChapters(context, test)),
      };
    }),
  );
}

function isScoreStale({ enrollment, scoresByTestId }: BatchMember, test: RankedTest): boolean {
  const hasJoinedLater = enrollment.joinedAt > test.closedAt;
  return !hasJoinedLater && scoresByTestId.get(test.testId)?.rankingCount !== test.rankingCount;
}

/**
 * Updates each member's score in `test` that is missing or from an earlier ranking, and writes
 * their row of the test's leaderboard. Other attempts are not read again.
 */
export async function refreshTestScores(
  context: Context,
  test: RankedTest,
  members: BatchMember[],
): Promise<void> {
  const staleMembers = members.filter((member) => isScoreStale(member, test));
  for (const page of chunk(staleMembers, ATTEMPT_PAGE_SIZE)) {
    const attemptIds = page.map(({ enrollment }) =>
      getAttemptId(test.testId, enrollment.studentId),
    );
    const pageAttempts = await getDocuments(context, attempts, attemptIds);
    const attemptsByStudentId = new Map(
      pageAttempts.map((attempt) => [attempt.studentId, attempt]),
    );
    const entries = page.map(({ enrollment, scoresByTestId }) => {
      const score = toTestScore(test, attemptsByStudentId.get(enrollment.studentId));
      scoresByTestId.set(test.testId, score);
      return toTestEntry(enrollment, score);
    });
    await writeInBatches(context, compact(entries), (batch, entry) =>
      batch.set(getCollection(context, leaderboardEntries).doc(entry.id), entry),
    );
  }
}
