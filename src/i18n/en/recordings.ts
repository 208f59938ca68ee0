import type { RecordingsErrorCode } from "@tarang/domain/recordings";

export const recordings = {};

export const recordingsErrors: Record<RecordingsErrorCode, string> = {};
