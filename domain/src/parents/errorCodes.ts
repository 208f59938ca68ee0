export type ParentsErrorCode = never;
