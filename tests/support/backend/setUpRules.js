import { memoize } from "es-toolkit";
import { doc, setLogLevel } from "firebase/firestore";
import { loadRules } from "../testProject";
import { createCountedBatch } from "./countedWrites";
import { setUpBackend } from "./setUpBackend";

/** Loads the real rules. `connectAs(user)` gives that user's client Firestore; null is signed out. */
export function setUpRules() {
  const backend = setUpBackend({ areIndexesChecked: false });
  let environment;

  beforeAll(async () => {
    setLogLevel("silent");
    environment = await loadRules(backend.projectId);
  });
  afterAll(() => environment.cleanup());

  const connectAs = memoize((user) =>
    user
      ? environment.authenticatedContext(user.id, { role: user.role }).firestore()
      : environment.unauthenticatedContext().firestore(),
  );

  /** Resolves to whether `user` may make one write, together with their first count of `kind`. */
  function tryCountedWrite(
    user,
    operation,
    collectionName,
    { id, ...fields },
    kind,
    subjectId = id,
  ) {
    const firestore = connectAs(user);
    const batch = createCountedBatch(firestore, user, kind, subjectId);
    return isAllowed(batch[operation](doc(firestore, collectionName, id), fields).commit());
  }

  return { backend, connectAs, tryCountedWrite };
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
