import type { Feature } from "../core";

export const announcementsFeature: Feature = {};
