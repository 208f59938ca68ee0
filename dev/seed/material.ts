import type { SeedStep } from "./demoClass";

export const seedMaterial: SeedStep = () => Promise.resolve();
