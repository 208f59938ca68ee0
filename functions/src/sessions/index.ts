import type { Feature } from "../core";

export const sessionsFeature: Feature = {};
