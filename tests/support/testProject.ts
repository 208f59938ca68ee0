import { readFileSync } from "node:fs";
import { initializeTestEnvironment, type RulesTestEnvironment } from "@firebase/rules-unit-testing";
import { LOOPBACK_HOST, PORTS } from "../../dev/settings";

/** The addresses that in-process fakes put in their links. Nothing listens on them. */
export const FAKE_URLS = {
  providersUrl: "https://providers.test",
  functionsUrl: "https://functions.test",
};

/** The id of an emulator project in which no trigger or job runs by itself. */
export function createProjectId(): string {
  return `demo-test-${crypto.randomUUID().slice(0, 8)}`;
}

export function loadRules(projectId: string): Promise<RulesTestEnvironment> {
  const rules = readFileSync("firestore.rules", "utf8");
  return initializeTestEnvironment({
    projectId,
    firestore: { host: LOOPBACK_HOST, port: PORTS.firestore, rules },
  });
}
