import type { Feature } from "../core";

export const chatFeature: Feature = {};
