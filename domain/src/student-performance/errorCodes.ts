export type StudentPerformanceErrorCode = never;
