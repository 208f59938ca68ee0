import { z } from "zod";
import { defineCollection, titleSchema, type Target } from "../common";

export const ANNOUNCEMENT_KINDS = ["update", "exam", "special", "session", "course"] as const;
export type AnnouncementKind = (typeof ANNOUNCEMENT_KINDS)[number];

export const MAX_ANNOUNCEMENT_LENGTH = 1000;

export type AnnouncementTarget = Extract<
  Target,
  { name: "Test" | "Session" | "Material" | "Course" }
>;

export interface AnnouncementLink {
  target: AnnouncementTarget;
  /** The target's title at the time of posting. */
  title: string;
}

/**
 * A post has one announcement per batch, so that the rules can check an enrollment. The id is
 * `{postId}_{batchId}`.
 */
export interface Announcement {
  id: string;
  postId: string;
  batchId: string;
  teacherId: string;
  isForAllBatches: boolean;
  kind: AnnouncementKind;
  title: string;
  body: string;
  link: AnnouncementLink | null;
  createdAt: Date;
}

export const announcements = defineCollection<Announcement>("announcements");

/** What the teacher writes, and can edit after posting. */
export const announcementContentSchema = z.object({
  kind: z.enum(ANNOUNCEMENT_KINDS),
  title: titleSchema,
  body: z.string().trim().min(1).max(MAX_ANNOUNCEMENT_LENGTH),
});
export type AnnouncementContent = z.infer<typeof announcementContentSchema>;
