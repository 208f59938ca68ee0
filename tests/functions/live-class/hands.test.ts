import {
  admitHandContract,
  handRaises,
  lowerAllHandsContract,
  muteAllContract,
} from "@tarang/domain/live-class";
import { sessions } from "@tarang/domain/sessions";
import { getRejectionCode, setUpBackend } from "../../support/backend";
import { CLASSMATE, STUDENT, TEACHER } from "../../support/factories";
import { buildHand } from "../../support/live-class/factories";
import { buildLiveSession } from "../../support/sessions/factories";

const backend = setUpBackend();
const session = buildLiveSession();
const sessionId = session.id;

const admit = ({ id }) => backend.call(admitHandContract, TEACHER, { sessionId, studentId: id });
const getCall = () => backend.services.callProvider.getCall(sessionId);
const listStates = async () => (await backend.list(handRaises)).map(({ state }) => state);

beforeEach(async () => {
  await backend.save(sessions, session);
  await backend.saveAll(handRaises, [buildHand(session, STUDENT), buildHand(session, CLASSMATE)]);
});

test("an admitted student becomes the provider's speaker", async () => {
  await admit(STUDENT);

  expect(getCall().speakerId).toBe(STUDENT.id);
});

test("admitting a student lowers the previous speaker", async () => {
  await admit(STUDENT);

  await admit(CLASSMATE);

  expect(await listStates()).toEqual(["lowered", "admitted"]);
});

test("two simultaneous admissions leave one speaker", async () => {
  await Promise.all([admit(STUDENT), admit(CLASSMATE)]);

  const speakers = await backend.list(handRaises, { state: "admitted" });
  expect(speakers.map(({ studentId }) => studentId)).toEqual([getCall().speakerId]);
}, 30_000);

test("a lowered hand cannot be admitted", async () => {
  await backend.save(handRaises, buildHand(session, STUDENT, { state: "lowered" }));

  expect(await getRejectionCode(admit(STUDENT))).toBe("handNotRaised");
});

test("mute all ends the speaker's turn and keeps the queue", async () => {
  await admit(STUDENT);

  await backend.call(muteAllContract, TEACHER, { sessionId });

  expect([await listStates(), getCall().speakerId]).toEqual([["lowered", "raised"], null]);
});

test("lower all clears the speaker and the queue", async () => {
  await admit(STUDENT);

  await backend.call(lowerAllHandsContract, TEACHER, { sessionId });

  expect([await listStates(), getCall().speakerId]).toEqual([["lowered", "lowered"], null]);
});

test("a speaker who lowers their own hand is muted at the provider", async () => {
  await admit(STUDENT);
  const lowered = await backend.save(handRaises, buildHand(session, STUDENT, { state: "lowered" }));

  await backend.runTriggers(handRaises, { ...lowered, state: "admitted" }, lowered);

  expect(getCall().speakerId).toBeNull();
});

test("a late trigger of an earlier admission keeps the current speaker", async () => {
  await admit(STUDENT);
  await admit(CLASSMATE);
  const hand = buildHand(session, STUDENT);

  await backend.runTriggers(handRaises, hand, { ...hand, state: "admitted" });

  expect(getCall().speakerId).toBe(CLASSMATE.id);
});

test("the end of the session clears all hands and ends the call", async () => {
  await admit(STUDENT);
  const ended = await backend.save(sessions, { ...session, status: "ended", endedAt: new Date() });

  await backend.runTriggers(sessions, session, ended);
  await backend.runTriggers(sessions, session, ended);

  expect([await listStates(), getCall().hasEnded]).toEqual([["lowered", "lowered"], true]);
});
