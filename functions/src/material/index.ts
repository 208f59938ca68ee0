import type { Feature } from "../core";

export const materialFeature: Feature = {};
