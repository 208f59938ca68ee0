import { z } from "zod";
import { defineCollection } from "../common";
import type { Attachment } from "../files";

export const MAX_SUBMISSION_FILE_COUNT = 10;
export const MAX_COMMENT_LENGTH = 1000;
export const MAX_FEEDBACK_LENGTH = 2000;

/** The teacher's drawing on a copy of one submitted photo. */
export interface Correction {
  originalKey: string;
  fileKey: string;
}

/** Written only by the server. The id is `{assignmentId}_{studentId}`. */
export interface Submission {
  id: string;
  assignmentId: string;
  assignmentTitle: string;
  dueAt: Date;
  maxMarks: number;
  batchId: string;
  batchName: string;
  teacherId: string;
  studentId: string;
  studentName: string;
  attachments: Attachment[];
  corrections: Correction[];
  /** The keys of `attachments` and `corrections`, by which the file policy finds the submission. */
  fileKeys: string[];
  comment: string;
  /** The server's time of the last replacement. */
  submittedAt: Date;
  late: boolean;
  status: "submitted" | "graded";
  marks: number | null;
  feedback: string | null;
  gradedAt: Date | null;
}

export const submissions = defineCollection<Submission>("submissions");

export function isLate(submittedAt: Date, dueAt: Date): boolean {
  return submittedAt > dueAt;
}

/** Marks from 0 to `maxMarks`. */
export function createMarksSchema(maxMarks: number) {
  return z.number().min(0).max(maxMarks);
}

export const feedbackSchema = z.string().trim().max(MAX_FEEDBACK_LENGTH);

/** The grading form's fields, as typed. Marks have at most two decimals. */
export function createGradeFormSchema(maxMarks: number) {
  return z.object({
    marks: z
      .string()
      .trim()
      .regex(/^-?(\d{1,9}(\.\d{0,2})?|\.\d{1,2})$/, "gradeInvalid")
      .transform(Number)
      .pipe(createMarksSchema(maxMarks)),
    feedback: feedbackSchema,
  });
}

export type AssignmentStatus = "pending" | "overdue" | "submitted" | "graded";

/** Where one student stands on an assignment. */
export function getAssignmentStatus(
  dueAt: Date,
  submission: Pick<Submission, "status"> | null,
  now: Date,
): AssignmentStatus {
  if (submission) return submission.status;
  return isLate(now, dueAt) ? "overdue" : "pending";
}
