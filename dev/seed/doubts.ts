import type { SeedStep } from "./demoClass";

export const seedDoubts: SeedStep = () => Promise.resolve();
