import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { omit, once } from "es-toolkit";
import { buildSync } from "esbuild";
import express from "express";
import {
  EMAIL_FROM,
  getFunctionsUrl,
  LOOPBACK_HOST,
  PORTS,
  PROJECT_ID,
  SIGNING_SECRET,
  SMTP_URL,
} from "../dev/settings";
import { startBackend } from "../dev/stack/backend";
import { checkPrerequisites, findChromium, SetupError } from "../dev/stack/prerequisites";
import { ProcessGroup, runUntilInterrupted } from "../dev/stack/ProcessGroup";
import { getBundleOptions } from "../scripts/functionsBundle";
import { assertQueriesAreIndexed } from "./support/indexUsage";

const USAGE =
  "Usage: npm test -- [domain|app|rules|functions|e2e|faults|production] [runner arguments]";

const dataDirectory = mkdtempSync(join(tmpdir(), "tarang-"));
const previewDirectory = join(dataDirectory, "preview");

/** The settings are those of the production functions entry, which the last suite runs. */
const group = new ProcessGroup(dataDirectory, {
  SIGNING_SECRET,
  SMTP_URL,
  EMAIL_FROM,
  FUNCTIONS_URL: getFunctionsUrl(),
});

async function runWithBackend(functionsSource: string | undefined, run: () => Promise<void>) {
  await checkPrerequisites(omit(PORTS, ["phone", "preview"]));
  await group.run(["tsx", "scripts/buildFirestoreConfig.ts"]);
  await startBackend(group, { functionsSource });
  await run();
  await group.stop();
}

/** Serves the preview's release build until the process ends. */
const servePreview = once(async () => {
  findChromium();
  await checkPrerequisites({ preview: PORTS.preview });
  await group.run([
    "expo",
    "export",
    "--platform",
    "web",
    "--output-dir",
    previewDirectory,
    "dev/preview",
  ]);
  express().use(express.static(previewDirectory)).listen(PORTS.preview, LOOPBACK_HOST);
});

function runJest(projects: string[], args: string[]): Promise<void> {
  return group.run(["jest", ...args, "--selectProjects", ...projects]);
}

async function runPlaywright(project: string, args: string[]): Promise<void> {
  await group.run(["playwright", "test", ...args, "--project", project]);
  await assertQueriesAreIndexed(PROJECT_ID);
}

async function runOnDevStack(projects: string[], args: string[]): Promise<void> {
  await servePreview();
  buildSync(getBundleOptions("dev/functions/index.ts", "dev/functions/build"));
  await runWithBackend("dev/functions", async () => {
    group.start("jobs", ["tsx", "dev/stack/runJobs.ts"]);
    for (const project of projects) await runPlaywright(project, args);
  });
}

async function runOnProductionFunctions(args: string[]): Promise<void> {
  await servePreview();
  await group.run(["tsx", "scripts/buildFunctions.ts"]);
  await runWithBackend("functions", () => runPlaywright("production", args));
}

async function runAllSuites(): Promise<void> {
  await runWithBackend(undefined, () =>
    runJest(["domain", "ios", "android", "rules", "functions"], []),
  );
  await runOnDevStack(["e2e", "faults"], []);
  await runOnProductionFunctions([]);
}

const SUITES: Record<string, (args: string[]) => Promise<void>> = {
  all: runAllSuites,
  domain: (args) => runJest(["domain"], args),
  app: (args) => runJest(["ios", "android"], args),
  rules: (args) => runWithBackend(undefined, () => runJest(["rules"], args)),
  functions: (args) => runWithBackend(undefined, () => runJest(["functions"], args)),
  e2e: (args) => runOnDevStack(["e2e"], args),
  faults: (args) => runOnDevStack(["faults"], args),
  production: runOnProductionFunctions,
  screenshots: (args) => runOnDevStack(["screenshots"], args),
  bench: (args) => runOnDevStack(["bench"], [...args, "--workers", "1"]),
};

async function runTests(): Promise<void> {
  const [name = "all", ...args] = process.argv.slice(2);
  const runSuite = SUITES[name];
  if (!runSuite) throw new SetupError(USAGE);
  await runSuite(args);
  // After a failure the directory stays, for its logs.
  rmSync(dataDirectory, { recursive: true });
}

runUntilInterrupted(runTests, () => group.stop());
