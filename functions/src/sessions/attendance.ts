import type { User } from "@tarang/domain/auth";
import { addDuration, joinIds } from "@tarang/domain/common";
import { batches } from "@tarang/domain/courses";
import {
  attendanceRecords,
  hasEndedEarly,
  HELD_STATUSES,
  presences,
  sessions,
  type Session,
} from "@tarang/domain/sessions";
import { listParentIds } from "../auth";
import {
  deleteAll,
  getCollection,
  hashText,
  listDocuments,
  processEach,
  requireDocument,
  runTransaction,
  type CallerContext,
  type Change,
  type Context,
} from "../core";
import { notifyUsers } from "../notifications";
import { changeOwnedSession } from "./access";
import { createMissingRecords, withdrawRecords } from "./attendanceRecords";
import { describeAbsence } from "./notices";

const MAX_ABSENCE_AGE = { days: 2 };

function areAbsencesReported(session: Session, now: Date): boolean {
  const isRecent = session.endedAt !== null && now < addDuration(session.endedAt, MAX_ABSENCE_AGE);
  return isRecent && session.isAttendanceConfirmed && !hasEndedEarly(session);
}

async function notifyAbsences(context: Context, session: Session): Promise<void> {
  const { timeZone } = await requireDocument(context, batches, session.batchId);
  const absences = await listDocuments(
    getCollection(context, attendanceRecords)
      .where("sessionId", "==", session.id)
      .where("isPresent", "==", false),
  );
  await processEach(absences, (record) =>
    notifyUsers(
      context,
      {
        // The student's id stays out of the notice id, which outlives a purge.
        id: joinIds("absence", session.id, hashText(record.studentId).slice(0, 16)),
        category: "classes",
        text: describeAbsence(record, timeZone),
        target: {
          name: "Attendance",
          params: { batchId: record.batchId, studentId: record.studentId },
        },
        subjectUserId: record.studentId,
      },
      () => listParentIds(context, record.studentId),
    ),
  );
}

/** Brings the records in line with `session`. An interrupted run is finished by the next one. */
export async function settleAttendance(context: Context, session: Session): Promise<void> {
  const isCancelled = session.status === "cancelled";
  if (isCancelled) {
    await withdrawRecords(context, session);
  } else {
    await createMissingRecords(context, session);
    if (areAbsencesReported(session, context.getNow())) await notifyAbsences(context, session);
  }
  const reference = getCollection(context, sessions).doc(session.id);
  await runTransaction(context, async (transaction) => {
    const current = (await transaction.get(reference)).data();
    // A cancellation or a confirmation that arrived meanwhile needs another run.
    const isUnchanged =
      current?.isAttendanceConfirmed === session.isAttendanceConfirmed &&
      (current.status === "cancelled") === isCancelled;
    if (isUnchanged) transaction.update(reference, { isAttendancePending: false });
  });
}

export async function settlePendingAttendance(context: Context): Promise<void> {
  const pending = getCollection(context, sessions).where("isAttendancePending", "==", true);
  await processEach(await listDocuments(pending), (session) => settleAttendance(context, session));
}

/** Releases the absence notices of a `link` session. */
export function confirmAttendance(context: CallerContext, { sessionId }: { sessionId: string }) {
  return changeOwnedSession(context, sessionId, (transaction, session) => {
    if (session.isAttendanceConfirmed || !HELD_STATUSES.includes(session.status)) return;
    transaction.update(getCollection(context, sessions).doc(sessionId), {
      isAttendanceConfirmed: true,
      isAttendancePending: true,
    });
  });
}

/** Takes a deleted account off the teacher's lists without waiting for the purge. */
export async function hideDeletedStudent(context: Context, { id, before, after }: Change<User>) {
  if (after?.status !== "deleted" || before?.status === "deleted") return;
  await deleteAll(getCollection(context, presences).where("studentId", "==", id));
  await deleteAll(getCollection(context, attendanceRecords).where("studentId", "==", id));
}
