import type { SeedStep } from "./demoClass";

export const seedParentLinks: SeedStep = () => Promise.resolve();
