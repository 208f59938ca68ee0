import { toCalendarDate } from "@tarang/domain/common";
import type { Batch, Course } from "@tarang/domain/courses";
import { feePlans, getFeeSchedule, sumAmounts } from "@tarang/domain/fees";
import { useDocument } from "../../../lib/query";
import { getServerNow } from "../../../lib/serverClock";

/** The total of the batch's own fee plan, and the course's price until that is known. */
export function useBatchFeeMinor({ priceMinor }: Course, batch: Batch | undefined): number {
  const plan = useDocument(feePlans, batch?.id ?? null).data ?? null;
  if (!batch) return priceMinor;
  const today = toCalendarDate(getServerNow(), batch.timeZone);
  return sumAmounts(getFeeSchedule({ plan, priceMinor, startDate: batch.startDate, today }));
}
