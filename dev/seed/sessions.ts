import type { SeedStep } from "./demoClass";

export const seedSessions: SeedStep = () => Promise.resolve();
