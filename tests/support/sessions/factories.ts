import { addDuration, joinIds } from "@tarang/domain/common";
import type {
  AttendanceRecord,
  AttendanceSummary,
  Presence,
  Session,
} from "@tarang/domain/sessions";
import { BATCH, STUDENT } from "../factories";

/** A one-hour class in the app, scheduled for this time tomorrow. */
export function buildSession(fields: Partial<Session> = {}, batch = BATCH): Session {
  return {
    id: "session1",
    batchId: batch.id,
    teacherId: batch.teacherId,
    teacherName: batch.teacherName,
    title: "Rolling without slipping",
    startsAt: addDuration(new Date(), { days: 1 }),
    durationMin: 60,
    seriesId: null,
    mode: "call",
    status: "scheduled",
    startedAt: null,
    endedAt: null,
    recording: null,
    isChatOpen: true,
    isAttendancePending: false,
    isAttendanceConfirmed: false,
    lastChange: null,
    ...fields,
  };
}

/** A class that started on time, five minutes ago. */
export function buildLiveSession(fields: Partial<Session> = {}, batch = BATCH): Session {
  const startsAt = fields.startsAt ?? addDuration(new Date(), { minutes: -5 });
  return buildSession({ status: "live", startsAt, startedAt: startsAt, ...fields }, batch);
}

/** A class that ran for its full hour, two hours ago. */
export function buildEndedSession(fields: Partial<Session> = {}, batch = BATCH): Session {
  const startsAt = fields.startsAt ?? addDuration(new Date(), { hours: -2 });
  const endedAt = addDuration(startsAt, { hours: 1 });
  return buildLiveSession(
    { status: "ended", startsAt, endedAt, isAttendanceConfirmed: true, ...fields },
    batch,
  );
}

export function buildPresence(
  session: Session,
  student = STUDENT,
  fields: Partial<Presence> = {},
): Presence {
  return {
    id: joinIds(session.id, student.id),
    sessionId: session.id,
    studentId: student.id,
    studentName: student.name,
    joinedAt: session.startsAt,
    lastSeenAt: session.endedAt ?? new Date(),
    hasLeft: false,
    earlierIntervals: [],
    ...fields,
  };
}

export function buildAttendanceRecord(
  session: Session,
  student = STUDENT,
  fields: Partial<AttendanceRecord> = {},
): AttendanceRecord {
  return {
    id: joinIds(session.id, student.id),
    sessionId: session.id,
    sessionTitle: session.title,
    startsAt: session.startsAt,
    durationMin: session.durationMin,
    batchId: session.batchId,
    teacherId: session.teacherId,
    studentId: student.id,
    studentName: student.name,
    joinedAt: session.startsAt,
    minutes: session.durationMin,
    isPresent: true,
    isCorrected: false,
    ...fields,
  };
}

export function buildAttendanceSummary(
  fields: Partial<AttendanceSummary> = {},
  student = STUDENT,
  batch = BATCH,
): AttendanceSummary {
  return {
    id: joinIds(batch.id, student.id),
    batchId: batch.id,
    teacherId: batch.teacherId,
    studentId: student.id,
    sessionCount: 1,
    presentCount: 1,
    ...fields,
  };
}
