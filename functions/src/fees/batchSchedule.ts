import { addDuration, defineCollection } from "@tarang/domain/common";
import { batches, enrollments, hasBatchEnded, type Batch } from "@tarang/domain/courses";
import { feeDues } from "@tarang/domain/fees";
import { DateTime } from "luxon";
import {
  getCollection,
  getDocument,
  listDocuments,
  processConcurrently,
  processEach,
  updateAll,
  type Change,
  type Context,
} from "../core";
import { findLedger, readDocument, runInTransaction, saveLedger, writeDocument } from "./ledger";
import { notifyBatchStart } from "./notifying";

/** The work that a batch's dates call for, so that the jobs need not scan batches. The id is the batch's. */
interface BatchSchedule {
  id: string;
  remindAt: Date | null;
  expireAt: Date | null;
}

export const batchSchedules = defineCollection<BatchSchedule>("batchSchedules");

const START_REMINDER_LEAD_HOURS = 6;
const MAX_BATCHES_PER_RUN = 20;

function getStartOfDay(date: string, timeZone: string): Date {
  return DateTime.fromISO(date, { zone: timeZone }).toJSDate();
}

/** The reminder goes out at 6 pm on the eve of the first day. */
function buildSchedule({ id, startDate, endDate, timeZone }: Batch, now: Date): BatchSchedule {
  const startsAt = getStartOfDay(startDate, timeZone);
  return {
    id,
    remindAt: startsAt > now ? addDuration(startsAt, { hours: -START_REMINDER_LEAD_HOURS }) : null,
    expireAt: addDuration(getStartOfDay(endDate, timeZone), { days: 1 }),
  };
}

/** Expires the enrollments of a batch that has ended, and revives those of an extended one. */
async function refreshEnrollments(context: Context, batch: Batch): Promise<void> {
  const staleStatuses = hasBatchEnded(batch, context.getNow())
    ? ["active", "pending_payment"]
    : ["expired"];
  const staleEnrollments = await listDocuments(
    getCollection(context, enrollments)
      .where("batchId", "==", batch.id)
      .where("status", "in", staleStatuses),
  );
  await processConcurrently(staleEnrollments, (enrollment) =>
    runInTransaction(context, async (transactionContext) => {
      const ledger = await findLedger(transactionContext, enrollment);
      if (ledger) saveLedger(transactionContext, ledger);
    }),
  );
}

/** Copies again if the batch was renamed meanwhile, so that the slower of two triggers is harmless. */
async function copyBatchNames(context: Context, batch: Batch): Promise<void> {
  const names = { batchName: batch.name, courseTitle: batch.courseTitle };
  await updateAll(getCollection(context, enrollments).where("batchId", "==", batch.id), names);
  await updateAll(getCollection(context, feeDues).where("batchId", "==", batch.id), names);
  const latest = await getDocument(context, batches, batch.id);
  if (latest && (latest.name !== batch.name || latest.courseTitle !== batch.courseTitle)) {
    await copyBatchNames(context, latest);
  }
}

/** Resolves to the current batch. */
function rescheduleBatch(context: Context, batchId: string): Promise<Batch | null> {
  return runInTransaction(context, async (transactionContext) => {
    const batch = await readDocument(transactionContext, batches, batchId);
    if (batch) {
      writeDocument(transactionContext, batchSchedules, buildSchedule(batch, context.getNow()));
    } else {
      transactionContext.transaction.delete(getCollection(context, batchSchedules).doc(batchId));
    }
    return batch;
  });
}

export async function followBatchChange(
  context: Context,
  { id, before, after }: Change<Batch>,
): Promise<void> {
  const batch = await rescheduleBatch(context, id);
  if (batch === null || before === null || after === null) return;
  if (before.name !== after.name || before.courseTitle !== after.courseTitle)
    await copyBatchNames(context, batch);
  if (before.endDate !== after.endDate) await refreshEnrollments(context, batch);
}

/** Runs `handleBatch` for each batch whose `field` has come, then clears it unless it was rescheduled. */
async function processSchedules(
  context: Context,
  field: "remindAt" | "expireAt",
  handleBatch: (batch: Batch) => Promise<void>,
): Promise<void> {
  const query = getCollection(context, batchSchedules).where(field, "<=", context.getNow());
  await processEach(await listDocuments(query.limit(MAX_BATCHES_PER_RUN)), async (schedule) => {
    const batch = await getDocument(context, batches, schedule.id);
    if (batch) await handleBatch(batch);
    await runInTransaction(context, async (transactionContext) => {
      const latest = await readDocument(transactionContext, batchSchedules, schedule.id);
      if (!latest || latest[field]?.getTime() !== schedule[field]?.getTime()) return;
      writeDocument(transactionContext, batchSchedules, { ...latest, [field]: null });
    });
  });
}

export function expireEnrollments(context: Context): Promise<void> {
  return processSchedules(context, "expireAt", (batch) => refreshEnrollments(context, batch));
}

export function sendBatchStartReminders(context: Context): Promise<void> {
  return processSchedules(context, "remindAt", async (batch) => {
    const now = context.getNow();
    const { remindAt } = buildSchedule(batch, now);
    if (remindAt && remindAt <= now) await notifyBatchStart(context, batch);
  });
}
