import type * as en from "../en/onlineTests";

export const onlineTests: typeof en.onlineTests = {};

export const onlineTestsErrors: typeof en.onlineTestsErrors = {};
