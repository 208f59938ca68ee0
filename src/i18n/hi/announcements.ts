import type * as en from "../en/announcements";

export const announcements: typeof en.announcements = {};

export const announcementsErrors: typeof en.announcementsErrors = {};
