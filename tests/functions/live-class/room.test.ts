import { users } from "@tarang/domain/auth";
import { addDuration } from "@tarang/domain/common";
import {
  classChatStates,
  classMessages,
  classPolls,
  classRooms,
  closePollContract,
  deleteClassMessageContract,
  getCallCredentialsContract,
  handRaises,
  pollVotes,
  silenceStudentContract,
} from "@tarang/domain/live-class";
import { presences, sessions } from "@tarang/domain/sessions";
import { ACTORS } from "../../support/actors";
import { getRejectionCode, setUpBackend } from "../../support/backend";
import { CLASSMATE, STUDENT, TEACHER } from "../../support/factories";
import { buildClassMessage, buildHand, buildPoll } from "../../support/live-class/factories";
import { buildLiveSession, buildPresence } from "../../support/sessions/factories";

const backend = setUpBackend();
const session = buildLiveSession();
const sessionId = session.id;

const inSeconds = (seconds) => addDuration(backend.now, { seconds });
const getCredentials = () => backend.call(getCallCredentialsContract, STUDENT, { sessionId });
const deleteMessage = () =>
  backend.call(deleteClassMessageContract, TEACHER, { sessionId, messageId: "message1" });

async function refreshRoom(afterSec = 0) {
  backend.now = inSeconds(afterSec);
  await backend.runJob("refreshOpenRooms");
  return backend.get(classRooms, sessionId);
}

beforeEach(async () => {
  await backend.save(sessions, session);
  await backend.save(presences, buildPresence(session, STUDENT));
});

describe("the room", () => {
  test("counts neither a student who left nor one whose heartbeats stopped", async () => {
    await backend.saveAll(presences, [
      buildPresence(session, CLASSMATE, { hasLeft: true }),
      buildPresence(session, ACTORS.expired, { lastSeenAt: inSeconds(-91) }),
    ]);

    expect(await refreshRoom()).toMatchObject({ participantCount: 1 });
  });

  test("lists the waiting hands in the order of raising", async () => {
    await backend.saveAll(handRaises, [
      buildHand(session, STUDENT, { raisedAt: inSeconds(-1) }),
      buildHand(session, CLASSMATE, { raisedAt: inSeconds(-2) }),
    ]);

    expect(await refreshRoom()).toMatchObject({ handRaisedTimes: [inSeconds(-2), inSeconds(-1)] });
  });

  test.each([
    [29, 1],
    [30, 2],
  ])("%i s after an update shows a count of %i", async (seconds, participantCount) => {
    await refreshRoom();
    await backend.save(presences, buildPresence(session, CLASSMATE));

    expect(await refreshRoom(seconds)).toMatchObject({ participantCount });
  });

  test("is not written while nothing changes", async () => {
    const room = await refreshRoom();

    expect(await refreshRoom(40)).toEqual(room);
  });
});

test("a student in the lobby gets no credentials", async () => {
  await backend.save(sessions, { ...session, status: "scheduled" });

  expect(await getRejectionCode(getCredentials())).toBe("sessionNotLive");
});

test("without a provider there are no credentials", async () => {
  backend.services.callProvider = undefined;

  expect(await getRejectionCode(getCredentials())).toBe("callsUnavailable");
});

test("the teacher deletes a message", async () => {
  await backend.save(classMessages, buildClassMessage(session));

  await deleteMessage();

  expect(await backend.list(classMessages)).toEqual([]);
});

test("a message of another class cannot be deleted through this one", async () => {
  await backend.save(classMessages, buildClassMessage(session, STUDENT, { sessionId: "other" }));

  expect(await getRejectionCode(deleteMessage())).toBe("forbidden");
});

test("the teacher silences a student who has not written yet", async () => {
  const input = { sessionId, studentId: STUDENT.id, isSilenced: true };

  await backend.call(silenceStudentContract, TEACHER, input);

  expect(await backend.list(classChatStates)).toMatchObject([input]);
});

test("closing a poll publishes its counts", async () => {
  const { id: pollId } = await backend.save(classPolls, buildPoll(session));
  await backend.save(pollVotes, { id: "vote1", pollId, studentId: STUDENT.id, optionIndex: 1 });

  await backend.call(closePollContract, TEACHER, { sessionId, pollId });

  expect(await backend.get(classPolls, pollId)).toMatchObject({
    isOpen: false,
    voteCounts: [0, 1],
  });
});

test("a deleted account's messages disappear at once", async () => {
  await backend.save(classMessages, buildClassMessage(session));

  await backend.runTriggers(users, STUDENT, { ...STUDENT, status: "deleted" });

  expect(await backend.list(classMessages)).toEqual([]);
});
