import { seedDemoClass } from "../../dev/seed/demoClass";
import { seedEnrollments } from "../../dev/seed/fees";
import { createNotebookPhoto } from "../../dev/seed/files";
import { seedMaterial } from "../../dev/seed/material";
import {
  captureScreen,
  createBatch,
  createEnrolledStudent,
  expect,
  expectText,
  findButton,
  tapButton,
  tapRow,
  tapTab,
  test,
} from "../support/e2e";
import { expectPdfPage } from "../support/files/pdfReader";
import { pickFiles } from "../support/files/pickers";
import { createLockedPdf, createNotesPdf } from "../support/files/sampleFiles";
import { publishMaterial } from "../support/material/publishMaterial";

test("a student's material", async ({ backend, openApp }) => {
  const { student, batch } = await seedDemoClass(backend, [seedEnrollments, seedMaterial]);
  const page = await openApp(student, {
    name: "Batch",
    params: { batchId: batch.id, tab: "material" },
  });
  for (const title of ["Friction notes", "Pulley problem from class"]) {
    await tapButton(page, `Save ${title} for offline`);
    await expect(findButton(page, `Remove ${title} from this phone`)).toBeVisible();
  }
  await expect(page.getByText("Saved for offline reading")).toBeHidden();
  await captureScreen(page, "material/list-student");

  await tapRow(page, "Rolling motion notes");
  await expectPdfPage(page, 1, 3);
  await captureScreen(page, "material/pdf");
  await tapButton(page, /Go to page/);
  await captureScreen(page, "material/pdf-go-to-page");
  await page.keyboard.press("Escape");

  await tapButton(page, "Back");
  await tapRow(page, "Moments of inertia");
  await expect(page.getByRole("img", { name: "Moments of inertia" }).first()).toBeVisible();
  await captureScreen(page, "material/image");

  await tapButton(page, "Back");
  await tapButton(page, "Back");
  await tapTab(page, "Profile");
  await tapRow(page, "Saved for offline");
  await expectText(page, "Storage used");
  await captureScreen(page, "material/saved");
});

test("a teacher's material", async ({ backend, openApp }) => {
  const { teacher, batch } = await seedDemoClass(backend, [seedMaterial]);
  const page = await openApp(teacher, {
    name: "Batch",
    params: { batchId: batch.id, tab: "material" },
  });
  await expectText(page, "Friction notes");
  await captureScreen(page, "material/list-teacher");

  await tapButton(page, "More options: Friction notes");
  await tapButton(page, "Rename or move");
  await expect(findButton(page, "Save")).toBeVisible();
  await captureScreen(page, "material/edit");
  await tapButton(page, "Back");
  await tapButton(page, "More options: Friction notes");
  await tapButton(page, "Replace file");
  await expectText(page, "Current file");
  await captureScreen(page, "material/replace");
  await tapButton(page, "Back");

  await tapButton(page, "Upload material");
  await tapButton(page, "Upload");
  await expectText(page, "Add at least one");
  await captureScreen(page, "material/upload-invalid");

  await tapButton(page, "Chapter, Select");
  await page.getByRole("radio", { name: "Gravitation" }).click();
  await pickFiles(page, "PDF", [await createNotesPdf(2, "Kepler's laws.pdf")]);
  const photo = await createNotebookPhoto(["Escape speed", "½mv² = GMm/R"], "Escape speed.jpg");
  await pickFiles(page, "Gallery", [photo]);
  await expect(findButton(page, "Edit Photo 2")).toBeVisible();
  await captureScreen(page, "material/upload");

  await tapButton(page, "Edit Photo 2");
  await captureScreen(page, "files/draft-menu");
  await tapButton(page, "Crop");
  await page.getByRole("img", { name: "Corner of the crop area" }).last().hover();
  await page.mouse.down();
  await page.mouse.move(300, 380, { steps: 5 });
  await page.mouse.up();
  await captureScreen(page, "files/crop");
  await tapButton(page, "Close");
  await tapButton(page, "Edit Photo 2");
  await tapButton(page, "View");
  await expect(page.getByRole("img", { name: "Photo 2", exact: true }).first()).toBeVisible();
  await captureScreen(page, "files/image-viewer");
});

test("no material, and a locked PDF", async ({ backend, openApp }) => {
  const classroom = await createBatch(backend);
  const student = await createEnrolledStudent(backend, classroom.batch);
  const params = { batchId: classroom.batch.id, tab: "material" } as const;
  const page = await openApp(student, { name: "Batch", params });
  await expectText(page, "No material yet");
  await captureScreen(page, "material/list-empty");

  await publishMaterial(backend, classroom, await createLockedPdf());
  await tapRow(page, "Rolling notes");
  await expectText(page, "This PDF is locked");
  await captureScreen(page, "material/pdf-locked");
});
