import { toCalendarDate } from "@tarang/domain/common";
import { feePlans, getFeeSchedule, saveFeePlanContract } from "@tarang/domain/fees";
import { combineQueries, mapQuery, useCallableAction, useDocument } from "../../../lib/query";
import { getServerNow } from "../../../lib/serverClock";
import { useBatch, useCourse } from "../../courses";

/** A batch with its plan, and the `schedule` of a student who enrolls today. Null if it is gone. */
export function useBatchPricing(batchId: string) {
  const batchQuery = useBatch(batchId);
  const query = combineQueries({
    batch: batchQuery,
    course: useCourse(batchQuery.data?.courseId ?? null),
    plan: useDocument(feePlans, batchId),
  });
  // Without a batch there is no course to read, so `query` would never have data.
  if (batchQuery.data === null) return mapQuery(batchQuery, () => null);
  return mapQuery(query, ({ batch, course, plan }) => {
    if (!batch || !course) return null;
    const { priceMinor } = course;
    const today = toCalendarDate(getServerNow(), batch.timeZone);
    const schedule = getFeeSchedule({ plan, priceMinor, startDate: batch.startDate, today });
    return { batch, plan, priceMinor, today, schedule };
  });
}

export type BatchPricing = NonNullable<ReturnType<typeof useBatchPricing>["data"]>;

export function useSaveFeePlan() {
  return useCallableAction(saveFeePlanContract, { invalidates: [feePlans] });
}
