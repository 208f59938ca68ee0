import { removeStudentContract } from "@tarang/domain/fees";
import { seedAssignments } from "../../dev/seed/assignments";
import { seedDemoClass } from "../../dev/seed/demoClass";
import { seedEnrollments } from "../../dev/seed/fees";
import { createNotebookPhoto } from "../../dev/seed/files";
import { seedParentLinks } from "../../dev/seed/parents";
import { drawTick } from "../support/doubts/drawing";
import {
  captureScreen,
  createBatch,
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

function getTabTarget(batchId: string) {
  return { name: "Batch", params: { batchId, tab: "assignments" } } as const;
}

test("a student's and a parent's assignments", async ({ backend, openApp }) => {
  const demo = await seedDemoClass(backend, [seedEnrollments, seedParentLinks, seedAssignments]);
  const page = await openApp(demo.student, getTabTarget(demo.batch.id));
  await expectText(page, "Projectile problems");
  await captureScreen(page, "assignments/list-student");

  await tapRow(page, "Friction on an incline");
  await expectText(page, "out of 20");
  await captureScreen(page, "assignments/graded");

  await tapButton(page, "Back");
  await tapRow(page, "Torque problem set");
  await pickFiles(page, "Gallery", [await createNotebookPhoto(["τ = rF = 6 N m", "α = τ / I"])]);
  await expect(findButton(page, "Remove Photo 1")).toBeVisible();
  await captureScreen(page, "assignments/submit");

  await tapButton(page, "Submit");
  await expectText(page, "Waiting for your teacher");
  await captureScreen(page, "assignments/submitted");

  const parentPage = await openApp(demo.parent);
  await tapButton(parentPage, /^Assignments.*submitted/);
  await expectText(parentPage, "Projectile problems");
  await captureScreen(parentPage, "assignments/list-parent");
});

test("a former student's graded work", async ({ backend, openApp }) => {
  const { student, teacher, batch } = await seedDemoClass(backend, [
    seedEnrollments,
    seedAssignments,
  ]);
  await backend.call(removeStudentContract, teacher, { batchId: batch.id, studentId: student.id });
  const page = await openApp(student);
  await tapTab(page, "Profile");
  await tapRow(page, "Assignments");
  await tapRow(page, "Friction on an incline");
  await expectText(page, "Your work and marks stay here");
  await captureScreen(page, "assignments/former-student");
});

test("setting a first assignment", async ({ backend, openApp }) => {
  const { teacher, batch } = await createBatch(backend);
  const page = await openApp(teacher, getTabTarget(batch.id));
  await expectText(page, "No assignments yet");
  await captureScreen(page, "assignments/list-empty");

  await tapButton(page, "New assignment");
  await findField(page, "Title").fill("Rolling motion");
  await findField(page, "Brief").fill("Show that a rolling disc has $K = \\frac{3}{4}mv^2$.");
  await captureScreen(page, "assignments/editor");
});

test("grading", async ({ backend, openApp }) => {
  const demo = await seedDemoClass(backend, [seedEnrollments, seedAssignments]);
  const page = await openApp(demo.teacher, getTabTarget(demo.batch.id));
  await expectText(page, "7 to grade");
  await captureScreen(page, "assignments/list-teacher");

  await tapRow(page, "Collisions worksheet");
  await expectText(page, "Not submitted (5)");
  await captureScreen(page, "assignments/submissions");

  await tapButton(page, "Back");
  await tapButton(page, "Back");
  await tapTab(page, "Review");
  await tapTab(page, "Grading");
  await expect(findButton(page, "Start grading")).toBeVisible();
  await captureScreen(page, "assignments/queue");

  await tapButton(page, "Start grading");
  await tapButton(page, "Draw on page 1");
  await drawTick(page);
  await tapButton(page, "Done");
  await expect(findButton(page, "Clear the drawing on page 1")).toBeVisible();
  await captureScreen(page, "assignments/grading");

  await findField(page, "Marks out of 20").fill("25");
  await tapButton(page, "Save and next");
  await expectText(page, "at most 20");
  await captureScreen(page, "assignments/grading-invalid");
});
