import { enrollContract } from "@tarang/domain/fees";
import { startSessionContract } from "@tarang/domain/sessions";
import { createRandomPhone, signUp } from "../../dev/seed/accounts";
import { createNotebookPhoto } from "../../dev/seed/files";
import { getProvidersUrl, PORTS } from "../../dev/settings";
import { notifyUsers } from "../../functions/src/notifications";
import {
  createBatch,
  createEnrolledStudent,
  expect,
  expectText,
  findButton,
  findField,
  findText,
  tapButton,
  tapRow,
  tapTab,
  test,
} from "../support/e2e";
import { openCheckout } from "../support/fees/checkout";
import { pickFiles } from "../support/files/pickers";
import { waitForPushToken } from "../support/notifications/pushes";
import { scheduleClass } from "../support/sessions/classes";

// A broken fake is broken for everyone, so these flows run apart from the others, one at a time.

const SERVICES = ["smsSender", "pushSender", "fileStorage", "paymentGateway", "callProvider"];
const STALE_BANNER = "Couldn't refresh. Showing what's saved.";
const RECOVERY_TIMEOUT_MS = 90_000;

function setFault(service, mode) {
  return fetch(`${getProvidersUrl()}/faults/${service}/${mode}`, { method: "PUT" });
}

test.afterEach(() => Promise.all(SERVICES.map((service) => setFault(service, "none"))));

test("with Firestore unreachable each tab shows saved data under a banner, and recovers", async ({
  backend,
  openApp,
}) => {
  const { batch } = await createBatch(backend);
  const page = await openApp(await createEnrolledStudent(backend, batch));
  const savedTexts = {
    Home: "You're all caught up",
    Courses: batch.name,
    Doubts: "Ask a doubt",
    Profile: "My studies",
  };
  for (const [tab, text] of Object.entries(savedTexts)) {
    await tapTab(page, tab);
    await expectText(page, text);
  }
  await page.waitForFunction(() => Object.values(localStorage).join().includes('["doubts"'));

  await page.route(
    (url) => url.port === String(PORTS.firestore),
    (route) => route.abort(),
  );
  await page.reload();
  for (const [tab, text] of Object.entries(savedTexts)) {
    await tapTab(page, tab);
    await expectText(page, text);
  }
  await expectText(page, STALE_BANNER);
  await page.unrouteAll();

  await expect(findText(page, STALE_BANNER)).toBeHidden({ timeout: RECOVERY_TIMEOUT_MS });
});

test("a failed SMS is reported, and the next try works", async ({ openApp }) => {
  const page = await openApp();
  await findField(page, "Mobile number").fill(createRandomPhone());

  await setFault("smsSender", "fail");
  await tapButton(page, "Get code");
  await expectText(page, "We couldn't send the code");
  await setFault("smsSender", "none");
  await tapButton(page, "Get code");

  await expectText(page, "Enter your code");
});

test("a failed push still fills the inbox", async ({ backend, openApp }) => {
  const student = await signUp(backend, { role: "student", name: "Ananya Sharma" });
  const page = await openApp(student);
  await waitForPushToken(backend, student);
  const text = { title: "Extra class", body: "On Sunday" };

  await setFault("pushSender", "fail");
  const notice = {
    id: backend.createId(),
    category: "announcements",
    text: { en: text, hi: text },
    target: { name: "Inbox", params: {} },
  };
  await notifyUsers(backend.context, notice, () => [student.id]);

  await expect(findButton(page, "Inbox, 1 unread")).toBeVisible();
});

test("a doubt keeps its photo while file storage is down", async ({ backend, openApp }) => {
  const { batch } = await createBatch(backend);
  const page = await openApp(await createEnrolledStudent(backend, batch));
  await tapTab(page, "Doubts");
  await tapButton(page, "Ask a doubt");
  await pickFiles(page, "Camera", [await createNotebookPhoto(["F = ma ?"])]);
  await tapRow(page, "Chapter");
  await page.getByRole("radio", { name: "Laws of motion" }).click();

  await setFault("fileStorage", "fail");
  await tapButton(page, "Send to teacher");
  await expectText(page, "Couldn't reach Tarang");
  await setFault("fileStorage", "none");
  await tapButton(page, /^(Retry|Send to teacher)$/);

  await expectText(page, "Your teacher hasn't replied yet");
});

test("a checkout that cannot start is reported, and the next try opens it", async ({
  backend,
  openApp,
}) => {
  const { batch } = await createBatch(backend);
  const student = await signUp(backend, { role: "student", name: "Ananya Sharma" });
  await backend.call(enrollContract, student, { batchId: batch.id });
  const page = await openApp(student);
  await tapButton(page, "Pay");

  await setFault("paymentGateway", "fail");
  await tapButton(page, /^Pay ₹/);
  await expectText(page, /try again/i);
  await setFault("paymentGateway", "none");

  await openCheckout(page);
});

test("a class connects by itself once the call provider is back", async ({ backend, openApp }) => {
  const { teacher, batch } = await createBatch(backend);
  const sessionId = await scheduleClass(backend, { teacher, batch }, 1);
  await backend.call(startSessionContract, teacher, { sessionId });
  const page = await openApp(await createEnrolledStudent(backend, batch));

  await setFault("callProvider", "fail");
  await tapButton(page, "Join class");
  await expectText(page, /connecting|Couldn't reach/i);
  await setFault("callProvider", "none");

  await expect(findButton(page, "Raise hand")).toBeEnabled({ timeout: RECOVERY_TIMEOUT_MS });
});
