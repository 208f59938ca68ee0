import { requestCodeContract, users } from "@tarang/domain/auth";
import { addDuration } from "@tarang/domain/common";
import { batches, enrollments } from "@tarang/domain/courses";
import {
  exportMyDataContract,
  PURGE_DELAY_DAYS,
  requestDeletionContract,
} from "@tarang/domain/profile";
import { signUp } from "../../../dev/seed/accounts";
import { access } from "../../access/profile";
import { describeServerAccess, getRejectionCode, setUpBackend } from "../../support/backend";
import { BATCH, buildEnrollment, CLASSMATE, STUDENT, TEACHER } from "../../support/factories";

const backend = setUpBackend();
const NEW_STUDENT = {
  role: "student",
  name: "Zoya Siddiqui",
  contact: "zoya@example.com",
} as const;

describeServerAccess(backend, access);

async function requestDeletion(user) {
  await backend.call(requestCodeContract, null, { contact: user.email });
  const code = backend.services.emailSender.sent.at(-1).text.slice(0, 6);
  await backend.call(requestDeletionContract, user, { contactKind: "email", code });
}

function runPurgeAfter(days) {
  backend.now = addDuration(backend.now, { days });
  return backend.runJob("purgeDeletedAccounts");
}

test("a rename reaches the copies of the name", async () => {
  await backend.runTriggers(
    users,
    TEACHER,
    await backend.save(users, { ...TEACHER, name: "Meera Rao" }),
  );

  expect((await backend.get(batches, BATCH.id)).teacherName).toBe("Meera Rao");
  expect((await backend.get(enrollments, buildEnrollment().id)).teacherName).toBe("Meera Rao");
});

test("the export holds the student's own records", async () => {
  const { json } = await backend.call(exportMyDataContract, STUDENT, {});

  expect(JSON.parse(json)).toMatchObject({
    account: { email: STUDENT.email },
    records: { enrollments: [{ batchName: BATCH.name }] },
  });
});

test("the export holds nothing of a classmate", async () => {
  const { json } = await backend.call(exportMyDataContract, STUDENT, {});

  expect(json).not.toContain(CLASSMATE.name);
});

test("deletion needs a fresh code", async () => {
  const request = backend.call(requestDeletionContract, STUDENT, {
    contactKind: "email",
    code: "123456",
  });

  expect(await getRejectionCode(request)).toBe("codeExpired");
});

test("a deleted account can no longer call functions", async () => {
  await requestDeletion(STUDENT);

  expect(await getRejectionCode(backend.call(exportMyDataContract, STUDENT, {}))).toBe(
    "unauthenticated",
  );
});

test("an account is not purged before the delay has passed", async () => {
  await requestDeletion(STUDENT);

  await runPurgeAfter(PURGE_DELAY_DAYS - 1);

  expect(await backend.get(users, STUDENT.id)).not.toBeNull();
});

test("the purge leaves a new account with the same contact alone", async () => {
  await requestDeletion(await signUp(backend, NEW_STUDENT));
  const newAccount = await signUp(backend, NEW_STUDENT);

  await runPurgeAfter(PURGE_DELAY_DAYS);

  expect(await backend.list(users, { email: NEW_STUDENT.contact })).toEqual([newAccount]);
});

test("an interrupted purge completes on the next run", async () => {
  await requestDeletion(STUDENT);
  jest.spyOn(backend.context.auth, "deleteUsers").mockRejectedValueOnce(new Error("timeout"));
  await expect(runPurgeAfter(PURGE_DELAY_DAYS)).rejects.toThrow("timeout");

  await runPurgeAfter(0);

  expect(await backend.get(users, STUDENT.id)).toBeNull();
});
