import type { Feature } from "../core";

export const studentPerformanceFeature: Feature = {};
