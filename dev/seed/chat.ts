import type { SeedStep } from "./demoClass";

export const seedChat: SeedStep = () => Promise.resolve();
