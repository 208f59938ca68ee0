import { users } from "@tarang/domain/auth";
import { addDuration, toCalendarDate } from "@tarang/domain/common";
import { batches, enrollments } from "@tarang/domain/courses";
import { inboxItems } from "@tarang/domain/notifications";
import {
  attendanceRecords,
  attendanceSummaries,
  cancelSessionContract,
  confirmAttendanceContract,
  correctAttendanceContract,
  presences,
  sessions,
} from "@tarang/domain/sessions";
import { getRejectionCode, setUpBackend } from "../../support/backend";
import { BATCH, buildEnrollment, PARENT, STUDENT, TEACHER } from "../../support/factories";
import { buildEndedSession, buildPresence } from "../../support/sessions/factories";

const backend = setUpBackend();
const session = buildEndedSession({ isAttendancePending: true });
const sessionId = session.id;

const atMinute = (minutes) => addDuration(session.startsAt, { minutes });
const settle = () => backend.runJob("settlePendingAttendance");
const getRecord = () => backend.get(attendanceRecords, `${sessionId}_${STUDENT.id}`);
const getSummary = () => backend.get(attendanceSummaries, `${BATCH.id}_${STUDENT.id}`);
const listParentNotices = () => backend.list(inboxItems, { userId: PARENT.id });
const cancel = () => backend.call(cancelSessionContract, TEACHER, { sessionId, scope: "one" });
const markPresent = () =>
  backend.call(correctAttendanceContract, TEACHER, {
    sessionId,
    studentId: STUDENT.id,
    isPresent: true,
  });

function attend(fromMin, toMin) {
  const times = { joinedAt: atMinute(fromMin), lastSeenAt: atMinute(toMin), hasLeft: true };
  return backend.save(presences, buildPresence(session, STUDENT, times));
}

async function settleSession(fields = {}) {
  await backend.save(sessions, { ...session, ...fields });
  await settle();
}

test.each([
  [30, true],
  [29, false],
])("%i of 60 minutes, after ten in the lobby, gives isPresent %s", async (minutes, isPresent) => {
  await attend(-10, minutes);

  await settleSession();

  expect(await getRecord()).toMatchObject({ minutes, isPresent });
});

test("a class that is settled after its batch has ended still counts", async () => {
  await attend(0, 60);
  await backend.save(batches, {
    ...BATCH,
    endDate: toCalendarDate(session.startsAt, BATCH.timeZone),
  });
  await backend.save(enrollments, buildEnrollment(STUDENT, { status: "expired" }));
  backend.now = addDuration(session.startsAt, { days: 1 });

  await settleSession();

  expect(await getRecord()).toMatchObject({ isPresent: true });
});

test("the summary counts a session once, also when two runs overlap", async () => {
  await attend(0, 60);
  await backend.save(sessions, session);

  await Promise.all([settle(), settle()]);

  expect(await getSummary()).toMatchObject({ sessionCount: 1, presentCount: 1 });
}, 30_000);

test("a run that resumes after an interruption keeps the teacher's correction", async () => {
  await settleSession();
  await markPresent();

  await settleSession();

  expect(await getSummary()).toMatchObject({ sessionCount: 1, presentCount: 1 });
});

test("a repeated correction changes the summary once", async () => {
  await settleSession();

  await markPresent();
  await markPresent();

  expect(await getSummary()).toMatchObject({ presentCount: 1 });
});

test("a session before the enrollment became active does not count", async () => {
  await backend.save(enrollments, buildEnrollment(STUDENT, { activatedAt: atMinute(70) }));

  await settleSession();

  expect(await getRecord()).toBeNull();
});

test("a parent is told of an absence once", async () => {
  await settleSession();
  await settleSession();

  expect(await listParentNotices()).toMatchObject([
    { text: { en: { title: "Ananya Sharma missed a class" } }, target: { name: "Attendance" } },
  ]);
});

test("a parent is not told of an absence long past", async () => {
  backend.now = addDuration(backend.now, { days: 3 });

  await settleSession();

  expect(await listParentNotices()).toEqual([]);
});

test("a class that ends before half its length sends no absence notice", async () => {
  await settleSession({ endedAt: atMinute(29) });

  expect(await listParentNotices()).toEqual([]);
});

test("cancelling a class that ended early takes it out of the summary", async () => {
  await settleSession({ endedAt: atMinute(10) });

  await cancel();
  await settle();

  expect(await getSummary()).toMatchObject({ sessionCount: 0, presentCount: 0 });
});

test("a class that ran for its full length cannot be cancelled", async () => {
  await settleSession();

  expect(await getRejectionCode(cancel())).toBe("sessionAlreadyStarted");
});

test("a deleted account leaves the teacher's list at once", async () => {
  await settleSession();

  await backend.runTriggers(users, STUDENT, { ...STUDENT, status: "deleted" });

  expect(await getRecord()).toBeNull();
});

describe("a link session", () => {
  const LINK_FIELDS = { mode: "link", isAttendanceConfirmed: false };

  test("marks a student who joined as present", async () => {
    await attend(-5, -5);

    await settleSession(LINK_FIELDS);

    expect(await getRecord()).toMatchObject({ isPresent: true, minutes: null });
  });

  test("reports no absence before the teacher confirms", async () => {
    await settleSession(LINK_FIELDS);

    expect(await listParentNotices()).toEqual([]);
  });

  test("reports an absence once the teacher confirms", async () => {
    await settleSession(LINK_FIELDS);

    await backend.call(confirmAttendanceContract, TEACHER, { sessionId });
    await settle();

    expect(await listParentNotices()).toHaveLength(1);
  });
});
