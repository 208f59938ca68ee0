import type { SeedStep } from "./demoClass";

export const seedAnnouncements: SeedStep = () => Promise.resolve();
