import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, openSync } from "node:fs";
import { setTimeout } from "node:timers/promises";
import { EMULATOR_ENVIRONMENT } from "../settings";
import { SetupError } from "./prerequisites";

const START_TIMEOUT_MS = 240_000;
const POLL_INTERVAL_MS = 300;

const TOOL_ENVIRONMENT = {
  ...EMULATOR_ENVIRONMENT,
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  BROWSER: "none",
};

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

/** Child processes that share an environment, and that stop together. */
export class ProcessGroup {
  private readonly services = new Map<string, ChildProcess>();
  private readonly environment: NodeJS.ProcessEnv;

  constructor(
    readonly dataDirectory: string,
    environment: Record<string, string> = {},
  ) {
    mkdirSync(`${dataDirectory}/logs`, { recursive: true });
    this.environment = {
      ...process.env,
      ...TOOL_ENVIRONMENT,
      DEV_DATA_DIRECTORY: dataDirectory,
      ...environment,
    };
  }

  getLogPath(name: string): string {
    return `${this.dataDirectory}/logs/${name}.log`;
  }

  /** Starts a long-running process, with its output in a log file. */
  start(
    name: string,
    [command = "", ...args]: string[],
    environment: Record<string, string> = {},
  ): void {
    const env = { ...this.environment, ...environment };
    const log = openSync(this.getLogPath(name), "w");
    // Its own process group keeps Ctrl-C from reaching it twice, which would skip the data export.
    this.services.set(
      name,
      spawn(command, args, { env, stdio: ["ignore", log, log], detached: true }),
    );
  }

  /** Runs a command to its end, with its output in this terminal. */
  async run([command = "", ...args]: string[]): Promise<void> {
    const child = spawn(command, args, { env: this.environment, stdio: "inherit" });
    const [exitCode] = (await once(child, "exit")) as [number | null];
    if (exitCode !== 0)
      throw new SetupError(`"${command} ${args.join(" ")}" exited with code ${exitCode}.`);
  }

  async waitUntilReady(name: string, isReady: () => boolean | Promise<boolean>): Promise<void> {
    const deadline = Date.now() + START_TIMEOUT_MS;
    while (!(await isReady())) {
      const child = this.services.get(name);
      if (!child || !isRunning(child) || Date.now() > deadline) {
        throw new SetupError(`${name} did not start. See ${this.getLogPath(name)}.`);
      }
      await setTimeout(POLL_INTERVAL_MS);
    }
  }

  waitForUrl(name: string, url: string): Promise<void> {
    return this.waitUntilReady(name, () =>
      fetch(url).then(
        ({ ok }) => ok,
        () => false,
      ),
    );
  }

  async stop(): Promise<void> {
    const running = [...this.services.values()].filter(isRunning);
    this.services.clear();
    await Promise.all(
      running.map((child) => {
        child.kill("SIGINT");
        return once(child, "exit");
      }),
    );
  }
}

/** Runs `main`, and calls `stop` when it ends, fails or is interrupted. */
export function runUntilInterrupted(main: () => Promise<unknown>, stop: () => Promise<void>): void {
  const interruption = new Promise((resolve) => {
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => resolve(130));
  });
  const completion = main().then(
    () => 0,
    (error: unknown) => {
      console.error(error instanceof SetupError ? error.message : error);
      return 1;
    },
  );
  void Promise.race([completion, interruption]).then(async (exitCode) => {
    await stop();
    process.exit(exitCode as number);
  });
}
