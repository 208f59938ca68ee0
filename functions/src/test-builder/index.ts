import type { Feature } from "../core";

export const testBuilderFeature: Feature = {};
