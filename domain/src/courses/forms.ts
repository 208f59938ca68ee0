import { z } from "zod";
import { calendarDateSchema, rupeesTextSchema, titleSchema } from "../common";

const MAX_DESCRIPTION_LENGTH = 2000;

export const courseFormSchema = z.object({
  title: titleSchema,
  description: z.string().trim().max(MAX_DESCRIPTION_LENGTH),
  priceMinor: rupeesTextSchema,
  published: z.boolean(),
});
export type CourseDetails = z.output<typeof courseFormSchema>;

export const batchFormSchema = z
  .object({ name: titleSchema, startDate: calendarDateSchema, endDate: calendarDateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ["endDate"],
    error: "endBeforeStart",
  });
export type BatchDetails = z.output<typeof batchFormSchema>;
