import { seedAnnouncements } from "../../dev/seed/announcements";
import { seedDemoClass } from "../../dev/seed/demoClass";
import { captureScreen, expectText, findField, tapButton, tapRow, test } from "../support/e2e";
import { saveTest } from "../support/online-tests/factories";

test("announcements", async ({ backend, openApp }) => {
  const { teacher, batch } = await seedDemoClass(backend, [seedAnnouncements]);
  await saveTest(backend, { id: backend.createId() }, batch);
  const page = await openApp(teacher);
  await tapButton(page, "See all: Announcements");
  await expectText(page, "Full mock test");
  await captureScreen(page, "announcements/list");

  await tapRow(page, "Optics crash course starts");
  await expectText(page, "See the course");
  await captureScreen(page, "announcements/details");

  await tapButton(page, "Back");
  await tapButton(page, "New announcement");
  await page.getByRole("checkbox", { name: "Exam" }).click();
  await findField(page, "Title").fill("Weekly test 7 is on Sunday");
  await findField(page, "Message").fill("Rotation and rolling. Revise the parallel axis theorem.");
  await tapRow(page, "Link (optional)");
  await expectText(page, /^Weekly test 7$/);
  await captureScreen(page, "announcements/link-picker");

  await tapButton(page, /^Weekly test 7 ·/);
  await captureScreen(page, "announcements/composer");
});
