import { omit } from "es-toolkit/object/omit";
import { pick } from "es-toolkit/object/pick";
import { joinIds } from "../common";
import type { Batch, Enrollment } from "../courses";
import { sumMarks, type Attempt } from "../online-tests";
import {
  averagePercents,
  mergeChapters,
  rankStudents,
  rankWithinGroups,
  toPercent,
} from "./figures";
import type { PeerGroup } from "./peerGroup";
import type {
  BatchInsight,
  LeaderboardEntry,
  PerformanceSummary,
  RankedTest,
  TestScore,
} from "./summary";

/** A student who counts in the batch's figures. */
export interface BatchMember {
  enrollment: Enrollment;
  group: Pick<PeerGroup, "id" | "name"> | null;
  scoresByTestId: Map<string, TestScore>;
}

/**
 * A student stays in the figures when the batch ends, but not when the teacher removes them, or
 * undoes the payment that gave them access.
 */
export function countsInBatch(enrollment: Enrollment): boolean {
  const { status, activatedAt, removedAt, isActivationUndone } = enrollment;
  if (status !== "expired") return status === "active";
  return activatedAt !== null && removedAt === null && !isActivationUndone;
}

export function toTestScore(test: RankedTest, attempt?: Attempt): TestScore {
  const wrongResults = (attempt?.results ?? []).filter(({ outcome }) => outcome === "wrong");
  const chapterScores = attempt?.chapterScores ?? [];
  return {
    testId: test.testId,
    rankingCount: test.rankingCount,
    score: attempt?.score ?? null,
    rank: attempt?.rank ?? null,
    wrongCount: wrongResults.length,
    penaltyMarks: sumMarks(wrongResults.map(({ marks }) => Math.abs(marks))),
    correctCounts: test.chapters.map(
      ({ chapter }) => chapterScores.find((other) => other.chapter === chapter)?.correctCount ?? 0,
    ),
  };
}

function getTestScore(member: BatchMember, test: RankedTest): TestScore {
  return member.scoresByTestId.get(test.testId) ?? toTestScore(test);
}

function getPercent(member: BatchMember, test: RankedTest): number | null {
  const { score } = getTestScore(member, test);
  return score === null ? null : toPercent(score, test.maxScore);
}

function getTotal(member: BatchMember, tests: RankedTest[]): number | null {
  const scores = tests.flatMap((test) => getTestScore(member, test).score ?? []);
  return scores.length === 0 ? null : sumMarks(scores);
}

function getChapters(member: BatchMember, tests: RankedTest[]) {
  return mergeChapters(
    tests.flatMap((test) => {
      const { score, correctCounts } = getTestScore(member, test);
      if (score === null) return [];
      return test.chapters.map((chapter, index) => ({
        ...chapter,
        correctCount: correctCounts[index] ?? 0,
      }));
    }),
  );
}

/** `tests` is oldest first. */
export function buildBatchInsight(
  batch: Pick<Batch, "id" | "teacherId">,
  tests: RankedTest[],
  members: BatchMember[],
  refreshedAt: Date,
): BatchInsight {
  const averagedTests = tests.map((test) => ({
    ...test,
    batchPercent: averagePercents(members.map((member) => getPercent(member, test))),
  }));
  return {
    ...pick(batch, ["id", "teacherId"]),
    refreshedAt,
    studentCount: members.length,
    averagePercent: averagePercents(averagedTests.map(({ batchPercent }) => batchPercent)),
    tests: averagedTests,
    chapters: mergeChapters(members.flatMap((member) => getChapters(member, tests))),
  };
}

export function buildSummaries(insight: BatchInsight, members: BatchMember[]) {
  const { tests } = insight;
  const totals = members.map((member) => ({
    member,
    studentId: member.enrollment.studentId,
    total: getTotal(member, tests),
    previousTotal: getTotal(member, tests.slice(0, -1)),
  }));
  const standings = rankStudents(totals);
  const groupStandings = rankWithinGroups(
    totals.flatMap((entry) =>
      entry.member.group ? [{ ...entry, groupId: entry.member.group.id }] : [],
    ),
  );
  const testFields = tests.map((test) => ({ test, fields: omit(test, ["chapters"]) }));

  return totals.map(({ member, studentId, total }): PerformanceSummary => {
    const { enrollment, group } = member;
    return {
      ...pick(enrollment, ["id", "batchId", "batchName", "teacherId", "studentId", "studentName"]),
      isActive: enrollment.status === "active",
      activatedAt: enrollment.activatedAt ?? enrollment.joinedAt,
      results: testFields.map(({ test, fields }) => ({ ...getTestScore(member, test), ...fields })),
      totalMarks: total ?? 0,
      averagePercent: averagePercents(tests.map((test) => getPercent(member, test))),
      batchAveragePercent: insight.averagePercent,
      standing: standings.get(studentId) ?? null,
      group: group && {
        id: group.id,
        name: group.name,
        standing: groupStandings.get(studentId) ?? null,
      },
      chapters: getChapters(member, tests),
    };
  });
}

/** The student's row on the batch's leaderboard, or null before their first ranked attempt. */
export function toBatchEntry(summary: PerformanceSummary): LeaderboardEntry | null {
  if (summary.standing === null) return null;
  return {
    ...pick(summary, ["id", "batchId", "studentId", "studentName"]),
    boardId: summary.batchId,
    score: summary.totalMarks,
    rank: summary.standing.rank,
    groupId: summary.group?.id ?? null,
    groupRank: summary.group?.standing?.rank ?? null,
  };
}

export function toTestEntry(enrollment: Enrollment, testScore: TestScore): LeaderboardEntry | null {
  const { testId, score, rank } = testScore;
  if (score === null || rank === null) return null;
  return {
    ...pick(enrollment, ["batchId", "studentId", "studentName"]),
    id: joinIds(testId, enrollment.studentId),
    boardId: testId,
    score,
    rank,
    groupId: null,
    groupRank: null,
  };
}
