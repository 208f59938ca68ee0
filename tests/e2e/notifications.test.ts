import { announcements } from "@tarang/domain/announcements";
import { users } from "@tarang/domain/auth";
import { buildAnnouncement } from "../support/announcements/factories";
import {
  createBatch,
  createEnrolledStudent,
  expect,
  expectText,
  findButton,
  signInWithCode,
  tapButton,
  tapTab,
  test,
} from "../support/e2e";
import { tapPush, waitForPushToken } from "../support/notifications/pushes";

test("a tapped push opens its target and clears the unread badge", async ({ backend, openApp }) => {
  const { batch } = await createBatch(backend);
  const student = await createEnrolledStudent(backend, batch);
  const page = await openApp(student);
  await waitForPushToken(backend, student);
  const { title, body } = await backend.save(announcements, buildAnnouncement({}, batch));
  await expect(findButton(page, "Inbox, 1 unread")).toBeVisible();

  await tapPush(page, title);

  await expectText(page, body);
  await tapButton(page, "Back");
  await expect(findButton(page, /^Inbox, \d unread/)).toBeHidden();
});

test("a push that is tapped while signed out opens after signing in", async ({
  backend,
  openApp,
}) => {
  const { batch } = await createBatch(backend);
  const student = await createEnrolledStudent(backend, batch);
  const { id, body } = await backend.save(announcements, buildAnnouncement({}, batch));
  const page = await openApp();
  await expectText(page, "Get code");
  await page.evaluate((announcementId) => {
    const target = { name: "Announcement", params: { announcementId } } as const;
    window.notificationTray.tap({ id: "push1", data: { target } });
  }, id);

  await signInWithCode(page, student.phone ?? "");

  await expectText(page, body);
});

test("a target that is gone gets a finished screen", async ({ backend, openApp }) => {
  const student = await createEnrolledStudent(backend, (await createBatch(backend)).batch);

  const page = await openApp(student, { name: "Announcement", params: { announcementId: "gone" } });

  await expectText(page, "This isn't available");
});

test("signing out removes the phone's push token", async ({ backend, openApp }) => {
  const student = await createEnrolledStudent(backend, (await createBatch(backend)).batch);
  const page = await openApp(student);
  await waitForPushToken(backend, student);

  await tapTab(page, "Profile");
  await tapButton(page, "Sign out");
  await expectText(page, "Sign out of Tarang?");
  await tapButton(page, "Sign out");

  await expectText(page, "Get code");
  expect((await backend.get(users, student.id))?.pushTokens).toEqual([]);
});
