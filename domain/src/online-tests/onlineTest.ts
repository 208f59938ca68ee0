import { z } from "zod";
import { addDuration, defineCollection, titleSchema } from "../common";
import type { MarkingGroup } from "./marking";
import { questionListSchema, type Question } from "./question";

export const MAX_DURATION_MIN = 360;
export const MAX_INSTRUCTIONS_LENGTH = 1000;

export const KEY_RELEASES = ["onClose", "onSubmit"] as const;

export const testSettingsSchema = z.object({
  title: titleSchema,
  instructions: z.string().trim().max(MAX_INSTRUCTIONS_LENGTH),
  opensAt: z.date(),
  closesAt: z.date(),
  durationMin: z.int().min(1).max(MAX_DURATION_MIN),
  /** The fraction of a question's marks that a wrong answer deducts, unless it overrides this. */
  negativeMark: z.number().min(0).max(1),
  /** When a student sees the keys and solutions. */
  keyRelease: z.enum(KEY_RELEASES),
});
export type TestSettings = z.infer<typeof testSettingsSchema>;

/** Everything that a teacher decides about a test. */
export const testContentSchema = testSettingsSchema
  .extend({ questions: questionListSchema })
  .refine(({ opensAt, closesAt }) => opensAt < closesAt, {
    error: "closesBeforeOpening",
    path: ["closesAt"],
  });
export type TestContent = z.infer<typeof testContentSchema>;

export interface TestSummary {
  attemptCount: number;
  averageScore: number;
  topScore: number;
}

/** A published test, without its questions. Written only by the server; its batch reads it. */
export interface OnlineTest extends TestSettings {
  id: string;
  batchId: string;
  batchName: string;
  teacherId: string;
  /** Becomes `ranked` once the window has closed and every attempt is scored and ranked. */
  status: "published" | "ranked" | "cancelled";
  questionCount: number;
  maxScore: number;
  markingGroups: MarkingGroup[];
  /** Set by each ranking. */
  summary: TestSummary | null;
  /** Rises after each completed ranking, when every attempt and the report are up to date. */
  rankingCount: number;
  /** Rises with every edit of the published test. */
  paperVersion: number;
  /** The `paperVersion` that the submitted attempts were last scored against. */
  scoredVersion: number;
  /** Rises whenever the window or the duration changes. */
  scheduleVersion: number;
  /** When the scoring job next has work: at the close, or at once after an edit. */
  scoringDueAt: Date | null;
  /** When the next reminder, or the notice of the result, is due. */
  noticeDueAt: Date | null;
  publishedAt: Date;
}

export const onlineTests = defineCollection<OnlineTest>("tests");

/** The questions with their keys. It has the test's id, and only the owning teacher reads it. */
export interface TestPaper {
  id: string;
  batchId: string;
  teacherId: string;
  questions: Question[];
  /** The figures of `questions`, by which a file is traced to its papers. */
  imageKeys: string[];
}

export const testPapers = defineCollection<TestPaper>("testPapers");

/** `closing` lasts from the end of the window until the ranking is complete. */
export type TestPhase = "upcoming" | "open" | "closing" | "ranked" | "cancelled";

export function getTestPhase(
  test: Pick<OnlineTest, "status" | "opensAt" | "closesAt">,
  now: Date,
): TestPhase {
  if (test.status !== "published") return test.status;
  if (now < test.opensAt) return "upcoming";
  return now < test.closesAt ? "open" : "closing";
}

export interface TestReminder {
  kind: "opening" | "closing";
  dueAt: Date;
}

const CLOSING_REMINDER_LEAD_MIN = 30;

/** The closing reminder leaves time for a full attempt. A short window has none. */
export function listTestReminders(
  test: Pick<OnlineTest, "opensAt" | "closesAt" | "durationMin">,
): TestReminder[] {
  const opening: TestReminder = { kind: "opening", dueAt: test.opensAt };
  const dueAt = addDuration(test.closesAt, {
    minutes: -(test.durationMin + CLOSING_REMINDER_LEAD_MIN),
  });
  const earliestDueAt = addDuration(test.opensAt, { minutes: CLOSING_REMINDER_LEAD_MIN });
  return dueAt < earliestDueAt ? [opening] : [opening, { kind: "closing", dueAt }];
}

export function getNextReminderTime(
  test: Pick<OnlineTest, "opensAt" | "closesAt" | "durationMin">,
  now: Date,
): Date | null {
  return listTestReminders(test).find(({ dueAt }) => dueAt > now)?.dueAt ?? null;
}
