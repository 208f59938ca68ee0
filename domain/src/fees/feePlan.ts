import { range } from "es-toolkit/math/range";
import { sumBy } from "es-toolkit/math/sumBy";
import { DateTime } from "luxon";
import { z } from "zod";
import {
  amountMinorSchema,
  calendarDateSchema,
  defineCollection,
  rupeesTextSchema,
} from "../common";

export const MAX_INSTALMENT_COUNT = 12;
/** ₹1, the least that UPI and card networks transfer. */
export const MIN_DUE_MINOR = 100;

export interface Instalment {
  amountMinor: number;
  dueDate: string;
}

/** The id is the batch's. Without a plan, the fee is one payment of the course's price. */
export interface FeePlan {
  id: string;
  /** Empty for a free batch. */
  instalments: Instalment[];
}

export const feePlans = defineCollection<FeePlan>("feePlans");

function checkDateOrder(instalments: { dueDate: string }[], context: z.RefinementCtx): void {
  instalments.forEach(({ dueDate }, index) => {
    if (dueDate > (instalments[index - 1]?.dueDate ?? "")) return;
    context.addIssue({
      code: "custom",
      message: "instalmentsOutOfOrder",
      path: [index, "dueDate"],
    });
  });
}

const dueAmountSchema = amountMinorSchema.min(MIN_DUE_MINOR, "instalmentTooSmall");

function createInstalmentsSchema<Input>(amountSchema: z.ZodType<number, Input>) {
  return z
    .array(z.object({ amountMinor: amountSchema, dueDate: calendarDateSchema }))
    .max(MAX_INSTALMENT_COUNT)
    .superRefine(checkDateOrder);
}

export const instalmentsSchema = createInstalmentsSchema(dueAmountSchema);

/** Takes each amount as typed rupees. */
export const feePlanFormSchema = z.object({
  instalments: createInstalmentsSchema(rupeesTextSchema.pipe(dueAmountSchema)),
});

export function sumAmounts(items: { amountMinor: number }[]): number {
  return sumBy(items, (item) => item.amountMinor);
}

interface ScheduleTerms {
  plan: FeePlan | null;
  priceMinor: number;
  startDate: string;
  today: string;
}

/** What a student who enrolls `today` has to pay. Nothing falls due before that day. */
export function getFeeSchedule({
  plan,
  priceMinor,
  startDate,
  today,
}: ScheduleTerms): Instalment[] {
  return (plan?.instalments ?? [{ amountMinor: priceMinor, dueDate: startDate }])
    .filter(({ amountMinor }) => amountMinor > 0)
    .map(({ amountMinor, dueDate }) => ({
      amountMinor,
      dueDate: dueDate < today ? today : dueDate,
    }));
}

/** Monthly instalments in whole rupees. The first takes the remainder. */
export function splitMonthly(totalMinor: number, count: number, firstDate: string): Instalment[] {
  const shareMinor = Math.floor(totalMinor / count / MIN_DUE_MINOR) * MIN_DUE_MINOR;
  return range(count).map((index) => ({
    amountMinor: index === 0 ? totalMinor - shareMinor * (count - 1) : shareMinor,
    dueDate: DateTime.fromISO(firstDate).plus({ months: index }).toFormat("yyyy-MM-dd"),
  }));
}
