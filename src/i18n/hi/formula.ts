import type * as en from "../en/formula";

export const formula: typeof en.formula = {};
