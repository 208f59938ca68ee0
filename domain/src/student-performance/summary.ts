import { defineCollection } from "../common";

/** Summaries cover this many of a batch's latest ranked tests. */
export const MAX_SUMMARY_TEST_COUNT = 150;

export interface ChapterAccuracy {
  chapter: string;
  questionCount: number;
  correctCount: number;
}

/** A test whose window has closed and whose ranking is complete. */
export interface RankedTest {
  testId: string;
  title: string;
  closedAt: Date;
  maxScore: number;
  attemptCount: number;
  /** The ranking that these figures come from. */
  rankingCount: number;
  chapters: Omit<ChapterAccuracy, "correctCount">[];
}

/** One student's part in one ranked test. `score` and `rank` are null without an attempt. */
export interface TestScore {
  testId: string;
  rankingCount: number;
  score: number | null;
  rank: number | null;
  wrongCount: number;
  /** The marks deducted for wrong answers, as a positive number. */
  penaltyMarks: number;
  /** In the order of the test's `chapters`. */
  correctCounts: number[];
}

interface BatchAverage {
  /** The mean percentage of the batch's current students who took the test. */
  batchPercent: number | null;
}

export type TestResult = Omit<RankedTest, "chapters"> & TestScore & BatchAverage;

export interface Standing {
  rank: number;
  /** The rank without the latest test. */
  previousRank: number | null;
}

/** Written only by the server. The id is the enrollment's, `{batchId}_{studentId}`. */
export interface PerformanceSummary {
  id: string;
  batchId: string;
  batchName: string;
  teacherId: string;
  studentId: string;
  studentName: string;
  /** False once the batch has ended. */
  isActive: boolean;
  activatedAt: Date;
  /** Every ranked test of the batch, oldest first. */
  results: TestResult[];
  totalMarks: number;
  averagePercent: number | null;
  batchAveragePercent: number | null;
  /** Null until the student has a ranked attempt. */
  standing: Standing | null;
  group: { id: string; name: string; standing: Standing | null } | null;
  /** Weakest first. */
  chapters: ChapterAccuracy[];
}

export const performanceSummaries = defineCollection<PerformanceSummary>("performanceSummaries");

/** Written only by the server, for the teacher. It has the batch's id. */
export interface BatchInsight {
  id: string;
  teacherId: string;
  refreshedAt: Date;
  studentCount: number;
  averagePercent: number | null;
  /** Oldest first. */
  tests: (RankedTest & BatchAverage)[];
  /** Weakest first. */
  chapters: ChapterAccuracy[];
}

export const batchInsights = defineCollection<BatchInsight>("batchInsights");

/** One row of a leaderboard. Written only by the server. The id is `{boardId}_{studentId}`. */
export interface LeaderboardEntry {
  id: string;
  batchId: string;
  /** The id of the batch or of a test. */
  boardId: string;
  studentId: string;
  studentName: string;
  score: number;
  rank: number;
  /** Set only on the batch's board, whose rows also form the boards of its peer groups. */
  groupId: string | null;
  groupRank: number | null;
}

export const leaderboardEntries = defineCollection<LeaderboardEntry>("leaderboardEntries");
