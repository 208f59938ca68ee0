import { buildSync } from "esbuild";
import { getBundleOptions } from "./functionsBundle";

buildSync(getBundleOptions("functions/src/index.ts", "functions/build"));
