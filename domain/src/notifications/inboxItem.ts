import { defineCollection, type Language, type Target } from "../common";

/** What a user can mute separately. */
export const NOTIFICATION_CATEGORIES = [
  "announcements",
  "classes",
  "tests",
  "assignments",
  "material",
  "doubts",
  "fees",
  "chat",
  "account",
] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

/** A notice in every language, so that the inbox follows a change of language. */
export type NoticeText = Record<Language, { title: string; body: string }>;

/** Written only by the server. The id is `{hash of the notice id}_{userId}`. */
export interface InboxItem {
  id: string;
  userId: string;
  category: NotificationCategory;
  text: NoticeText;
  target: Target;
  /** The user whom the text names. The item is purged with that account. */
  subjectUserId: string | null;
  isRead: boolean;
  createdAt: Date;
}

export const inboxItems = defineCollection<InboxItem>("inboxItems");

/** A job deletes older items, read or not. */
export const INBOX_RETENTION_DAYS = 180;
