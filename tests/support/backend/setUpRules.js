import { readFileSync } from "node:fs";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { memoize } from "es-toolkit";
import { setLogLevel } from "firebase/firestore";
import { LOOPBACK_HOST, PORTS } from "../../../dev/settings";
import { setUpBackend } from "./setUpBackend";

/** Loads the real rules. `connectAs(user)` gives that user's client Firestore; null is signed out. */
export function setUpRules() {
  const backend = setUpBackend({ areIndexesChecked: false });
  let environment;

  beforeAll(async () => {
    setLogLevel("silent");
    environment = await initializeTestEnvironment({
      projectId: backend.projectId,
      firestore: {
        host: LOOPBACK_HOST,
        port: PORTS.firestore,
        rules: readFileSync("firestore.rules", "utf8"),
      },
    });
  });
  afterAll(() => environment.cleanup());

  const connectAs = memoize((user) =>
    user
      ? environment.authenticatedContext(user.id, { role: user.role }).firestore()
      : environment.unauthenticatedContext().firestore(),
  );
  return { backend, connectAs };
}

/** Resolves to whether the rules allow `request`. Any other failure is thrown. */
export function isAllowed(request) {
  return request.then(
    () => true,
    (error) => {
      if (error.code === "permission-denied") return false;
      throw error;
    },
  );
}
