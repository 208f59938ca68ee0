import type * as en from "../en/studentPerformance";

export const studentPerformance: typeof en.studentPerformance = {};

export const studentPerformanceErrors: typeof en.studentPerformanceErrors = {};
