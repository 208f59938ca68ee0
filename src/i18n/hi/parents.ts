import type * as en from "../en/parents";

export const parents: typeof en.parents = {};

export const parentsErrors: typeof en.parentsErrors = {};
