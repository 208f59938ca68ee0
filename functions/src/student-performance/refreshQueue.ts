import { addDuration, defineCollection } from "@tarang/domain/common";
import { getCollection, listDocuments, processEach, runTransaction, type Context } from "../core";
import { refreshBatch } from "./refreshBatch";

/** Longer than the job's timeout, so that only a crashed refresh is taken over. */
const LEASE_MIN = 10;
const RETRY_DELAY_MIN = 1;
const MAX_BATCHES_PER_RUN = 20;

/** A batch whose figures have to be rebuilt at `runAt`. It has the batch's id. */
interface RefreshRequest {
  id: string;
  /** A source has changed since the last refresh began. */
  isStale: boolean;
  /** While set, `runAt` is the end of the lease. */
  isRunning: boolean;
  runAt: Date;
}

export const refreshRequests = defineCollection<RefreshRequest>("performanceRefreshes");

/** Changes that arrive together, such as a class's attendance, cost one write and one refresh. */
export async function requestRefresh(context: Context, batchId: string): Promise<void> {
  const reference = getCollection(context, refreshRequests).doc(batchId);
  if ((await reference.get()).data()?.isStale) return;
  await runTransaction(context, async (transaction) => {
    const request = (await transaction.get(reference)).data();
    if (request?.isStale) return;
    const isRunning = request?.isRunning ?? false;
    const runAt = request?.isRunning ? request.runAt : context.getNow();
    transaction.set(reference, { id: batchId, isStale: true, isRunning, runAt });
  });
}

function acquireLease(context: Context, batchId: string): Promise<boolean> {
  const reference = getCollection(context, refreshRequests).doc(batchId);
  return runTransaction(context, async (transaction) => {
    const request = (await transaction.get(reference)).data();
    if (!request || request.runAt > context.getNow()) return false;
    const runAt = addDuration(context.getNow(), { minutes: LEASE_MIN });
    transaction.update(reference, { isStale: false, isRunning: true, runAt });
    return true;
  });
}

function releaseLease(context: Context, batchId: string, nextRunAt: Date | null): Promise<void> {
  const reference = getCollection(context, refreshRequests).doc(batchId);
  return runTransaction(context, async (transaction) => {
    const isStale = (await transaction.get(reference)).data()?.isStale ?? false;
    const runAt = isStale ? context.getNow() : nextRunAt;
    if (runAt === null) transaction.delete(reference);
    else transaction.set(reference, { id: batchId, isStale, isRunning: false, runAt });
  });
}

/** Refreshes one batch if its request is due and no other run holds it. */
export async function runRefresh(context: Context, batchId: string): Promise<void> {
  if (!(await acquireLease(context, batchId))) return;
  let nextRunAt: Date | null = addDuration(context.getNow(), { minutes: RETRY_DELAY_MIN });
  try {
    nextRunAt = await refreshBatch(context, batchId);
  } finally {
    await releaseLease(context, batchId, nextRunAt);
  }
}

export async function refreshPerformance(context: Context): Promise<void> {
  const dueRequests = await listDocuments(
    getCollection(context, refreshRequests)
      .where("runAt", "<=", context.getNow())
      .orderBy("runAt")
      .limit(MAX_BATCHES_PER_RUN),
  );
  await processEach(dueRequests, ({ id }) => runRefresh(context, id));
}
