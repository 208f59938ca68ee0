import type { Feature } from "../core";

export * from "./access";

export const coursesFeature: Feature = {};
