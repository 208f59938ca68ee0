import type * as en from "../en/home";

export const home: typeof en.home = {};
