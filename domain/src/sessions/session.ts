import { addDuration, defineCollection } from "../common";

export type SessionStatus = "scheduled" | "live" | "ended" | "recorded" | "cancelled";

export type SessionRecording =
  { source: "provider"; recordingId: string } | { source: "link"; url: string };

/** What one request did to the schedule. Only the first affected session carries it. */
export interface ScheduleChange {
  id: string;
  kind: "created" | "moved" | "cancelled";
  sessionCount: number;
}

/** Written only by the server. The id has no underscore, and is also the provider's call id. */
export interface Session {
  id: string;
  batchId: string;
  teacherId: string;
  teacherName: string;
  title: string;
  startsAt: Date;
  durationMin: number;
  /** Shared by the sessions of one weekly series. */
  seriesId: string | null;
  /** `call` runs in the app; `link` runs at the teacher's own meeting link. */
  mode: "call" | "link";
  status: SessionStatus;
  startedAt: Date | null;
  endedAt: Date | null;
  /** Set together with the status `recorded`. */
  recording: SessionRecording | null;
  isChatOpen: boolean;
  /** True until a job has brought the attendance records in line with the session. */
  isAttendancePending: boolean;
  /** False for an ended `link` session until the teacher has checked the list. */
  isAttendanceConfirmed: boolean;
  lastChange: ScheduleChange | null;
}

export const sessions = defineCollection<Session>("sessions");

/** Kept apart from the session, as a student gets it only from `joinSession`. The id is the session's. */
export interface MeetingLink {
  id: string;
  teacherId: string;
  url: string;
}

export const meetingLinks = defineCollection<MeetingLink>("meetingLinks");

export const JOIN_LEAD_MIN = 10;
export const CLASS_REMINDER_LEAD_MIN = 15;
const TEACHER_LATE_MIN = 15;
/** How long past its length a live session may run before a job ends it. */
const MAX_OVERRUN_MIN = 60;

export const OPEN_STATUSES: SessionStatus[] = ["scheduled", "live"];
export const HELD_STATUSES: SessionStatus[] = ["ended", "recorded"];

export type TimeSlot = Pick<Session, "startsAt" | "durationMin">;

export function getScheduledEnd({ startsAt, durationMin }: TimeSlot): Date {
  return addDuration(startsAt, { minutes: durationMin });
}

export function getJoinOpensAt({ startsAt }: Pick<Session, "startsAt">): Date {
  return addDuration(startsAt, { minutes: -JOIN_LEAD_MIN });
}

export type SessionPhase = "upcoming" | "lobby" | "teacherLate" | "live" | "over";

export function getSessionPhase(
  session: TimeSlot & Pick<Session, "status">,
  now: Date,
): SessionPhase {
  if (session.status === "live") return "live";
  if (session.status !== "scheduled" || now >= getScheduledEnd(session)) return "over";
  if (now < getJoinOpensAt(session)) return "upcoming";
  const isLate = now >= addDuration(session.startsAt, { minutes: TEACHER_LATE_MIN });
  return isLate ? "teacherLate" : "lobby";
}

/** Whether a student may join, and the teacher may start. */
export function isJoinable(phase: SessionPhase): boolean {
  return phase !== "upcoming" && phase !== "over";
}

/** When a job closes a session that the teacher never started or never ended. */
export function getAutoCloseAt(session: TimeSlot & Pick<Session, "startedAt">): Date {
  const { startedAt, startsAt, durationMin } = session;
  if (startedAt === null) return getScheduledEnd(session);
  const laterStart = startedAt > startsAt ? startedAt : startsAt;
  return addDuration(laterStart, { minutes: durationMin + MAX_OVERRUN_MIN });
}

/** Whether the class ended before half its length, so that no student could be present. */
export function hasEndedEarly(
  session: Pick<Session, "startedAt" | "endedAt" | "durationMin">,
): boolean {
  const { startedAt, endedAt, durationMin } = session;
  if (startedAt === null || endedAt === null) return false;
  return endedAt < addDuration(startedAt, { minutes: durationMin / 2 });
}
