import type { SeedStep } from "./demoClass";

export const seedRecordings: SeedStep = () => Promise.resolve();
