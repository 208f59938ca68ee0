import { addDuration } from "@tarang/domain/common";
import { presences, sessions } from "@tarang/domain/sessions";
import { doc, serverTimestamp, updateDoc } from "firebase/firestore";
import { access } from "../access/sessions";
import { describeCollectionAccess, isAllowed, setUpRules } from "../support/backend";
import { STUDENT } from "../support/factories";
import { buildLiveSession, buildPresence } from "../support/sessions/factories";

const rules = setUpRules();
const session = buildLiveSession();

describeCollectionAccess(rules, access);

async function sendHeartbeat({ gapSec = 30, fields = {} }) {
  const lastSeenAt = addDuration(new Date(), { seconds: -gapSec });
  await rules.backend.save(sessions, session);
  const { id } = await rules.backend.save(
    presences,
    buildPresence(session, STUDENT, { lastSeenAt }),
  );
  const reference = doc(rules.connectAs(STUDENT), presences.name, id);
  return isAllowed(updateDoc(reference, { lastSeenAt: serverTimestamp(), ...fields }));
}

test("a heartbeat 70 s after the last one is accepted", async () => {
  expect(await sendHeartbeat({ gapSec: 70 })).toBe(true);
});

test("a heartbeat 91 s after the last one is refused", async () => {
  expect(await sendHeartbeat({ gapSec: 91 })).toBe(false);
});

test.each([
  ["a time of its own", { lastSeenAt: addDuration(new Date(), { hours: 1 }) }],
  ["an earlier join", { joinedAt: new Date(0) }],
  ["extra intervals", { earlierIntervals: [{ from: new Date(0), to: new Date() }] }],
])("a heartbeat with %s is refused", async (_description, fields) => {
  expect(await sendHeartbeat({ fields })).toBe(false);
});
