import { addDuration, joinIds } from "@tarang/domain/common";
import { batches, type Batch } from "@tarang/domain/courses";
import type { NoticeText } from "@tarang/domain/notifications";
import {
  CLASS_REMINDER_LEAD_MIN,
  getScheduledEnd,
  OPEN_STATUSES,
  sessions,
  type Session,
} from "@tarang/domain/sessions";
import {
  getCollection,
  getDocument,
  listDocuments,
  processEach,
  type Change,
  type Context,
} from "../core";
import { listActiveStudentIds } from "../courses";
import { notifyUsers } from "../notifications";
import { describeChange, describeReminder } from "./notices";

async function notifyStudents(
  context: Context,
  session: Session,
  noticeId: string,
  describe: (batch: Batch) => NoticeText,
): Promise<void> {
  const batch = await getDocument(context, batches, session.batchId);
  if (batch === null) return;
  await notifyUsers(
    context,
    {
      id: noticeId,
      category: "classes",
      text: describe(batch),
      target: { name: "Session", params: { sessionId: session.id } },
    },
    () => listActiveStudentIds(context, batch.id),
  );
}

/** Sends one notice per request, however many sessions it changed. */
export async function announceScheduleChange(context: Context, { before, after }: Change<Session>) {
  const change = after?.lastChange;
  if (!change || change.id === before?.lastChange?.id) return;
  if (getScheduledEnd(after) < context.getNow()) return;
  // A late delivery must not announce a time that a newer change has replaced.
  const current = await getDocument(context, sessions, after.id);
  if (current?.lastChange?.id !== change.id) return;
  await notifyStudents(context, current, joinIds("schedule", change.id), (batch) =>
    describeChange(current, change, batch),
  );
}

export async function sendClassReminders(context: Context): Promise<void> {
  const now = context.getNow();
  const startingSoon = await listDocuments(
    getCollection(context, sessions)
      .where("status", "in", OPEN_STATUSES)
      .where("startsAt", ">", now)
      .where("startsAt", "<=", addDuration(now, { minutes: CLASS_REMINDER_LEAD_MIN })),
  );
  await processEach(startingSoon, (session) => {
    const noticeId = joinIds("classReminder", session.id, String(session.startsAt.getTime()));
    return notifyStudents(context, session, noticeId, (batch) => describeReminder(session, batch));
  });
}
