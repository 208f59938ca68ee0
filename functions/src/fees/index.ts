import type { Feature } from "../core";

export const feesFeature: Feature = {};
