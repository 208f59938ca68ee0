import { addDuration } from "@tarang/domain/common";
import {
  endSessionContract,
  joinSessionContract,
  meetingLinks,
  presences,
  sessions,
  startSessionContract,
} from "@tarang/domain/sessions";
import { getRejectionCode, setUpBackend } from "../../support/backend";
import { STUDENT, TEACHER } from "../../support/factories";
import { buildLiveSession, buildPresence, buildSession } from "../../support/sessions/factories";

const backend = setUpBackend();
const input = { sessionId: "session1" };
const MEETING_URL = "https://meet.example.com/abc";

const inMinutes = (minutes) => addDuration(backend.now, { minutes });
const join = () => backend.call(joinSessionContract, STUDENT, input);
const getSession = () => backend.get(sessions, input.sessionId);
const getPresence = () => backend.get(presences, `session1_${STUDENT.id}`);

async function saveLinkSession(startsInMin) {
  await backend.save(meetingLinks, { id: "session1", teacherId: TEACHER.id, url: MEETING_URL });
  return backend.save(sessions, buildSession({ mode: "link", startsAt: inMinutes(startsInMin) }));
}

test.each([
  [11, "sessionNotOpen"],
  [10, null],
  [-59, null],
  [-60, "sessionOver"],
])("joining a class that starts in %i min gives %s", async (minutes, code) => {
  await saveLinkSession(minutes);

  expect(await getRejectionCode(join())).toBe(code);
});

test("joining a link session records the student and returns the link", async () => {
  await saveLinkSession(5);

  expect(await join()).toEqual({ meetingUrl: MEETING_URL });
  expect(await getPresence()).toMatchObject({ joinedAt: backend.now });
});

test("a join from a second phone continues the open interval", async () => {
  const session = await backend.save(sessions, buildLiveSession());
  await backend.save(presences, buildPresence(session, STUDENT, { lastSeenAt: inMinutes(-1) }));

  await join();

  expect(await getPresence()).toMatchObject({ joinedAt: session.startsAt, earlierIntervals: [] });
});

test("a join after a gap credits nothing for the gap", async () => {
  const session = await backend.save(sessions, buildLiveSession());
  await backend.save(presences, buildPresence(session, STUDENT, { lastSeenAt: inMinutes(-2) }));

  await join();

  expect(await getPresence()).toMatchObject({
    joinedAt: backend.now,
    earlierIntervals: [{ from: session.startsAt, to: inMinutes(-2) }],
  });
});

test("starting twice keeps the first start time", async () => {
  await saveLinkSession(5);
  const startedAt = backend.now;
  await backend.call(startSessionContract, TEACHER, input);
  backend.now = inMinutes(3);

  await backend.call(startSessionContract, TEACHER, input);

  expect(await getSession()).toMatchObject({ status: "live", startedAt });
});

test("a class that has not started cannot be ended", async () => {
  await saveLinkSession(5);

  const ending = backend.call(endSessionContract, TEACHER, input);

  expect(await getRejectionCode(ending)).toBe("sessionNotLive");
});

test.each([
  [119, "live"],
  [120, "ended"],
])(
  "a one-hour class that has been live for %i min is %s after the job",
  async (minutes, status) => {
    await backend.save(sessions, buildLiveSession({ startsAt: inMinutes(-minutes) }));

    await backend.runJob("closeOverdueSessions");

    expect(await getSession()).toMatchObject({ status });
  },
);

test("a class that was never started is cancelled by the job", async () => {
  await backend.save(sessions, buildSession({ startsAt: inMinutes(-61) }));

  await backend.runJob("closeOverdueSessions");

  expect(await getSession()).toMatchObject({ status: "cancelled" });
});

test("a link class that students joined counts as held, although it was never started", async () => {
  await backend.save(presences, buildPresence(await saveLinkSession(-61)));

  await backend.runJob("closeOverdueSessions");

  expect(await getSession()).toMatchObject({ status: "ended", isAttendanceConfirmed: false });
});
