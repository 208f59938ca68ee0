import {
  assignments,
  getAssignmentProgressContract,
  listMissingStudentsContract,
  listStudentAssignmentsContract,
  submissions,
} from "@tarang/domain/assignments";
import { addDuration } from "@tarang/domain/common";
import { enrollments } from "@tarang/domain/courses";
import { range } from "es-toolkit";
import { buildAssignment, buildSubmission } from "../../support/assignments/factories";
import { setUpBackend } from "../../support/backend";
import { buildEnrollment, CLASSMATE, PARENT, STUDENT, TEACHER } from "../../support/factories";

const backend = setUpBackend();
const getTimeInDays = (days) => addDuration(new Date(), { days });
const graded = buildAssignment({ id: "graded", dueAt: getTimeInDays(-1) });

beforeEach(async () => {
  await backend.save(enrollments, buildEnrollment(STUDENT, { activatedAt: getTimeInDays(-30) }));
  await backend.saveAll(assignments, [
    buildAssignment({ id: "beforeJoining", dueAt: getTimeInDays(-40) }),
    buildAssignment({ id: "longMissed", dueAt: getTimeInDays(-20) }),
    buildAssignment({ id: "overdue", dueAt: getTimeInDays(-2) }),
    buildAssignment({ id: "upcoming", dueAt: getTimeInDays(2) }),
    graded,
  ]);
  await backend.save(submissions, buildSubmission({ status: "graded", marks: 17 }, graded));
});

function listAsParent(scope) {
  return backend.call(listStudentAssignmentsContract, PARENT, { studentId: STUDENT.id, scope });
}

test("pending work is what is upcoming or recently overdue, earliest first", async () => {
  expect((await listAsParent("pending")).map(({ id }) => id)).toEqual(["overdue", "upcoming"]);
});

test("a week of submitted work does not hide what is still pending", async () => {
  const submitted = range(14).map((index) =>
    buildAssignment({ id: `daily${index}`, dueAt: getTimeInDays(-3) }),
  );
  await backend.saveAll(assignments, submitted);
  await backend.saveAll(
    submissions,
    submitted.map((assignment) => buildSubmission({}, assignment)),
  );

  expect((await listAsParent("pending")).map(({ id }) => id)).toEqual(["overdue", "upcoming"]);
});

test("a parent sees a submission's status and marks, and not its files", async () => {
  const result = (await listAsParent("all")).find(({ id }) => id === "graded");

  expect(result.submission).toEqual({ status: "graded", late: false, marks: 17 });
});

test("an expired enrollment lists only the submitted work, with its marks", async () => {
  await backend.save(enrollments, buildEnrollment(STUDENT, { status: "expired" }));

  expect(await listAsParent("all")).toMatchObject([
    { id: graded.id, title: graded.title, submission: { marks: 17 } },
  ]);
});

test("an expired enrollment has no pending work", async () => {
  await backend.save(enrollments, buildEnrollment(STUDENT, { status: "expired" }));

  expect(await listAsParent("pending")).toEqual([]);
});

test("progress counts the assignments due since the student joined", async () => {
  const input = { studentId: STUDENT.id };

  const progress = await backend.call(getAssignmentProgressContract, PARENT, input);

  expect(progress).toEqual({ submittedCount: 1, totalCount: 4 });
});

test("the missing students are the active ones without a submission", async () => {
  const input = { assignmentId: graded.id };

  const missing = await backend.call(listMissingStudentsContract, TEACHER, input);

  expect(missing).toEqual([{ id: CLASSMATE.id, name: CLASSMATE.name }]);
});
