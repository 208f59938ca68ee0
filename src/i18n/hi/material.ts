import type * as en from "../en/material";

export const material: typeof en.material = {};

export const materialErrors: typeof en.materialErrors = {};
