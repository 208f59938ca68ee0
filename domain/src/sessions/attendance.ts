import { sortBy } from "es-toolkit/array/sortBy";
import { sumBy } from "es-toolkit/math/sumBy";
import { defineCollection } from "../common";
import type { Session } from "./session";

export const HEARTBEAT_INTERVAL_MS = 60_000;
/** The most that one heartbeat credits. The rules refuse a later one, and the app joins again. */
export const MAX_HEARTBEAT_GAP_MS = 90_000;

export interface TimeInterval {
  from: Date;
  to: Date;
}

/**
 * A student's time in a session, lobby included, shared by all of their phones. The server writes
 * each join and the student each heartbeat. The id is `{sessionId}_{studentId}`.
 */
export interface Presence {
  id: string;
  sessionId: string;
  studentId: string;
  studentName: string;
  /** The current interval runs from `joinedAt` to `lastSeenAt`. */
  joinedAt: Date;
  lastSeenAt: Date;
  hasLeft: boolean;
  earlierIntervals: TimeInterval[];
}

export const presences = defineCollection<Presence>("presences");

/** One per held session and enrolled student. The id is `{sessionId}_{studentId}`. */
export interface AttendanceRecord {
  id: string;
  sessionId: string;
  sessionTitle: string;
  startsAt: Date;
  durationMin: number;
  batchId: string;
  teacherId: string;
  studentId: string;
  studentName: string;
  /** Null if the student never joined. */
  joinedAt: Date | null;
  /** Null for a `link` session, where only the join is known. */
  minutes: number | null;
  isPresent: boolean;
  /** Whether the teacher set `isPresent`. */
  isCorrected: boolean;
}

export const attendanceRecords = defineCollection<AttendanceRecord>("attendanceRecords");

/** The totals of one enrollment's records, from its first one. The id is `{batchId}_{studentId}`. */
export interface AttendanceSummary {
  id: string;
  batchId: string;
  teacherId: string;
  studentId: string;
  sessionCount: number;
  presentCount: number;
}

export const attendanceSummaries = defineCollection<AttendanceSummary>("attendanceSummaries");

export type AttendanceCounts = Pick<AttendanceSummary, "sessionCount" | "presentCount">;

export function sumAttendance(summaries: AttendanceCounts[]): AttendanceCounts {
  return {
    sessionCount: sumBy(summaries, (summary) => summary.sessionCount),
    presentCount: sumBy(summaries, (summary) => summary.presentCount),
  };
}

/** A whole percentage, or null before the first held session. */
export function getAttendancePercent({ sessionCount, presentCount }: AttendanceCounts) {
  return sessionCount === 0 ? null : Math.round((100 * presentCount) / sessionCount);
}

export function isPresentFor(minutes: number, { durationMin }: Pick<Session, "durationMin">) {
  return minutes >= durationMin / 2;
}

/** The whole minutes of the union of `intervals` that fall inside `liveInterval`. */
export function countAttendedMinutes(intervals: TimeInterval[], liveInterval: TimeInterval) {
  let coveredUntilMs = liveInterval.from.getTime();
  let totalMs = 0;
  for (const { from, to } of sortBy(intervals, [(interval) => interval.from.getTime()])) {
    const endMs = Math.min(to.getTime(), liveInterval.to.getTime());
    totalMs += Math.max(0, endMs - Math.max(from.getTime(), coveredUntilMs));
    coveredUntilMs = Math.max(coveredUntilMs, endMs);
  }
  return Math.floor(totalMs / 60_000);
}

type PresenceTimes = Pick<Presence, "joinedAt" | "lastSeenAt" | "hasLeft" | "earlierIntervals">;

export function isConnectedAt({ hasLeft, lastSeenAt }: PresenceTimes, instant: Date): boolean {
  return !hasLeft && instant.getTime() - lastSeenAt.getTime() <= MAX_HEARTBEAT_GAP_MS;
}

/** The student's intervals. The current one reaches `instant` if its last heartbeat is recent. */
export function listPresenceIntervals(presence: PresenceTimes, instant: Date): TimeInterval[] {
  const to = isConnectedAt(presence, instant) ? instant : presence.lastSeenAt;
  return [...presence.earlierIntervals, { from: presence.joinedAt, to }];
}
