export type ProfileErrorCode = "exportTooLarge";
