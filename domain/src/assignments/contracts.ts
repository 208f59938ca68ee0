import { z } from "zod";
import { defineContract, idSchema } from "../common";
import { attachmentSchema } from "../files";
import type { Assignment } from "./assignment";
import {
  feedbackSchema,
  MAX_COMMENT_LENGTH,
  MAX_SUBMISSION_FILE_COUNT,
  type Submission,
} from "./submission";

/** An assignment with one student's result. It holds no brief and no files. */
export interface StudentAssignment extends Pick<
  Assignment,
  "id" | "batchId" | "title" | "dueAt" | "maxMarks"
> {
  studentId: string;
  submission: Pick<Submission, "status" | "late" | "marks"> | null;
}

export interface AssignmentProgress {
  submittedCount: number;
  totalCount: number;
}

export interface MissingStudent {
  id: string;
  name: string;
}

export const submitAssignmentContract = defineContract({
  name: "submitAssignment",
  access: ["student"],
  input: z.object({
    assignmentId: idSchema,
    attachments: z.array(attachmentSchema).min(1).max(MAX_SUBMISSION_FILE_COUNT),
    comment: z.string().trim().max(MAX_COMMENT_LENGTH),
  }),
  output: z.custom<{ late: boolean }>(),
  errors: ["notEnrolled", "submissionGraded"],
});

export const gradeSubmissionContract = defineContract({
  name: "gradeSubmission",
  access: ["teacher"],
  input: z.object({
    submissionId: idSchema,
    /** Identifies the version that the teacher looked at. */
    submittedAt: z.date(),
    marks: z.number().multipleOf(0.01),
    feedback: feedbackSchema,
    corrections: z
      .array(z.object({ originalKey: idSchema, fileKey: idSchema }))
      .max(MAX_SUBMISSION_FILE_COUNT),
  }),
  output: z.void(),
  errors: ["gradeOutOfRange", "submissionReplaced"],
  maxCallsPerHour: 600,
});

export const listMissingStudentsContract = defineContract({
  name: "listMissingStudents",
  access: ["teacher"],
  input: z.object({ assignmentId: idSchema }),
  output: z.custom<MissingStudent[]>(),
  errors: [],
});

/** Rules cannot tell which ward a parent's query of a batch is about, so a function reads it. */
export const listStudentAssignmentsContract = defineContract({
  name: "listStudentAssignments",
  access: ["student", "parent"],
  input: z.object({ studentId: idSchema, scope: z.enum(["pending", "all"]) }),
  output: z.custom<StudentAssignment[]>(),
  errors: [],
});

export const getAssignmentProgressContract = defineContract({
  name: "getAssignmentProgress",
  access: ["student", "parent", "teacher"],
  input: z.object({ studentId: idSchema }),
  output: z.custom<AssignmentProgress>(),
  errors: [],
});
