import { AppError, joinIds } from "@tarang/domain/common";
import {
  getAutoCloseAt,
  getSessionPhase,
  isConnectedAt,
  meetingLinks,
  OPEN_STATUSES,
  presences,
  sessions,
  type Presence,
  type Session,
} from "@tarang/domain/sessions";
import {
  getCollection,
  listDocuments,
  processEach,
  requireDocument,
  runTransaction,
  type CallerContext,
  type Context,
} from "../core";
import { requireActiveEnrollment } from "../courses";
import { changeOwnedSession } from "./access";

/** Bounds the presence document. Past it, the oldest intervals no longer count. */
const MAX_EARLIER_INTERVAL_COUNT = 200;

interface SessionInput {
  sessionId: string;
}

function assertJoinable(session: Session, now: Date): void {
  const phase = getSessionPhase(session, now);
  if (phase === "upcoming") throw new AppError("sessionNotOpen");
  if (phase === "over") throw new AppError("sessionOver");
}

async function getEntry(context: Context, session: Session) {
  if (session.mode === "call") return { meetingUrl: null };
  return { meetingUrl: (await requireDocument(context, meetingLinks, session.id)).url };
}

function createEndPatch(session: Session, endedAt: Date) {
  return {
    status: "ended" as const,
    endedAt,
    isAttendancePending: true,
    isAttendanceConfirmed: session.mode === "call",
  };
}

export async function startSession(context: CallerContext, { sessionId }: SessionInput) {
  const started = await changeOwnedSession(context, sessionId, (transaction, session) => {
    const startedAt = context.getNow();
    assertJoinable(session, startedAt);
    if (session.status === "scheduled") {
      const reference = getCollection(context, sessions).doc(sessionId);
      transaction.update(reference, { status: "live", startedAt });
    }
    return session;
  });
  return getEntry(context, started);
}

export function endSession(context: CallerContext, { sessionId }: SessionInput): Promise<void> {
  return changeOwnedSession(context, sessionId, (transaction, session) => {
    if (session.endedAt !== null) return;
    if (session.status !== "live") throw new AppError("sessionNotLive");
    const reference = getCollection(context, sessions).doc(sessionId);
    transaction.update(reference, createEndPatch(session, context.getNow()));
  });
}

/** Continues the interval that another phone keeps open, or closes the last one and opens another. */
function recordJoin(previous: Presence | undefined, now: Date) {
  if (!previous) return { joinedAt: now, earlierIntervals: [] };
  const { joinedAt, lastSeenAt, earlierIntervals } = previous;
  if (isConnectedAt(previous, now)) return { joinedAt, earlierIntervals };
  const intervals = [...earlierIntervals, { from: joinedAt, to: lastSeenAt }];
  return { joinedAt: now, earlierIntervals: intervals.slice(-MAX_EARLIER_INTERVAL_COUNT) };
}

export async function joinSession(context: CallerContext, { sessionId }: SessionInput) {
  const { caller } = context;
  const session = await requireDocument(context, sessions, sessionId);
  await requireActiveEnrollment(context, session.batchId);
  const now = context.getNow();
  assertJoinable(session, now);
  const reference = getCollection(context, presences).doc(joinIds(sessionId, caller.id));
  await runTransaction(context, async (transaction) => {
    transaction.set(reference, {
      ...recordJoin((await transaction.get(reference)).data(), now),
      id: reference.id,
      sessionId,
      studentId: caller.id,
      studentName: caller.name,
      lastSeenAt: now,
      hasLeft: false,
    });
  });
  return getEntry(context, session);
}

/** A `link` class can take place although the teacher never tapped Start. */
async function wasHeld(context: Context, session: Session): Promise<boolean> {
  if (session.status === "live") return true;
  if (session.mode === "call") return false;
  const joins = getCollection(context, presences).where("sessionId", "==", session.id).limit(1);
  return !(await joins.get()).empty;
}

function closeIfOverdue(context: Context, sessionId: string): Promise<void> {
  const reference = getCollection(context, sessions).doc(sessionId);
  return runTransaction(context, async (transaction) => {
    const session = (await transaction.get(reference)).data();
    if (!session || !OPEN_STATUSES.includes(session.status)) return;
    const closeAt = getAutoCloseAt(session);
    if (closeAt > context.getNow()) return;
    if (await wasHeld(context, session)) {
      const startedAt = session.startedAt ?? session.startsAt;
      transaction.update(reference, { ...createEndPatch(session, closeAt), startedAt });
    } else {
      transaction.update(reference, { status: "cancelled" });
    }
  });
}

/** Ends the sessions that the teacher never ended, and cancels those that never took place. */
export async function closeOverdueSessions(context: Context): Promise<void> {
  const now = context.getNow();
  const begun = await listDocuments(
    getCollection(context, sessions)
      .where("status", "in", OPEN_STATUSES)
      .where("startsAt", "<=", now),
  );
  const overdue = begun.filter((session) => getAutoCloseAt(session) <= now);
  await processEach(overdue, ({ id }) => closeIfOverdue(context, id));
}
