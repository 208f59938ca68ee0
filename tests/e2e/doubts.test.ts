import { addDuration } from "@tarang/domain/common";
import { doubtReplies, doubts } from "@tarang/domain/doubts";
import { getFileUrlContract } from "@tarang/domain/files";
import sharp from "sharp";
import type { BackendDriver } from "../../dev/BackendDriver";
import { createNotebookPhoto, uploadSeedFile } from "../../dev/seed/files";
import { drawTick } from "../support/doubts/drawing";
import { buildDoubt, buildDoubtReply } from "../support/doubts/factories";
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
  test,
} from "../support/e2e";
import { pickFiles } from "../support/files/pickers";
import { tapPush, waitForPush, waitForPushToken } from "../support/notifications/pushes";

async function createClass(backend: BackendDriver) {
  const { teacher, batch } = await createBatch(backend);
  return { teacher, batch, student: await createEnrolledStudent(backend, batch) };
}

test("acceptance 8: a teacher's reply answers a photo doubt, and a push arrives", async ({
  backend,
  openApp,
}) => {
  const { teacher, student } = await createClass(backend);
  const studentPage = await openApp(student);
  await waitForPushToken(backend, student);
  await tapTab(studentPage, "Doubts");
  await tapButton(studentPage, "Ask a doubt");
  await pickFiles(studentPage, "Camera", [await createNotebookPhoto(["a = g sin θ ?"])]);
  await tapRow(studentPage, "Chapter");
  await studentPage.getByRole("radio", { name: "Rotational motion" }).click();
  await tapButton(studentPage, "Send to teacher");
  await expectText(studentPage, "Your teacher hasn't replied yet");
  await tapButton(studentPage, "Back");

  const teacherPage = await openApp(teacher);
  await tapTab(teacherPage, "Review");
  await tapRow(teacherPage, student.name);
  await expect(teacherPage.getByRole("img", { name: "Photo 1" })).toBeVisible();
  await findField(teacherPage, "Reply").fill("You left out friction.");
  await tapButton(teacherPage, "Send");

  await waitForPush(studentPage, "Meera Iyer replied to your doubt");
  await expect(findButton(studentPage, /Rotational motion.*Answered/)).toBeVisible();
  await tapPush(studentPage, "replied to your doubt");
  await expectText(studentPage, "You left out friction.");
});

test("a drawing is sent as a copy at the photo's resolution", async ({ backend, openApp }) => {
  const { teacher, student, batch } = await createClass(backend);
  const photo = await createNotebookPhoto(["I = mL² / 12"]);
  const { fileKey } = await uploadSeedFile(backend, student, "doubt", photo);
  const doubtId = backend.createId();
  await backend.save(doubts, buildDoubt({ id: doubtId, imageKeys: [fileKey] }, student, batch));
  const page = await openApp(teacher, { name: "Doubt", params: { doubtId } });

  await tapButton(page, "Draw on photo 1");
  await tapButton(page, "Zoom in");
  await drawTick(page);
  await tapButton(page, "Done");
  await tapButton(page, "Send");
  await expectText(page, "Answered");

  const [reply] = await backend.list(doubtReplies, { doubtId });
  const { url } = await backend.call(getFileUrlContract, student, {
    fileKey: reply?.imageKeys[0] ?? "",
  });
  const copy = sharp(await (await fetch(url)).arrayBuffer());
  expect(await copy.metadata()).toMatchObject({ width: 900, height: 1200 });
  // The red pen is the only colour on the middle of this page that is low in green.
  const middle = await copy.extract({ left: 400, top: 450, width: 250, height: 250 }).toBuffer();
  expect((await sharp(middle).stats()).channels[1]?.min).toBeLessThan(90);
});

test("a follow-up written offline survives a restart and leads the inbox", async ({
  backend,
  openApp,
}) => {
  const { teacher, student, batch } = await createClass(backend);
  const doubtId = backend.createId();
  const createdAt = addDuration(new Date(), { hours: -5 });
  await backend.saveAll(doubts, [
    buildDoubt({ id: backend.createId(), chapter: "Waves", createdAt }, student, batch),
    buildDoubt({ id: doubtId }, student, batch),
  ]);
  await backend.save(doubtReplies, buildDoubtReply({ id: backend.createId(), doubtId }, teacher));
  const page = await openApp(student, { name: "Doubt", params: { doubtId } });
  await expectText(page, "Mark as resolved");

  await setOffline(page, true);
  await findField(page, "Reply").fill("And if it slips?");
  await tapButton(page, "Send");
  await expectText(page, "Sends when you're online");
  await page.reload();
  await expectText(page, "You're offline");
  await setOffline(page, false);

  const teacherPage = await openApp(teacher);
  await tapTab(teacherPage, "Review");
  const firstRow = teacherPage.getByRole("button", { name: student.name }).first();
  await expect(firstRow).toHaveAccessibleName(/Rotational motion.*Follow-up/);
  expect(await backend.list(doubtReplies, { doubtId, authorId: student.id })).toHaveLength(1);
});
