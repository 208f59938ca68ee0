import { addDuration, AppError, toCalendarDate } from "@tarang/domain/common";
import { batches, type Batch } from "@tarang/domain/courses";
import {
  getScheduledEnd,
  hasEndedEarly,
  listPlannedStarts,
  MAX_SERIES_LENGTH,
  meetingLinks,
  presences,
  sessions,
  shiftSlot,
  type cancelSessionContract,
  type changeMeetingLinkContract,
  type ScheduleChange,
  type scheduleSessionsContract,
  type SeriesScope,
  type Session,
  type updateSessionContract,
} from "@tarang/domain/sessions";
import type { Transaction } from "firebase-admin/firestore";
import type { z } from "zod";
import {
  consumeRateLimit,
  getCollection,
  requireDocument,
  runTransaction,
  type CallerContext,
} from "../core";
import { requireOwnedBatch } from "../courses";
import { changeOwnedSession } from "./access";

/** A class that starts "now" is a few minutes old by the time its form is sent. */
const PAST_TOLERANCE_MIN = 5;
const SCHEDULE_LIMIT = { name: "scheduleSessions", maxCount: 200, windowMin: 24 * 60 };

function assertValidStarts(context: CallerContext, batch: Batch, starts: Date[]): void {
  const earliest = addDuration(context.getNow(), { minutes: -PAST_TOLERANCE_MIN });
  if (starts.some((start) => start < earliest)) throw new AppError("sessionInPast");
  if (starts.some((start) => toCalendarDate(start, batch.timeZone) > batch.endDate)) {
    throw new AppError("sessionAfterBatchEnd");
  }
}

function resolveMode({ services }: CallerContext, meetingUrl: string | null): Session["mode"] {
  if (meetingUrl !== null) return "link";
  if (!services.callProvider) throw new AppError("meetingLinkRequired");
  return "call";
}

function writeMeetingLink(
  context: CallerContext,
  transaction: Transaction,
  id: string,
  url: string | null,
): void {
  const reference = getCollection(context, meetingLinks).doc(id);
  if (url === null) transaction.delete(reference);
  else transaction.set(reference, { id, teacherId: context.caller.id, url });
}

function createChange(kind: ScheduleChange["kind"], sessionCount: number): ScheduleChange {
  return { id: crypto.randomUUID(), kind, sessionCount };
}

export async function scheduleSessions(
  context: CallerContext,
  input: z.output<typeof scheduleSessionsContract.input>,
) {
  const batch = await requireOwnedBatch(context, input.batchId);
  const mode = resolveMode(context, input.meetingUrl);
  const starts = listPlannedStarts(input, batch.timeZone);
  if (starts.length === 0) throw new AppError("seriesEmpty");
  if (starts.length > MAX_SERIES_LENGTH) {
    throw new AppError("seriesTooLong", { limit: MAX_SERIES_LENGTH });
  }
  assertValidStarts(context, batch, starts);
  await consumeRateLimit(context, SCHEDULE_LIMIT, context.caller.id);

  const planned = starts.map((startsAt, index): Session => ({
    id: `${input.requestId}-${index}`,
    batchId: batch.id,
    teacherId: context.caller.id,
    teacherName: context.caller.name,
    title: input.title,
    startsAt,
    durationMin: input.durationMin,
    seriesId: starts.length > 1 ? input.requestId : null,
    mode,
    status: "scheduled",
    startedAt: null,
    endedAt: null,
    recording: null,
    isChatOpen: true,
    isAttendancePending: false,
    isAttendanceConfirmed: false,
    lastChange: index === 0 ? createChange("created", starts.length) : null,
  }));
  const collection = getCollection(context, sessions);
  const isRepetition = await runTransaction(context, async (transaction) => {
    if ((await transaction.get(collection.doc(`${input.requestId}-0`))).exists) return true;
    for (const session of planned) {
      transaction.create(collection.doc(session.id), session);
      if (mode === "link") writeMeetingLink(context, transaction, session.id, input.meetingUrl);
    }
    return false;
  });
  return { sessionIds: planned.map(({ id }) => id), isRepetition };
}

/** `session` first, then the later scheduled sessions of its series if `scope` includes them. */
async function listSessionsInScope(
  context: CallerContext,
  transaction: Transaction,
  session: Session,
  scope: SeriesScope,
): Promise<Session[]> {
  if (scope === "one" || session.seriesId === null) return [session];
  const { docs } = await transaction.get(
    getCollection(context, sessions)
      .where("seriesId", "==", session.seriesId)
      .where("status", "==", "scheduled")
      .where("startsAt", ">", session.startsAt),
  );
  return [session, ...docs.map((document) => document.data())];
}

async function deletePresences(
  context: CallerContext,
  transaction: Transaction,
  sessionId: string,
) {
  const query = getCollection(context, presences).where("sessionId", "==", sessionId);
  for (const { ref } of (await transaction.get(query)).docs) transaction.delete(ref);
}

/** Of the details in `input`, only those that the teacher changed reach the later sessions. */
export function updateSession(
  context: CallerContext,
  input: z.output<typeof updateSessionContract.input>,
): Promise<void> {
  return changeOwnedSession(context, input.sessionId, async (transaction, edited) => {
    if (edited.status !== "scheduled") throw new AppError("sessionAlreadyStarted");
    const mode = resolveMode(context, input.meetingUrl);
    const affected = await listSessionsInScope(context, transaction, edited, input.scope);
    const link = await transaction.get(getCollection(context, meetingLinks).doc(edited.id));
    const isLinkChanged = input.meetingUrl !== (link.data()?.url ?? null);
    const isMoved = input.startsAt.getTime() !== edited.startsAt.getTime();
    if (isMoved) {
      const batch = await requireDocument(context, batches, edited.batchId);
      const starts = affected.map((session) => shiftSlot(session, edited, input).startsAt);
      assertValidStarts(context, batch, starts);
    }
    // A join in the former time slot would count as attendance of a `link` session in the new one.
    if (input.startsAt >= getScheduledEnd(edited)) {
      await deletePresences(context, transaction, edited.id);
    }
    for (const session of affected) {
      const isAnnounced = isMoved && session === edited;
      transaction.update(getCollection(context, sessions).doc(session.id), {
        ...shiftSlot(session, edited, input),
        title: input.title === edited.title ? session.title : input.title,
        mode: isLinkChanged ? mode : session.mode,
        lastChange: isAnnounced ? createChange("moved", affected.length) : session.lastChange,
      });
      if (isLinkChanged) writeMeetingLink(context, transaction, session.id, input.meetingUrl);
    }
  });
}

/** Corrects the link of a class that is running at one. `updateSession` does that before the start. */
export function changeMeetingLink(
  context: CallerContext,
  { sessionId, meetingUrl }: z.output<typeof changeMeetingLinkContract.input>,
): Promise<void> {
  return changeOwnedSession(context, sessionId, (transaction, session) => {
    if (session.status !== "live" || session.mode !== "link") throw new AppError("sessionNotLive");
    writeMeetingLink(context, transaction, sessionId, meetingUrl);
  });
}

/** Cancels scheduled sessions, or one that ended early, whose attendance is then withdrawn. */
export function cancelSession(
  context: CallerContext,
  { sessionId, scope }: z.output<typeof cancelSessionContract.input>,
): Promise<void> {
  return changeOwnedSession(context, sessionId, async (transaction, cancelled) => {
    if (cancelled.status === "cancelled") return;
    if (cancelled.status !== "scheduled" && !hasEndedEarly(cancelled)) {
      throw new AppError("sessionAlreadyStarted");
    }
    const affected = await listSessionsInScope(context, transaction, cancelled, scope);
    for (const session of affected) {
      transaction.update(getCollection(context, sessions).doc(session.id), {
        status: "cancelled",
        recording: null,
        isAttendancePending: session.endedAt !== null,
        lastChange: session === cancelled ? createChange("cancelled", affected.length) : null,
      });
    }
  });
}
