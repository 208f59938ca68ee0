import type { Feature } from "../core";

export const recordingsFeature: Feature = {};
