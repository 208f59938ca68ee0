import type * as en from "../en/assignments";

export const assignments: typeof en.assignments = {};

export const assignmentsErrors: typeof en.assignmentsErrors = {};
