import type * as en from "../en/liveClass";

export const liveClass: typeof en.liveClass = {};

export const liveClassErrors: typeof en.liveClassErrors = {};
