import { addDuration, defineCollection, joinIds } from "../common";
import type { OnlineTest } from "./onlineTest";
import type { Answer, ChapterScore, Grade, OutcomeCounts, QuestionResult } from "./scoring";

/** How long after the deadline the server accepts answers, for transit. The rules repeat it. */
const GRACE_PERIOD_SEC = 5;

/**
 * Written only by the server, and read by the student, a linked parent and the teacher. The id is
 * `{testId}_{studentId}`. It repeats what a result shows of the test, so that a result stays
 * readable after the enrollment ends.
 */
export interface Attempt {
  id: string;
  testId: string;
  testTitle: string;
  testClosesAt: Date;
  batchId: string;
  teacherId: string;
  studentId: string;
  studentName: string;
  status: "in_progress" | "submitted";
  startedAt: Date;
  deadline: Date;
  maxScore: number;

  // Set on submission.
  submittedAt: Date | null;
  isAutoSubmitted: boolean;
  answers: Answer[];
  /** Answers that reached the server too late to count. */
  lateAnswerCount: number;
  score: number | null;
  counts: OutcomeCounts | null;

  // Set once the keys are released, because they give the keys away.
  results: QuestionResult[] | null;
  chapterScores: ChapterScore[] | null;

  // Set by the ranking.
  rank: number | null;
  percentile: number | null;
  attemptCount: number | null;
  averageScore: number | null;

  /** The test's `paperVersion` when this attempt was last scored. */
  scoredVersion: number | null;
  /** The last `paperVersion` that changed the score. */
  rescoredVersion: number | null;
}

export const attempts = defineCollection<Attempt>("attempts");

export function getAttemptId(testId: string, studentId: string): string {
  return joinIds(testId, studentId);
}

export function getDeadline(test: Pick<OnlineTest, "durationMin" | "closesAt">, startedAt: Date) {
  const fullDurationEnd = addDuration(startedAt, { minutes: test.durationMin });
  return fullDurationEnd < test.closesAt ? fullDurationEnd : test.closesAt;
}

export function addGracePeriod(deadline: Date): Date {
  return addDuration(deadline, { seconds: GRACE_PERIOD_SEC });
}

export function subtractGracePeriod(instant: Date): Date {
  return addDuration(instant, { seconds: -GRACE_PERIOD_SEC });
}

export function createAttempt(
  test: OnlineTest,
  student: { id: string; name: string },
  startedAt: Date,
): Attempt {
  return {
    id: getAttemptId(test.id, student.id),
    testId: test.id,
    testTitle: test.title,
    testClosesAt: test.closesAt,
    batchId: test.batchId,
    teacherId: test.teacherId,
    studentId: student.id,
    studentName: student.name,
    status: "in_progress",
    startedAt,
    deadline: getDeadline(test, startedAt),
    maxScore: test.maxScore,
    submittedAt: null,
    isAutoSubmitted: false,
    answers: [],
    lateAnswerCount: 0,
    score: null,
    counts: null,
    results: null,
    chapterScores: null,
    rank: null,
    percentile: null,
    attemptCount: null,
    averageScore: null,
    scoredVersion: null,
    rescoredVersion: null,
  };
}

/** The fields of an attempt that follow from `grade`. It withholds what gives the keys away. */
export function getGradeFields(test: OnlineTest, grade: Grade, isClosed: boolean) {
  const isReleased = isClosed || test.keyRelease === "onSubmit";
  return {
    testTitle: test.title,
    testClosesAt: test.closesAt,
    score: grade.score,
    counts: grade.counts,
    results: isReleased ? grade.results : null,
    chapterScores: isReleased ? grade.chapterScores : null,
    scoredVersion: test.paperVersion,
  } satisfies Partial<Attempt>;
}
