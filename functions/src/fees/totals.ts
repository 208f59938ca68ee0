import {
  DEFAULT_TIME_ZONE,
  toCalendarDate,
  type Collection,
  type Entity,
} from "@tarang/domain/common";
import {
  COLLECTED_STATUSES,
  feeDues,
  payments,
  type FeeDue,
  type FeeTotals,
} from "@tarang/domain/fees";
import { AggregateField, type Query } from "firebase-admin/firestore";
import { countDocuments, getCollection, type CallerContext } from "../core";
import { requireOwnedBatch } from "../courses";

async function sumDues(query: Query<FeeDue>) {
  const totals = { count: AggregateField.count(), amountMinor: AggregateField.sum("amountMinor") };
  return (await query.aggregate(totals).get()).data();
}

/** Aggregation queries cost one read per 1,000 documents, and cannot drift as a counter can. */
export async function getFeeTotals(
  context: CallerContext,
  { batchId }: { batchId: string | null },
): Promise<FeeTotals> {
  if (batchId !== null) await requireOwnedBatch(context, batchId);

  function queryOwned<T extends Entity>(collection: Collection<T>): Query<T> {
    const query = getCollection(context, collection).where("teacherId", "==", context.caller.id);
    return batchId === null ? query : query.where("batchId", "==", batchId);
  }

  const openDues = queryOwned(feeDues).where("isOpen", "==", true);
  const [collected, open, overdue, claimCount, refundCount] = await Promise.all([
    sumDues(queryOwned(feeDues).where("status", "in", COLLECTED_STATUSES)),
    sumDues(openDues),
    sumDues(openDues.where("dueDate", "<", toCalendarDate(context.getNow(), DEFAULT_TIME_ZONE))),
    countDocuments(queryOwned(payments).where("status", "==", "claimed")),
    countDocuments(queryOwned(payments).where("refundStatus", "==", "needed")),
  ]);
  return {
    collectedMinor: collected.amountMinor,
    openMinor: open.amountMinor,
    overdueMinor: overdue.amountMinor,
    openCount: open.count,
    overdueCount: overdue.count,
    claimCount,
    refundCount,
  };
}
