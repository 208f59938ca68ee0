import { readdirSync } from "node:fs";
import { join } from "node:path";

const features = readdirSync("tests/access").map(
  (name) => jest.requireActual(join(process.cwd(), "tests/access", name)).access,
);

/** Every feature's rows together. */
export const accessMatrix = {
  collections: features.flatMap((feature) => feature.collections),
  callables: features.flatMap((feature) => feature.callables),
  files: features.flatMap((feature) => feature.files ?? []),
};
