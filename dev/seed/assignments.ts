import type { SeedStep } from "./demoClass";

export const seedAssignments: SeedStep = () => Promise.resolve();
