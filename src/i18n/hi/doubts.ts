import type * as en from "../en/doubts";

export const doubts: typeof en.doubts = {};

export const doubtsErrors: typeof en.doubtsErrors = {};
