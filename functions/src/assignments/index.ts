import type { Feature } from "../core";

export const assignmentsFeature: Feature = {};
