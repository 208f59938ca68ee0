import type { SeedStep } from "./demoClass";

export const seedTests: SeedStep = () => Promise.resolve();
