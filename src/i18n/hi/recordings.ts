import type * as en from "../en/recordings";

export const recordings: typeof en.recordings = {};

export const recordingsErrors: typeof en.recordingsErrors = {};
