import { createServer } from "node:net";
import which from "which";
import { LOOPBACK_HOST } from "../settings";

/** A problem that the user can fix. It is printed as one line, without a stack trace. */
export class SetupError extends Error {}

export function requireCommand(command: string, remedy: string): string {
  const path = which.sync(command, { nothrow: true });
  if (path === null) throw new SetupError(`"${command}" is not on PATH. ${remedy}`);
  return path;
}

export function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    requireCommand("chromium", "Install Chromium, or set CHROMIUM_PATH.")
  );
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer()
      .once("error", () => resolve(false))
      .listen(port, LOOPBACK_HOST, () => server.close(() => resolve(true)));
  });
}

export async function checkPrerequisites(portsByName: Record<string, number>): Promise<void> {
  requireCommand("java", "Install Java 17 or later.");
  requireCommand("firebase", "Install it with `npm install --global firebase-tools@14`.");
  for (const [name, port] of Object.entries(portsByName)) {
    if (!(await isPortFree(port))) {
      throw new SetupError(`Port ${port} (${name}) is in use. Stop the program that holds it.`);
    }
  }
}
