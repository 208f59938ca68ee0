import type { SeedStep } from "./demoClass";

export const seedPeerGroups: SeedStep = () => Promise.resolve();
