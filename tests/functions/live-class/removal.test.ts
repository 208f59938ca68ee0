import { users } from "@tarang/domain/auth";
import { addDuration, toCalendarDate } from "@tarang/domain/common";
import { batches, enrollments } from "@tarang/domain/courses";
import { removeStudentContract, restoreStudentContract } from "@tarang/domain/fees";
import { getCallCredentialsContract, handRaises } from "@tarang/domain/live-class";
import { sessions } from "@tarang/domain/sessions";
import { NO_MEDIA } from "../../../src/services/live-class/CallService";
import { getRejectionCode, setUpBackend } from "../../support/backend";
import { runWithTriggers } from "../../support/backend/firestoreSnapshot";
import { BATCH, buildEnrollment, CLASSMATE, STUDENT, TEACHER } from "../../support/factories";
import { buildHand } from "../../support/live-class/factories";
import { buildLiveSession } from "../../support/sessions/factories";

const backend = setUpBackend();
const session = buildLiveSession();
const rosterEntry = { batchId: BATCH.id, studentId: STUDENT.id };

const joinCall = (user) =>
  backend.call(getCallCredentialsContract, user, { sessionId: session.id });
const removeStudent = () => backend.call(removeStudentContract, TEACHER, rosterEntry);
const deleteAccount = () => backend.save(users, { ...STUDENT, status: "deleted" });

async function expireEnrollments() {
  const endDate = toCalendarDate(addDuration(backend.now, { days: -1 }), BATCH.timeZone);
  await backend.save(batches, { ...BATCH, endDate });
  await backend.runJob("expireEnrollments");
}

const getConnection = ({ token }) =>
  backend.services.callProvider.exchangeState(token, NO_MEDIA).connection;

beforeEach(() => backend.save(sessions, session));

test.each([
  ["is removed", removeStudent],
  ["deletes the account", deleteAccount],
  ["reaches the end of the batch", expireEnrollments],
])("a student who %s is disconnected", async (_description, endEnrollment) => {
  const credentials = await joinCall(STUDENT);

  await runWithTriggers(backend, endEnrollment);

  expect(() => getConnection(credentials)).toThrow("forbidden");
});

test("a removal leaves the classmates connected", async () => {
  const credentials = await joinCall(CLASSMATE);

  await runWithTriggers(backend, removeStudent);

  expect(getConnection(credentials)).toBe("connected");
});

test("a removed student's hand is lowered", async () => {
  const { id } = await backend.save(handRaises, buildHand(session, STUDENT));

  await runWithTriggers(backend, removeStudent);

  expect(await backend.get(handRaises, id)).toMatchObject({ state: "lowered" });
});

test("a late trigger of a removal leaves a restored student connected", async () => {
  await removeStudent();
  await backend.call(restoreStudentContract, TEACHER, rosterEntry);
  const credentials = await joinCall(STUDENT);
  const enrollment = buildEnrollment(STUDENT);

  await backend.runTriggers(enrollments, enrollment, { ...enrollment, status: "expired" });

  expect(getConnection(credentials)).toBe("connected");
});

test("a student who is removed while joining gets no credentials", async () => {
  jest.spyOn(backend.services.callProvider, "createCredentials").mockImplementation(removeStudent);

  expect(await getRejectionCode(joinCall(STUDENT))).toBe("notEnrolled");
});
