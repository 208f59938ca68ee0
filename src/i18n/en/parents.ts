import type { ParentsErrorCode } from "@tarang/domain/parents";

export const parents = {};

export const parentsErrors: Record<ParentsErrorCode, string> = {};
