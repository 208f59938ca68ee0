import type { DoubtsErrorCode } from "@tarang/domain/doubts";

export const doubts = {};

export const doubtsErrors: Record<DoubtsErrorCode, string> = {};
