import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { resolve } from "node:path";
import { getProvidersUrl, LOOPBACK_HOST, PORTS, PROJECT_ID } from "../settings";
import type { ProcessGroup } from "./ProcessGroup";

/** The Firebase CLI resolves paths against this file, so it sits in the repository's root. */
const CONFIG_PATH = "firebase.emulators.json";

interface BackendOptions {
  /** The directory of a built functions package. Without one, no Functions emulator starts. */
  functionsSource?: string;
  bindHost?: string;
  /** Imports the data of the last run, and exports it on exit. */
  isPersistent?: boolean;
}

function writeEmulatorConfig({ functionsSource, bindHost = LOOPBACK_HOST }: BackendOptions): void {
  const listenOnLoopback = (port: number) => ({ host: LOOPBACK_HOST, port });
  const config = {
    firestore: { rules: "firestore.rules" },
    functions: functionsSource && { source: functionsSource, runtime: "nodejs24" },
    emulators: {
      auth: { host: bindHost, port: PORTS.auth },
      firestore: { host: bindHost, port: PORTS.firestore, websocketPort: PORTS.firestoreWebSocket },
      functions: { host: bindHost, port: PORTS.functions },
      hub: listenOnLoopback(PORTS.hub),
      logging: listenOnLoopback(PORTS.logging),
      eventarc: listenOnLoopback(PORTS.eventarc),
      tasks: listenOnLoopback(PORTS.tasks),
      ui: { enabled: false },
      // Each test process has a project of its own.
      singleProjectMode: false,
    },
  };
  writeFileSync(CONFIG_PATH, JSON.stringify(config));
}

export function hasSavedData({ dataDirectory }: ProcessGroup): boolean {
  return existsSync(`${dataDirectory}/firebase`);
}

/** Starts the emulators and the fake providers, and waits until they answer. */
export async function startBackend(group: ProcessGroup, options: BackendOptions): Promise<void> {
  writeEmulatorConfig(options);
  const exportDirectory = `${group.dataDirectory}/firebase`;
  const command = [
    ...["firebase", "emulators:start", "--config", CONFIG_PATH, "--project", PROJECT_ID],
    // Inspection runs all functions in one worker, instead of a 145 MB process for each.
    ...(options.functionsSource
      ? ["--only", "auth,firestore,functions", "--inspect-functions", `${PORTS.functionsInspector}`]
      : ["--only", "auth,firestore"]),
    ...(options.isPersistent ? ["--export-on-exit", exportDirectory] : []),
    ...(options.isPersistent && hasSavedData(group) ? ["--import", exportDirectory] : []),
  ];
  const preloadOption = `--require "${resolve("dev/stack/disableKeepAlive.js")}"`;
  group.start("emulators", command, {
    NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ""} ${preloadOption}`,
  });
  group.start("providers", ["tsx", "dev/fake-providers/server.ts"]);

  await group.waitForUrl("providers", `${getProvidersUrl()}/panel/messages`);
  await group.waitUntilReady("emulators", () =>
    readFileSync(group.getLogPath("emulators"), "utf8").includes("All emulators ready"),
  );
}
