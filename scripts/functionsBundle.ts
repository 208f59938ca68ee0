import type { BuildOptions } from "esbuild";
import functionsPackage from "../functions/package.json";

/**
 * Bundles a functions entry into `outputDirectory`. `domain` is inlined and the packages of
 * functions/package.json stay external, so the result installs outside this repository.
 */
export function getBundleOptions(entryPath: string, outputDirectory: string): BuildOptions {
  return {
    // Firebase deploys each property of the module as one function.
    stdin: { contents: `module.exports = require("./${entryPath}").default;`, resolveDir: "." },
    outfile: `${outputDirectory}/index.js`,
    bundle: true,
    platform: "node",
    format: "cjs",
    target: "node20",
    external: Object.keys(functionsPackage.dependencies),
    logLevel: "warning",
  };
}
