import { z } from "zod";
import { chapterSchema, defineCollection, defineContract, idSchema } from "../common";

export const MAX_DOUBT_IMAGE_COUNT = 3;
export const MAX_DOUBT_TEXT_LENGTH = 2000;
export const MAX_QUOTED_QUESTION_LENGTH = 5000;
const MIN_DOUBT_TEXT_LENGTH = 10;

export type DoubtStatus = "open" | "answered" | "resolved";

/** A test question that the doubt is about. */
export interface QuotedQuestion {
  text: string;
  imageKey: string | null;
}

/** The fields that the server derives from replies, resolving and reopening. */
export interface DoubtState {
  status: DoubtStatus;
  /** The student came back after an answer. Such a doubt leads the teacher's inbox. */
  isFollowUp: boolean;
  /** When the doubt last became `open`. */
  waitingSince: Date;
  /** The time of the last reply, resolving or reopening that `status` reflects. */
  updatedAt: Date;
}

/** Created and deleted by the student. Only the server changes it. */
export interface Doubt extends DoubtState {
  id: string;
  batchId: string;
  teacherId: string;
  studentId: string;
  studentName: string;
  chapter: string;
  text: string | null;
  imageKeys: string[];
  question: QuotedQuestion | null;
  createdAt: Date;
}

export const doubts = defineCollection<Doubt>("doubts");

/** Written by its author: the doubt's student or teacher. */
export interface DoubtReply {
  id: string;
  doubtId: string;
  authorId: string;
  authorName: string;
  text: string | null;
  imageKeys: string[];
  createdAt: Date;
}

export const doubtReplies = defineCollection<DoubtReply>("doubtReplies");

export const doubtFormSchema = z.object({
  batchId: z.string().min(1),
  chapter: chapterSchema,
  text: z.string().trim().max(MAX_DOUBT_TEXT_LENGTH),
});

/** A doubt needs a photo, a test question or at least ten characters of text. */
export function hasDoubtContent(draft: {
  text: string;
  imageCount: number;
  hasQuestion: boolean;
}): boolean {
  return (
    draft.imageCount > 0 || draft.hasQuestion || draft.text.trim().length >= MIN_DOUBT_TEXT_LENGTH
  );
}

export const setDoubtResolvedContract = defineContract({
  name: "setDoubtResolved",
  access: ["student", "teacher"],
  input: z.object({ doubtId: idSchema, isResolved: z.boolean() }),
  output: z.void(),
  errors: [],
  maxCallsPerHour: 200,
});
