import { compact } from "es-toolkit/array/compact";
import { defineCollection } from "../common";
import { getAttendancePercent, type AttendanceCounts } from "../sessions";
import { getScoreTrend, listTakenTests } from "./figures";
import type { PerformanceSummary } from "./summary";

/** How many of the latest tests, and of the latest assignments past their due time, are checked. */
export const RECENT_WORK_COUNT = 3;
const MIN_MISSED_COUNT = 2;
const MIN_ATTENDANCE_PERCENT = 75;
const MIN_FALL_PERCENT = 10;

export interface MissedCounts {
  missedCount: number;
  totalCount: number;
}

export type AttentionReason =
  | ({ kind: "missedClasses" | "missedTests" | "missingAssignments" } & MissedCounts)
  | { kind: "fallingScores"; fromPercent: number; toPercent: number };

/** Exists only while there is a reason. Only the teacher reads it. The id is the enrollment's. */
export interface AttentionFlag {
  id: string;
  batchId: string;
  batchName: string;
  teacherId: string;
  studentId: string;
  studentName: string;
  reasons: AttentionReason[];
  reasonCount: number;
}

export const attentionFlags = defineCollection<AttentionFlag>("attentionFlags");

type TestHistory = Pick<PerformanceSummary, "results" | "activatedAt">;

function checkAttendance(attendance: AttendanceCounts | null): AttentionReason | null {
  if (attendance === null) return null;
  const missedCount = attendance.sessionCount - attendance.presentCount;
  const isLow = (getAttendancePercent(attendance) ?? 100) < MIN_ATTENDANCE_PERCENT;
  if (!isLow || missedCount < MIN_MISSED_COUNT) return null;
  return { kind: "missedClasses", missedCount, totalCount: attendance.sessionCount };
}

function checkScores({ results }: TestHistory): AttentionReason | null {
  const percents = listTakenTests(results).map(({ percent }) => percent);
  const { direction, streakLength } = getScoreTrend(percents);
  const fromPercent = percents.at(-1 - streakLength) ?? 0;
  const toPercent = percents.at(-1) ?? 0;
  if (direction !== "falling" || fromPercent - toPercent < MIN_FALL_PERCENT) return null;
  return { kind: "fallingScores", fromPercent, toPercent };
}

function checkTests({ results, activatedAt }: TestHistory): AttentionReason | null {
  const recent = results.filter(({ closedAt }) => closedAt > activatedAt).slice(-RECENT_WORK_COUNT);
  const missedCount = recent.filter(({ score }) => score === null).length;
  if (missedCount < MIN_MISSED_COUNT) return null;
  return { kind: "missedTests", missedCount, totalCount: recent.length };
}

function checkAssignments(counts: MissedCounts): AttentionReason | null {
  return counts.missedCount < MIN_MISSED_COUNT ? null : { kind: "missingAssignments", ...counts };
}

export function listAttentionReasons(
  history: TestHistory,
  attendance: AttendanceCounts | null,
  assignments: MissedCounts,
): AttentionReason[] {
  return compact([
    checkAttendance(attendance),
    checkScores(history),
    checkTests(history),
    checkAssignments(assignments),
  ]);
}
