import type { Feature } from "../core";

export const onlineTestsFeature: Feature = {};
