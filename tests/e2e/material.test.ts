import type { Page } from "@playwright/test";
import { batches } from "@tarang/domain/courses";
import { fileRecords, getFileUrlContract } from "@tarang/domain/files";
import { materials } from "@tarang/domain/material";
import { inboxItems } from "@tarang/domain/notifications";
import sharp from "sharp";
import { createNotebookPhoto } from "../../dev/seed/files";
import {
  createBatch,
  createEnrolledStudent,
  expect,
  expectText,
  findButton,
  findField,
  setOffline,
  tapButton,
  tapRow,
  tapTab,
  test as baseTest,
} from "../support/e2e";
import { buildBatch } from "../support/factories";
import { expectPdfPage } from "../support/files/pdfReader";
import { pickFiles } from "../support/files/pickers";
import {
  createCameraPhoto,
  createDamagedPdf,
  createLockedPdf,
  createNotesPdf,
} from "../support/files/sampleFiles";
import { publishMaterial } from "../support/material/publishMaterial";

const TRANSFER_URL = /\/fileStorage\?/;

const test = baseTest.extend({
  async classroom({ backend }, provide) {
    const classroom = await createBatch(backend);
    const student = await createEnrolledStudent(backend, classroom.batch);
    const tab = { name: "Batch", params: { batchId: classroom.batch.id, tab: "material" } };
    await provide({ ...classroom, student, tab });
  },
});

async function readStoredImage(backend, { batch, student }) {
  const [{ fileKey }] = await backend.list(materials, { batchId: batch.id });
  const { url } = await backend.call(getFileUrlContract, student, { fileKey });
  return sharp(await (await fetch(url)).arrayBuffer()).metadata();
}

async function openUploadForm(page: Page): Promise<void> {
  await tapButton(page, "Upload material");
  await tapButton(page, "Chapter, Select");
  await page.getByRole("radio", { name: "Gravitation" }).click();
}

test("acceptance 11: material saved offline opens in airplane mode, also after a restart", async ({
  backend,
  classroom,
  openApp,
}) => {
  await publishMaterial(backend, classroom, await createNotesPdf(6));
  const page = await openApp(classroom.student, classroom.tab);
  await tapButton(page, "Save Rolling notes for offline");
  await expectText(page, "Saved for offline reading");

  await setOffline(page, true);
  await tapRow(page, "Rolling notes");
  await expectPdfPage(page, 1, 6);
  await tapButton(page, /Go to page/);
  await findField(page, "Page number").fill("4");
  await tapButton(page, "Go");
  await expectPdfPage(page, 4, 6);

  await page.reload();
  await tapTab(page, "Profile");
  await tapRow(page, "Saved for offline");
  await tapRow(page, "Rolling notes");
  await expectPdfPage(page, 4, 6);
});

test("an upload to two batches survives a cut connection, and notifies once", async ({
  backend,
  classroom,
  openApp,
}) => {
  const { teacher, student, course } = classroom;
  await backend.save(batches, buildBatch({ id: backend.createId(), name: "Morning" }, course));
  const page = await openApp(teacher, classroom.tab);
  await openUploadForm(page);
  await page.getByRole("checkbox", { name: "Morning" }).click();
  await pickFiles(page, "PDF", [await createNotesPdf(1, "Kepler_laws.pdf")]);
  await pickFiles(page, "Gallery", [await createNotebookPhoto(["g = GM/R²"])]);
  await findField(page, "Title of file 2").fill("Board photo");

  await page.route(TRANSFER_URL, (route) => route.abort(), { times: 1 });
  await tapButton(page, "Upload 2 files");
  await tapButton(page, "Retry");

  await expectText(page, "2 files shared");
  await expectText(page, "Kepler laws");
  expect(await backend.list(materials, { teacherId: teacher.id })).toHaveLength(4);
  expect(await backend.list(fileRecords, { ownerId: teacher.id })).toHaveLength(2);
  await expect
    .poll(() => backend.list(inboxItems, { userId: student.id, category: "material" }))
    .toMatchObject([{ text: { en: { title: "2 new files to study" } } }]);
});

test("a 12 MB camera photo is stored small, upright and without its location", async ({
  backend,
  classroom,
  openApp,
}) => {
  const photo = await createCameraPhoto();
  expect(photo.bytes.length).toBeGreaterThan(12_000_000);
  const page = await openApp(classroom.teacher, classroom.tab);
  await openUploadForm(page);

  await pickFiles(page, "Camera", [photo]);
  await tapButton(page, "Upload 1 file");
  await expectText(page, "1 file shared");

  const stored = await readStoredImage(backend, classroom);
  expect(stored.format).toBe("jpeg");
  expect(stored.size).toBeLessThanOrEqual(500_000);
  expect(stored.width / stored.height).toBeCloseTo(3 / 4);
  expect(stored.exif).toBeUndefined();
});

test("a photo is cropped after it is rotated", async ({ backend, classroom, openApp }) => {
  const page = await openApp(classroom.teacher, classroom.tab);
  await openUploadForm(page);
  await pickFiles(page, "Gallery", [await createNotebookPhoto(["g = GM/R²"])]);

  await tapButton(page, "Edit Photo 1");
  await tapButton(page, "Rotate");
  await tapButton(page, "Edit Photo 1");
  await tapButton(page, "Crop");
  const corner = page.getByRole("img", { name: "Corner of the crop area" }).last();
  await corner.hover();
  await page.mouse.down();
  await page.mouse.move(195, 700, { steps: 10 });
  await page.mouse.up();
  await tapButton(page, "Done");
  await tapButton(page, "Upload 1 file");
  await expectText(page, "1 file shared");

  const { width, height } = await readStoredImage(backend, classroom);
  expect(height).toBe(900);
  expect(width).toBeLessThan(800);
});

test("a renamed text file is refused with the reason", async ({ classroom, openApp }) => {
  const page = await openApp(classroom.teacher, classroom.tab);
  await openUploadForm(page);

  const bytes = Buffer.from("Plain text");
  await pickFiles(page, "PDF", [{ name: "notes.pdf", mime: "application/pdf", bytes }]);
  await tapButton(page, "Upload 1 file");

  await expectText(page, "isn't a real PDF");
});

test("a saved copy stays readable until its replacement has arrived", async ({
  backend,
  classroom,
  openApp,
}) => {
  const { id } = await publishMaterial(backend, classroom, await createNotesPdf(2));
  const page = await openApp(classroom.student, { name: "Material", params: { materialId: id } });
  await tapButton(page, "Save Rolling notes for offline");
  await expectText(page, "Saved offline");

  await page.route(TRANSFER_URL, (route) => route.abort(), { times: 1 });
  await publishMaterial(backend, classroom, await createNotesPdf(5), { id });
  await expect(findButton(page, "Update")).toBeVisible();
  await expectPdfPage(page, 1, 2);

  await tapButton(page, "Update");
  await expectPdfPage(page, 1, 5);
});

test("a locked and a damaged PDF each get their own message", async ({
  backend,
  classroom,
  openApp,
}) => {
  await publishMaterial(backend, classroom, await createLockedPdf(), { title: "First" });
  await publishMaterial(backend, classroom, createDamagedPdf(), { title: "Second" });
  const page = await openApp(classroom.student, classroom.tab);

  await tapRow(page, "First");
  await expectText(page, "This PDF is locked");
  await tapButton(page, "Back");
  await tapRow(page, "Second");
  await expectText(page, "This PDF is damaged");
});
