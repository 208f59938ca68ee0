export type AnnouncementsErrorCode = never;
