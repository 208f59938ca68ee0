import type * as en from "../en/testBuilder";

export const testBuilder: typeof en.testBuilder = {};

export const testBuilderErrors: typeof en.testBuilderErrors = {};
