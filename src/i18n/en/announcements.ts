import type { AnnouncementsErrorCode } from "@tarang/domain/announcements";

export const announcements = {};

export const announcementsErrors: Record<AnnouncementsErrorCode, string> = {};
