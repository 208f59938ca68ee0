import type { Feature } from "../core";

export const parentsFeature: Feature = {};
