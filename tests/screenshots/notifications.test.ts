import { addDuration } from "@tarang/domain/common";
import { inboxItems, type InboxItem } from "@tarang/domain/notifications";
import { signUp } from "../../dev/seed/accounts";
import { captureScreen, expectText, tapButton, test } from "../support/e2e";
import { setNotificationPermission } from "../support/notifications/pushes";
import { buildInboxItem } from "../support/notifications/factories";

const NOTICES: [InboxItem["category"], title: string, body: string, ageHours: number][] = [
  ["classes", "Class in 15 minutes", "Rolling without slipping starts at 6:00 pm.", 0],
  ["doubts", "Meera Iyer replied to your doubt", "You left out friction at the contact point.", 1],
  ["announcements", "Full mock test next Sunday", "It covers all of mechanics so far.", 26],
  ["tests", "Your result is out", "Weekly test 6: 81 of 100, rank 12.", 27],
  ["fees", "₹2,000 is due soon", "The second instalment of JEE 2027 Evening.", 75],
];

test("inbox and notification settings", async ({ backend, openApp }) => {
  const student = await signUp(backend, { role: "student", name: "Ananya Sharma" });
  const page = await openApp(student, { name: "Inbox", params: {} });
  await expectText(page, "Nothing new yet");
  await captureScreen(page, "notifications/inbox-empty");

  await backend.saveAll(
    inboxItems,
    NOTICES.map(([category, title, body, ageHours]) =>
      buildInboxItem({
        id: backend.createId(),
        userId: student.id,
        category,
        text: { en: { title, body }, hi: { title, body } },
        isRead: ageHours > 26,
        createdAt: addDuration(new Date(), { hours: -ageHours }),
      }),
    ),
  );
  await expectText(page, "Your result is out");
  await captureScreen(page, "notifications/inbox");

  await setNotificationPermission(page, "denied");
  await tapButton(page, "Notification settings");
  await expectText(page, "Notifications are off");
  await page.getByRole("switch", { name: "Material" }).click();
  await captureScreen(page, "notifications/settings-denied");
});
