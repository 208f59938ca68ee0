export type ProfileErrorCode = never;
