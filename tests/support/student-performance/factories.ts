import { addDuration, joinIds } from "@tarang/domain/common";
import type {
  AttentionFlag,
  LeaderboardEntry,
  PerformanceSummary,
  TestResult,
} from "@tarang/domain/student-performance";
import { BATCH, STUDENT } from "../factories";

const TERM_START = addDuration(new Date(), { weeks: -70 });

function buildOwnerFields(student = STUDENT) {
  return {
    id: joinIds(BATCH.id, student.id),
    batchId: BATCH.id,
    studentId: student.id,
    studentName: student.name,
  };
}

/** One weekly test out of 100 per score, oldest first. Null is a missed test. */
export function buildTestResults(scores: (number | null)[]): TestResult[] {
  return scores.map((score, index) => ({
    testId: `test${index + 1}`,
    title: `Weekly test ${index + 1}`,
    closedAt: addDuration(TERM_START, { weeks: index + 1 }),
    maxScore: 100,
    attemptCount: 100,
    rankingCount: 1,
    batchPercent: 54,
    score,
    rank: score === null ? null : 101 - score,
    wrongCount: 0,
    penaltyMarks: 0,
    correctCounts: [],
  }));
}

export function buildSummary(fields: Partial<PerformanceSummary> = {}): PerformanceSummary {
  return {
    ...buildOwnerFields(),
    batchName: BATCH.name,
    teacherId: BATCH.teacherId,
    isActive: true,
    activatedAt: TERM_START,
    results: buildTestResults([48, 60, 81]),
    totalMarks: 189,
    averagePercent: 63,
    batchAveragePercent: 54,
    standing: { rank: 12, previousRank: 17 },
    group: null,
    chapters: [
      { chapter: "Rotational motion", questionCount: 12, correctCount: 5 },
      { chapter: "Laws of motion", questionCount: 10, correctCount: 9 },
    ],
    ...fields,
  };
}

export function buildLeaderboardEntry(
  fields: Partial<LeaderboardEntry> = {},
  student = STUDENT,
): LeaderboardEntry {
  return {
    ...buildOwnerFields(student),
    boardId: BATCH.id,
    score: 189,
    rank: 1,
    groupId: null,
    groupRank: null,
    ...fields,
  };
}

export function buildAttentionFlag(): AttentionFlag {
  return {
    ...buildOwnerFields(),
    batchName: BATCH.name,
    teacherId: BATCH.teacherId,
    reasons: [{ kind: "missedClasses", missedCount: 4, totalCount: 9 }],
    reasonCount: 1,
  };
}
