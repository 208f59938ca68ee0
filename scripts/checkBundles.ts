import { readFileSync } from "node:fs";
import { listExportedFiles } from "./exportedFiles";

const FORBIDDEN_SOURCE = /^\/?(dev|tests|bench)\//;

/** Fails unless the exported Android and iOS bundles are free of development code. */
function checkBundles(outputDirectory: string): void {
  const mapPaths = listExportedFiles(outputDirectory).filter((path) => path.endsWith(".map"));
  if (mapPaths.length !== 2)
    throw new Error(`Expected 2 source maps in ${outputDirectory}, found ${mapPaths.length}`);
  for (const path of mapPaths) {
    const { sources } = JSON.parse(readFileSync(path, "utf8")) as { sources: string[] };
    if (!sources.includes("/index.ts"))
      throw new Error(`${path} does not list /index.ts, so its paths cannot be checked`);
    const forbidden = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
    if (forbidden.length > 0) throw new Error(`${path} includes ${forbidden.join(", ")}`);
    console.log(`${path}: ${sources.length} modules, none from dev/, tests/ or bench/`);
  }
}

checkBundles("dist");
