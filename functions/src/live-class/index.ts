import type { Feature } from "../core";

export const liveClassFeature: Feature = {};
