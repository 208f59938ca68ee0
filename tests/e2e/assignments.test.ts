import { assignments, submissions } from "@tarang/domain/assignments";
import { addDuration } from "@tarang/domain/common";
import { createNotebookPhoto, createPdf, uploadSeedFile } from "../../dev/seed/files";
import { buildAssignment, buildSubmission } from "../support/assignments/factories";
import {
  createBatch,
  createEnrolledStudent,
  expect,
  expectText,
  findButton,
  findField,
  tapButton,
  tapRow,
  tapTab,
  test,
} from "../support/e2e";
import { pickFiles } from "../support/files/pickers";
import { tapPush, waitForPushToken } from "../support/notifications/pushes";

test("acceptance 9: late work is marked late, and marks above the maximum are refused", async ({
  backend,
  openApp,
}) => {
  const { teacher, batch } = await createBatch(backend);
  const student = await createEnrolledStudent(backend, batch);
  const dueAt = addDuration(new Date(), { hours: -2 });
  const { id: assignmentId } = await backend.save(
    assignments,
    buildAssignment({ id: backend.createId(), dueAt }, batch),
  );

  const studentPage = await openApp(student, { name: "Assignment", params: { assignmentId } });
  await pickFiles(studentPage, "Gallery", [await createNotebookPhoto(["τ = rF = 6 N m"])]);
  await expect(findButton(studentPage, "Remove Photo 1")).toBeVisible();
  await tapButton(studentPage, "Submit late");
  await expectText(studentPage, /^Late$/);

  const teacherPage = await openApp(teacher);
  await tapTab(teacherPage, "Review");
  await tapTab(teacherPage, "Grading");
  await tapButton(teacherPage, /Ananya Sharma.*Late/);
  await findField(teacherPage, "Marks out of 20").fill("21");
  await tapButton(teacherPage, "Save grade");
  await expectText(teacherPage, "This can be at most 20.");

  await findField(teacherPage, "Marks out of 20").fill("17.5");
  await findField(teacherPage, "Feedback (optional)").fill("Mind the units.");
  await tapButton(teacherPage, "Save grade");
  await expectText(teacherPage, "All graded");
  await expectText(studentPage, "17.5");
  await expectText(studentPage, "Mind the units.");
});

test("a posted assignment reaches the student with its attachment", async ({
  backend,
  openApp,
}) => {
  const { teacher, batch } = await createBatch(backend);
  const student = await createEnrolledStudent(backend, batch);
  const studentPage = await openApp(student);
  await waitForPushToken(backend, student);
  const params = { batchId: batch.id, tab: "assignments" } as const;
  const teacherPage = await openApp(teacher, { name: "Batch", params });

  await tapButton(teacherPage, "New assignment");
  await findField(teacherPage, "Title").fill("Rolling motion");
  const sheet = await createPdf("sheet.pdf", [{ heading: "Rolling", paragraphs: ["Find a."] }]);
  await pickFiles(teacherPage, "PDF", [sheet]);
  await expectText(teacherPage, "sheet.pdf");
  await tapButton(teacherPage, "Post assignment");

  await tapPush(studentPage, "New assignment: Rolling motion");
  await expectText(studentPage, "sheet.pdf");
});

test("grading goes from one submission straight to the next", async ({ backend, openApp }) => {
  const { teacher, batch } = await createBatch(backend);
  const assignment = buildAssignment({ id: backend.createId() }, batch);
  await backend.save(assignments, assignment);
  const photo = await createNotebookPhoto(["α = τ / I"]);
  for (const name of ["Diya Patel", "Kabir Rao"]) {
    const student = await createEnrolledStudent(backend, batch, name);
    const attachments = [await uploadSeedFile(backend, student, "submission", photo)];
    await backend.save(submissions, buildSubmission({ attachments }, assignment, student));
  }
  const params = { assignmentId: assignment.id };
  const page = await openApp(teacher, { name: "Assignment", params });

  await tapRow(page, "Diya Patel");
  await findField(page, "Marks out of 20").fill("18");
  await tapButton(page, "Save and next");
  await expect(findButton(page, "Save grade")).toBeVisible();
  await expectText(page, "Kabir Rao");
  await findField(page, "Marks out of 20").fill("12");
  await tapButton(page, "Save grade");

  await expectText(page, "Graded (2)");
});
