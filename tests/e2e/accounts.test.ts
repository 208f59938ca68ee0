import { createRandomPhone, signUp } from "../../dev/seed/accounts";
import {
  createBatch,
  createEnrolledStudent,
  enterCode,
  expect,
  expectText,
  findField,
  findText,
  setOffline,
  signInWithCode,
  tapButton,
  tapRow,
  tapTab,
  test,
} from "../support/e2e";

function createRandomEmail() {
  return `${crypto.randomUUID()}@example.com`;
}

async function signOut(page) {
  await tapTab(page, "Profile");
  await tapButton(page, "Sign out");
  await expectText(page, "Sign out of Tarang?");
  await tapButton(page, "Sign out");
  await expectText(page, "Get code");
}

function readStoredText(page) {
  return page.evaluate(() => JSON.stringify({ ...localStorage }));
}

test("acceptance 1: a new student's Home is empty, with no demo data", async ({
  backend,
  openApp,
}) => {
  await createBatch(backend);
  const page = await openApp();

  await signInWithCode(page, createRandomPhone());
  await findField(page, "Your full name").fill("Zoya Siddiqui");
  await tapButton(page, "Continue");

  await expectText(page, "Join your first batch");
  await expect(findText(page, "JEE")).toBeHidden();
});

test("an invited teacher signs up with a code sent by SMTP", async ({ backend, openApp }) => {
  const email = createRandomEmail();
  const inviter = await openApp(await signUp(backend, { role: "teacher", name: "Meera Iyer" }));
  await tapTab(inviter, "Profile");
  await tapRow(inviter, "Invite a teacher");
  await findField(inviter, "Mobile number or e-mail address").fill(email);
  await tapButton(inviter, "Send invitation");
  await expectText(inviter, "is invited");

  const page = await openApp();
  await tapTab(page, "E-mail");
  await signInWithCode(page, email);
  await findField(page, "Your full name").fill("Vikram Sen");
  await tapButton(page, "Continue");

  await expect(page.getByRole("tab", { name: "Batches" })).toBeVisible();
});

test("a returning student sees their batch after a restart without a network", async ({
  backend,
  openApp,
}) => {
  const { batch } = await createBatch(backend);
  const page = await openApp(await createEnrolledStudent(backend, batch));
  await expect.poll(() => readStoredText(page)).toContain(batch.name);

  await setOffline(page, true);
  await page.reload();
  await tapTab(page, "Courses");

  await expectText(page, batch.name);
});

test("signing out leaves nothing of the account on the phone", async ({ backend, openApp }) => {
  const { batch } = await createBatch(backend);
  const student = await createEnrolledStudent(backend, batch);
  const page = await openApp(student);
  await expect.poll(() => readStoredText(page)).toContain(batch.name);

  await signOut(page);
  await signInWithCode(page, (await signUp(backend, { role: "student", name: "Kabir Rao" })).phone);
  await expect.poll(() => readStoredText(page)).toContain("Kabir Rao");

  expect(await readStoredText(page)).not.toMatch(
    new RegExp(`${student.id}|${student.name}|${batch.id}`),
  );
});

test("an added e-mail address appears in Profile", async ({ backend, openApp }) => {
  const email = createRandomEmail();
  const page = await openApp(await signUp(backend, { role: "parent", name: "Rekha Sharma" }));
  await tapTab(page, "Profile");

  await tapRow(page, "E-mail address");
  await findField(page, "E-mail address").fill(email);
  await tapButton(page, "Get code");
  await enterCode(page, email);

  await expect(page.getByRole("button", { name: email })).toBeVisible();
});

test("the language chosen in Profile outlasts a restart", async ({ backend, openApp }) => {
  const page = await openApp(await signUp(backend, { role: "student", name: "Kabir Rao" }));
  await tapTab(page, "Profile");

  await tapRow(page, "Language");
  await page.getByRole("radio", { name: "हिन्दी" }).click();
  await expectText(page, "प्रोफ़ाइल");
  await page.reload();

  await expect(page.getByRole("tab", { name: "होम" })).toBeVisible();
});

test("deleting an account signs out the student's other phone", async ({ backend, openApp }) => {
  const student = await signUp(backend, { role: "student", name: "Kabir Rao" });
  const [page, otherPhone] = [await openApp(student), await openApp(student)];
  await tapTab(page, "Profile");

  await tapRow(page, "Request data deletion");
  await tapButton(page, "Send me a code to confirm");
  await enterCode(page, student.phone);
  await tapButton(page, "Delete my account");

  await expectText(page, "Get code");
  await expectText(otherPhone, "Get code");
});
