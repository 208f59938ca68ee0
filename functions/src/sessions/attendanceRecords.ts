import { joinIds } from "@tarang/domain/common";
import { batches, enrollments, hasBatchEnded, type Enrollment } from "@tarang/domain/courses";
import {
  attendanceRecords,
  attendanceSummaries,
  countAttendedMinutes,
  isPresentFor,
  listPresenceIntervals,
  presences,
  sessions,
  type AttendanceCounts,
  type AttendanceRecord,
  type correctAttendanceContract,
  type Presence,
  type Session,
  type TimeInterval,
} from "@tarang/domain/sessions";
import { countsInBatch } from "@tarang/domain/student-performance";
import { chunk } from "es-toolkit";
import { FieldValue, type Transaction } from "firebase-admin/firestore";
import type { z } from "zod";
import {
  getCollection,
  listDocuments,
  requireDocument,
  requireInTransaction,
  runTransaction,
  type CallerContext,
  type Context,
} from "../core";
import { listActiveEnrollments } from "../courses";
import { changeOwnedSession } from "./access";

const RECORDS_PER_TRANSACTION = 200;

/** A summary changes only in the transaction that changes one of its records. */
function adjustSummary(
  context: Context,
  transaction: Transaction,
  { batchId, teacherId, studentId }: AttendanceRecord,
  delta: AttendanceCounts,
): void {
  transaction.set(
    getCollection(context, attendanceSummaries).doc(joinIds(batchId, studentId)),
    {
      batchId,
      teacherId,
      studentId,
      sessionCount: FieldValue.increment(delta.sessionCount),
      presentCount: FieldValue.increment(delta.presentCount),
    },
    { merge: true },
  );
}

function buildRecord(
  session: Session,
  liveInterval: TimeInterval,
  { studentId, studentName }: Enrollment,
  presence: Presence | undefined,
): AttendanceRecord {
  const intervals = presence ? listPresenceIntervals(presence, liveInterval.to) : [];
  const minutes = session.mode === "call" ? countAttendedMinutes(intervals, liveInterval) : null;
  return {
    id: joinIds(session.id, studentId),
    sessionId: session.id,
    sessionTitle: session.title,
    startsAt: session.startsAt,
    durationMin: session.durationMin,
    batchId: session.batchId,
    teacherId: session.teacherId,
    studentId,
    studentName,
    joinedAt: intervals[0]?.from ?? null,
    minutes,
    isPresent: minutes === null ? presence !== undefined : isPresentFor(minutes, session),
    isCorrected: false,
  };
}

/** A class on the batch's last night may be settled after its enrollments have expired. */
async function listBatchMembers(context: Context, batchId: string): Promise<Enrollment[]> {
  const batch = await requireDocument(context, batches, batchId);
  if (!hasBatchEnded(batch, context.getNow())) return listActiveEnrollments(context, batchId);
  const query = getCollection(context, enrollments).where("batchId", "==", batchId);
  return (await listDocuments(query)).filter(countsInBatch);
}

async function buildRecords(context: Context, session: Session): Promise<AttendanceRecord[]> {
  const { startedAt, endedAt } = session;
  if (startedAt === null || endedAt === null) return [];
  const [members, sessionPresences] = await Promise.all([
    listBatchMembers(context, session.batchId),
    listDocuments(getCollection(context, presences).where("sessionId", "==", session.id)),
  ]);
  const presenceByStudent = new Map(sessionPresences.map((item) => [item.studentId, item]));
  return members.flatMap((enrollment) => {
    const presence = presenceByStudent.get(enrollment.studentId);
    const record = buildRecord(session, { from: startedAt, to: endedAt }, enrollment, presence);
    const wasExpected = enrollment.activatedAt !== null && enrollment.activatedAt <= startedAt;
    return wasExpected || record.isPresent ? [record] : [];
  });
}

/** Creates the records that a held session lacks. Existing ones, and their corrections, stay. */
export async function createMissingRecords(context: Context, session: Session): Promise<void> {
  const collection = getCollection(context, attendanceRecords);
  for (const records of chunk(await buildRecords(context, session), RECORDS_PER_TRANSACTION)) {
    await runTransaction(context, async (transaction) => {
      const current = await transaction.get(getCollection(context, sessions).doc(session.id));
      if (current.data()?.status === "cancelled") return;
      const snapshots = await transaction.getAll(...records.map(({ id }) => collection.doc(id)));
      for (const record of records.filter((_record, index) => !snapshots[index]?.exists)) {
        transaction.create(collection.doc(record.id), record);
        const presentCount = Number(record.isPresent);
        adjustSummary(context, transaction, record, { sessionCount: 1, presentCount });
      }
    });
  }
}

export async function withdrawRecords(context: Context, session: Session): Promise<void> {
  const page = getCollection(context, attendanceRecords)
    .where("sessionId", "==", session.id)
    .limit(RECORDS_PER_TRANSACTION);
  let withdrawnCount: number;
  do {
    withdrawnCount = await runTransaction(context, async (transaction) => {
      const { docs } = await transaction.get(page);
      for (const document of docs) {
        const record = document.data();
        transaction.delete(document.ref);
        const presentCount = record.isPresent ? -1 : 0;
        adjustSummary(context, transaction, record, { sessionCount: -1, presentCount });
      }
      return docs.length;
    });
  } while (withdrawnCount === RECORDS_PER_TRANSACTION);
}

export function correctAttendance(
  context: CallerContext,
  { sessionId, studentId, isPresent }: z.output<typeof correctAttendanceContract.input>,
): Promise<void> {
  const recordId = joinIds(sessionId, studentId);
  return changeOwnedSession(context, sessionId, async (transaction) => {
    const record = await requireInTransaction(context, transaction, attendanceRecords, recordId);
    if (record.isPresent === isPresent) return;
    transaction.update(getCollection(context, attendanceRecords).doc(recordId), {
      isPresent,
      isCorrected: true,
    });
    const presentCount = isPresent ? 1 : -1;
    adjustSummary(context, transaction, record, { sessionCount: 0, presentCount });
  });
}
