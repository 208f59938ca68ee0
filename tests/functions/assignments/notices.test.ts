import { assignments, submissions } from "@tarang/domain/assignments";
import { users } from "@tarang/domain/auth";
import { addDuration } from "@tarang/domain/common";
import { inboxItems } from "@tarang/domain/notifications";
import { buildAssignment, buildSubmission } from "../../support/assignments/factories";
import { setUpBackend } from "../../support/backend";
import { CLASSMATE, STUDENT } from "../../support/factories";

const backend = setUpBackend();
const assignment = buildAssignment();
const submission = buildSubmission({}, assignment);

async function listTitles(user) {
  return (await backend.list(inboxItems, { userId: user.id })).map(({ text }) => text.en.title);
}

async function writeAssignment(before, after) {
  await backend.save(assignments, after);
  await backend.runTriggers(assignments, before, after);
}

describe("a written assignment", () => {
  test("is announced to the active students once, also if the trigger repeats", async () => {
    await writeAssignment(null, assignment);
    await writeAssignment(null, assignment);

    const recipientIds = (await backend.list(inboxItems)).map(({ userId }) => userId);
    expect(recipientIds.sort()).toEqual([STUDENT.id, CLASSMATE.id]);
  });

  test("is not announced if it is already past", async () => {
    await writeAssignment(null, { ...assignment, dueAt: addDuration(backend.now, { days: -3 }) });

    expect(await listTitles(STUDENT)).toEqual([]);
  });

  test("tells students of a new due time", async () => {
    const dueAt = addDuration(assignment.dueAt, { days: 1 });

    await writeAssignment(assignment, { ...assignment, dueAt });

    expect(await listTitles(STUDENT)).toEqual(["Due date changed: Torque problem set"]);
  });

  test("clears the late mark of work that an extension covers", async () => {
    await backend.save(submissions, { ...submission, late: true });

    await writeAssignment({ ...assignment, dueAt: new Date(0) }, assignment);

    expect(await backend.get(submissions, submission.id)).toMatchObject({ late: false });
  });

  test("gives submissions the current title when an older edit is processed last", async () => {
    await backend.save(submissions, submission);
    await backend.save(assignments, { ...assignment, title: "Second edit" });

    await backend.runTriggers(assignments, assignment, { ...assignment, title: "First edit" });

    expect((await backend.get(submissions, submission.id)).assignmentTitle).toBe("Second edit");
  });
});

test("deleting an assignment deletes its submissions", async () => {
  await backend.save(submissions, submission);

  await backend.runTriggers(assignments, assignment, null);

  expect(await backend.list(submissions)).toEqual([]);
});

test("a deleted student's work leaves the grading queue", async () => {
  await backend.save(submissions, submission);
  const deleted = await backend.save(users, { ...STUDENT, status: "deleted" });

  await backend.runTriggers(users, STUDENT, deleted);

  expect(await backend.list(submissions)).toEqual([]);
});

test("a grade notifies the student once, also if the trigger repeats", async () => {
  const graded = { ...submission, status: "graded", marks: 17, gradedAt: backend.now };
  await backend.save(submissions, graded);

  await backend.runTriggers(submissions, submission, graded);
  await backend.runTriggers(submissions, submission, graded);

  expect(await listTitles(STUDENT)).toEqual(["Graded: Torque problem set"]);
});

describe("the due reminder", () => {
  const REMINDER = "Assignment due soon: Torque problem set";

  async function runReminderJob(fields) {
    await backend.save(assignments, { ...assignment, remindAt: backend.now, ...fields });
    await backend.runJob("sendAssignmentReminders");
  }

  test("reaches only those who have not submitted", async () => {
    await backend.save(submissions, submission);

    await runReminderJob();

    expect([await listTitles(STUDENT), await listTitles(CLASSMATE)]).toEqual([[], [REMINDER]]);
  });

  test("waits for its time", async () => {
    await runReminderJob({ remindAt: addDuration(backend.now, { minutes: 1 }) });

    expect(await listTitles(STUDENT)).toEqual([]);
  });

  test("leaves the job nothing to do once it is sent", async () => {
    await runReminderJob();

    expect(await backend.get(assignments, assignment.id)).toMatchObject({ remindAt: null });
  });

  test("is sent once if the job was interrupted before clearing it", async () => {
    await runReminderJob();
    await runReminderJob();

    expect(await listTitles(STUDENT)).toEqual([REMINDER]);
  });

  test("is sent again for a new due time", async () => {
    await runReminderJob();
    await runReminderJob({ dueAt: addDuration(assignment.dueAt, { days: 1 }) });

    expect(await listTitles(STUDENT)).toEqual([REMINDER, REMINDER]);
  });

  test("is dropped once the due time has passed", async () => {
    await runReminderJob({ dueAt: addDuration(backend.now, { minutes: -1 }) });

    expect(await listTitles(STUDENT)).toEqual([]);
  });
});
