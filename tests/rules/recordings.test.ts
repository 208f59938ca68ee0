import { watchProgress } from "@tarang/domain/recordings";
import { sessions } from "@tarang/domain/sessions";
import { doc, getDocFromServer, serverTimestamp, setDoc } from "firebase/firestore";
import { access } from "../access/recordings";
import { describeCollectionAccess, isAllowed, setUpRules } from "../support/backend";
import { CLASSMATE, STUDENT } from "../support/factories";
import { buildRecordedSession, buildWatchProgress } from "../support/recordings/factories";

const rules = setUpRules();
const { id, ...progress } = buildWatchProgress();
const getReference = () => doc(rules.connectAs(STUDENT), watchProgress.name, id);

function saveProgress(patch = {}) {
  return setDoc(getReference(), { ...progress, updatedAt: serverTimestamp(), ...patch });
}

describeCollectionAccess(rules, access);

test("a student can look up a position that does not exist yet", async () => {
  expect(await isAllowed(getDocFromServer(getReference()))).toBe(true);
});

test.each([
  ["a forged time", { updatedAt: new Date(0) }],
  ["another student's id", { studentId: CLASSMATE.id }],
  ["a negative position", { positionSec: -1 }],
  ["an extra field", { note: "text" }],
])("progress with %s is refused", async (_description, patch) => {
  await rules.backend.save(sessions, buildRecordedSession());

  expect(await isAllowed(saveProgress(patch))).toBe(false);
});

test("progress in another batch's session is refused", async () => {
  await rules.backend.save(sessions, buildRecordedSession({ batchId: "batch2" }));

  expect(await isAllowed(saveProgress())).toBe(false);
});
