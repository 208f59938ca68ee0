import type * as en from "../en/fees";

export const fees: typeof en.fees = {};

export const feesErrors: typeof en.feesErrors = {};
