import {
  assignments,
  gradeSubmissionContract,
  submissions,
  submitAssignmentContract,
} from "@tarang/domain/assignments";
import { addDuration } from "@tarang/domain/common";
import { fileRecords } from "@tarang/domain/files";
import { buildAssignment, buildSubmission } from "../../support/assignments/factories";
import { getRejectionCode, setUpBackend } from "../../support/backend";
import { STUDENT, TEACHER } from "../../support/factories";
import { buildAttachment, buildFileRecord } from "../../support/files/factories";

const backend = setUpBackend();
const assignment = buildAssignment();
const submission = buildSubmission({}, assignment);
const AFTER_DUE = addDuration(assignment.dueAt, { seconds: 1 });

beforeEach(() => backend.save(assignments, assignment));

function saveFile(id, owner) {
  return backend.save(fileRecords, buildFileRecord({ id, ownerId: owner.id, kind: "submission" }));
}

async function submitPage(fileKey) {
  await saveFile(fileKey, STUDENT);
  const attachments = [buildAttachment({ fileKey })];
  const input = { assignmentId: assignment.id, attachments, comment: "" };
  return backend.call(submitAssignmentContract, STUDENT, input);
}

function submitGrade(fields = {}) {
  return backend.call(gradeSubmissionContract, TEACHER, {
    submissionId: submission.id,
    submittedAt: submission.submittedAt,
    marks: 17.5,
    feedback: "Well done.",
    corrections: [],
    ...fields,
  });
}

const getStoredSubmission = () => backend.get(submissions, submission.id);

describe("submitting", () => {
  test("work sent exactly at the due time is not late", async () => {
    backend.now = assignment.dueAt;

    expect(await submitPage("page1")).toEqual({ late: false });
  });

  test("work sent after the due time is accepted as late", async () => {
    backend.now = AFTER_DUE;

    await submitPage("page1");

    expect(await getStoredSubmission()).toMatchObject({ late: true, status: "submitted" });
  });

  test("a replacement after the due time makes the submission late", async () => {
    await submitPage("page1");
    backend.now = AFTER_DUE;

    await submitPage("page2");

    expect(await getStoredSubmission()).toMatchObject({ late: true, fileKeys: ["page2"] });
  });

  test("a retry after the due time leaves the submission on time", async () => {
    await submitPage("page1");
    backend.now = AFTER_DUE;

    expect(await submitPage("page1")).toEqual({ late: false });
  });

  test("graded work cannot be replaced", async () => {
    await backend.save(submissions, { ...submission, status: "graded", marks: 12 });

    expect(await getRejectionCode(submitPage("page2"))).toBe("submissionGraded");
  });
});

describe("grading", () => {
  beforeEach(() => backend.save(submissions, submission));

  test.each([0, 17.5, 20])("%s of 20 marks are stored", async (marks) => {
    await submitGrade({ marks });

    expect(await getStoredSubmission()).toMatchObject({ status: "graded", marks });
  });

  test.each([-1, 20.5])("%s of 20 marks are refused", async (marks) => {
    expect(await getRejectionCode(submitGrade({ marks }))).toBe("gradeOutOfRange");
  });

  test("the first grade fixes the assignment's maximum", async () => {
    await submitGrade();

    expect(await backend.get(assignments, assignment.id)).toMatchObject({ hasGrades: true });
  });

  test("a grade for work that has since been replaced is refused", async () => {
    await submitPage("page2");

    expect(await getRejectionCode(submitGrade())).toBe("submissionReplaced");
  });

  test("a retry keeps the time of grading", async () => {
    const gradedAt = backend.now;
    await submitGrade();
    backend.now = addDuration(gradedAt, { minutes: 1 });

    await submitGrade();

    expect(await getStoredSubmission()).toMatchObject({ gradedAt });
  });

  test("a drawing is stored beside the original", async () => {
    await saveFile("drawing1", TEACHER);

    await submitGrade({ corrections: [{ originalKey: "page1", fileKey: "drawing1" }] });

    expect(await getStoredSubmission()).toMatchObject({
      attachments: submission.attachments,
      fileKeys: ["page1", "drawing1"],
    });
  });
});
