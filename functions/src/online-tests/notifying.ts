import { parentLinks } from "@tarang/domain/auth";
import { addDuration } from "@tarang/domain/common";
import {
  getNextReminderTime,
  listTestReminders,
  onlineTests,
  type Attempt,
  type OnlineTest,
} from "@tarang/domain/online-tests";
import { chunk, difference, isEqual } from "es-toolkit";
import {
  getCollection,
  getDocument,
  listDocuments,
  processConcurrently,
  processEach,
  requireInTransaction,
  runTransaction,
  type Change,
  type Context,
} from "../core";
import { listActiveStudentIds } from "../courses";
import { notifyUsers } from "../notifications";
import {
  createCancelledNotice,
  createMovedNotice,
  createPublishedNotice,
  createReminderNotice,
  createResultNotice,
  createWardResultNotice,
} from "./notices";
import { iterateSubmittedAttempts, queryAttempts } from "./testStore";

const MAX_RESULT_NOTICE_AGE = { days: 7 };
const MAX_IN_FILTER_SIZE = 30;

function createScheduleNotice(test: OnlineTest) {
  if (test.status === "cancelled") return createCancelledNotice(test);
  return test.scheduleVersion === 1 ? createPublishedNotice(test) : createMovedNotice(test);
}

/** Tells the batch of a new, moved or cancelled test. */
export async function announceSchedule(context: Context, change: Change<OnlineTest>) {
  const { before, after } = change;
  if (before?.status === after?.status && before?.scheduleVersion === after?.scheduleVersion)
    return;
  const test = await getDocument(context, onlineTests, change.id);
  if (test === null || test.closesAt <= context.getNow()) return;
  await notifyUsers(context, createScheduleNotice(test), () =>
    listActiveStudentIds(context, test.batchId),
  );
}

async function listStudentIdsWithAttempt(context: Context, testId: string): Promise<string[]> {
  const { docs } = await queryAttempts(context, testId).select("studentId").get();
  return docs.map((document) => document.get("studentId") as string);
}

/** Sends only the latest due reminder, so that an outage is not followed by a stale one. */
async function sendReminder(context: Context, test: OnlineTest, now: Date): Promise<void> {
  const reminder = listTestReminders(test).findLast(({ dueAt }) => dueAt <= now);
  if (!reminder || test.closesAt <= now) return;
  await notifyUsers(context, createReminderNotice(test, reminder), async () =>
    difference(
      await listActiveStudentIds(context, test.batchId),
      await listStudentIdsWithAttempt(context, test.id),
    ),
  );
}

async function notifyParents(context: Context, rankedAttempts: Attempt[]): Promise<void> {
  const studentIds = rankedAttempts.map(({ studentId }) => studentId);
  const links = await listDocuments(
    getCollection(context, parentLinks).where("studentId", "in", studentIds),
  );
  await processConcurrently(rankedAttempts, async (attempt) => {
    const parentIds = links
      .filter(({ studentId }) => studentId === attempt.studentId)
      .map(({ parentId }) => parentId);
    if (parentIds.length === 0) return;
    await notifyUsers(context, createWardResultNotice(attempt), () => parentIds);
  });
}

async function announceResult(context: Context, test: OnlineTest, now: Date): Promise<void> {
  if (addDuration(test.closesAt, MAX_RESULT_NOTICE_AGE) < now) return;
  await notifyUsers(context, createResultNotice(test), () =>
    listStudentIdsWithAttempt(context, test.id),
  );
  for await (const page of iterateSubmittedAttempts(context, test.id)) {
    await processEach(chunk(page, MAX_IN_FILTER_SIZE), (group) => notifyParents(context, group));
  }
}

/** Leaves a test that was rescheduled or ranked meanwhile, as that set its next notice. */
function scheduleNextNotice(context: Context, notified: OnlineTest, now: Date): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const test = await requireInTransaction(context, transaction, onlineTests, notified.id);
    if (!isEqual(test.noticeDueAt, notified.noticeDueAt) || test.status !== notified.status) return;
    transaction.update(getCollection(context, onlineTests).doc(test.id), {
      noticeDueAt: getNextReminderTime(test, now),
    });
  });
}

export async function sendDueTestNotices(context: Context): Promise<void> {
  const now = context.getNow();
  const dueTests = await listDocuments(
    getCollection(context, onlineTests).where("noticeDueAt", "<=", now),
  );
  await processEach(dueTests, async (test) => {
    await (test.status === "ranked" ? announceResult : sendReminder)(context, test, now);
    await scheduleNextNotice(context, test, now);
  });
}
