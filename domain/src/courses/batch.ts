import { defineCollection, toCalendarDate } from "../common";

export interface Batch {
  id: string;
  courseId: string;
  courseTitle: string;
  teacherId: string;
  teacherName: string;
  name: string;
  /** Calendar dates in `timeZone`, both inclusive. */
  startDate: string;
  endDate: string;
  timeZone: string;
  createdAt: Date;
}

export const batches = defineCollection<Batch>("batches");

export function hasBatchEnded(batch: Pick<Batch, "endDate" | "timeZone">, now: Date): boolean {
  return toCalendarDate(now, batch.timeZone) > batch.endDate;
}
