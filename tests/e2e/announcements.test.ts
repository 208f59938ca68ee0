import type { Page } from "@playwright/test";
import {
  createBatch,
  createEnrolledStudent,
  expect,
  expectText,
  findButton,
  findField,
  tapButton,
  tapRow,
  test,
} from "../support/e2e";
import { saveTest } from "../support/online-tests/factories";

async function writeAnnouncement(page: Page) {
  await tapRow(page, "Announce");
  await page.getByRole("checkbox", { name: "Exam" }).click();
  await findField(page, "Title").fill("Mock exam on Sunday");
  await findField(page, "Message").fill("It covers all of mechanics.");
}

test("acceptance 12: an exam announcement reaches the batch inbox and opens its target", async ({
  backend,
  openApp,
}) => {
  const { teacher, batch } = await createBatch(backend);
  const student = await createEnrolledStudent(backend, batch);
  await saveTest(
    backend,
    { id: backend.createId(), instructions: "Keep a rough sheet ready." },
    batch,
  );
  const [teacherPage, studentPage] = [await openApp(teacher), await openApp(student)];

  await writeAnnouncement(teacherPage);
  await tapRow(teacherPage, "Link (optional)");
  await tapRow(teacherPage, "Weekly test 7");
  await tapButton(teacherPage, "Post announcement");

  await tapButton(studentPage, /^Inbox, \d unread/);
  await tapButton(studentPage, /^Mock exam on Sunday.*Unread/);
  await expectText(studentPage, "Keep a rough sheet ready.");
});

test("an edited and then deleted announcement follows into the inbox", async ({
  backend,
  openApp,
}) => {
  const { teacher, batch } = await createBatch(backend);
  const student = await createEnrolledStudent(backend, batch);
  const teacherPage = await openApp(teacher);
  const studentPage = await openApp(student, { name: "Inbox", params: {} });
  await writeAnnouncement(teacherPage);
  await tapButton(teacherPage, "Post announcement");
  await tapRow(teacherPage, "Mock exam on Sunday");

  await tapButton(teacherPage, "More options");
  await tapButton(teacherPage, "Edit");
  await findField(teacherPage, "Title").fill("Mock exam on Monday");
  await tapButton(teacherPage, "Save");
  await expect(findButton(studentPage, /^Mock exam on Monday.*Unread/)).toBeVisible();

  await tapButton(teacherPage, "More options");
  await tapButton(teacherPage, "Delete");
  await expectText(teacherPage, "Delete this announcement?");
  await tapButton(teacherPage, "Delete");
  await expectText(studentPage, "Nothing new yet");
});
