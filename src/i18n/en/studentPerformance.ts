import type { StudentPerformanceErrorCode } from "@tarang/domain/student-performance";

export const studentPerformance = {};

export const studentPerformanceErrors: Record<StudentPerformanceErrorCode, string> = {};
