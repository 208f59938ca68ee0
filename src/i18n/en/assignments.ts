import type { AssignmentsErrorCode } from "@tarang/domain/assignments";

export const assignments = {};

export const assignmentsErrors: Record<AssignmentsErrorCode, string> = {};
