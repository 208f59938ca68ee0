import { z } from "zod";
import { addDuration, defineCollection, titleSchema } from "../common";
import type { Enrollment } from "../courses";
import type { Attachment } from "../files";

export const MAX_BRIEF_LENGTH = 4000;
export const MAX_BRIEF_FILE_COUNT = 5;
const MAX_ASSIGNMENT_MARKS = 1000;
const REMINDER_LEAD_HOURS = 24;

/** Written by the teacher who owns the batch. */
export interface Assignment {
  id: string;
  batchId: string;
  teacherId: string;
  title: string;
  brief: string;
  attachments: Attachment[];
  /** The keys of `attachments`, by which the file policy finds the assignment. */
  fileKeys: string[];
  dueAt: Date;
  maxMarks: number;
  /** When the due reminder is sent. The job clears it. */
  remindAt: Date | null;
  /** Set by the server with the first grade. `maxMarks` is fixed from then on. */
  hasGrades: boolean;
  createdAt: Date;
}

export const assignments = defineCollection<Assignment>("assignments");

/** The editor's fields, as typed. */
export const assignmentFormSchema = z.object({
  batchId: z.string().min(1),
  title: titleSchema,
  brief: z.string().trim().max(MAX_BRIEF_LENGTH),
  dueAt: z.date(),
  maxMarks: z
    .string()
    .trim()
    .regex(/^\d{1,9}$/)
    .transform(Number)
    .pipe(z.number().min(1).max(MAX_ASSIGNMENT_MARKS)),
});
export type AssignmentDetails = z.output<typeof assignmentFormSchema>;

/** Work that was due before this instant, when the student joined, is not expected of them. */
export function getExpectedFrom({ activatedAt, joinedAt }: Enrollment): Date {
  return activatedAt ?? joinedAt;
}

/** A day before `dueAt`, or halfway to it if it was set less than two days ahead. */
export function getAssignmentReminderTime(dueAt: Date, setAt: Date): Date {
  const dayBeforeMs = addDuration(dueAt, { hours: -REMINDER_LEAD_HOURS }).getTime();
  const halfwayMs = Math.floor((setAt.getTime() + dueAt.getTime()) / 2);
  return new Date(Math.max(dayBeforeMs, halfwayMs));
}
