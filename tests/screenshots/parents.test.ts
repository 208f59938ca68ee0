import { signUp } from "../../dev/seed/accounts";
import { seedAssignments } from "../../dev/seed/assignments";
import { seedDemoClass } from "../../dev/seed/demoClass";
import { seedEnrollments, seedFeePayments } from "../../dev/seed/fees";
import { seedTests } from "../../dev/seed/onlineTests";
import { seedParentLinks } from "../../dev/seed/parents";
import { seedSessions } from "../../dev/seed/sessions";
import { captureScreen, expectText, findField, findText, tapButton, test } from "../support/e2e";

test("a parent's Home and the student's link code", async ({ backend, openApp }) => {
  const { parent, student } = await seedDemoClass(backend, [
    seedEnrollments,
    seedParentLinks,
    seedFeePayments,
    seedSessions,
    seedTests,
    seedAssignments,
  ]);
  const page = await openApp(parent);
  await expectText(page, "Recent scores");
  await expectText(page, "Message Meera Iyer");
  await expectText(page, /\d submitted/);
  await captureScreen(page, "parents/home");

  await findText(page, /\d submitted/).scrollIntoViewIfNeeded();
  await captureScreen(page, "parents/home-records");

  await tapButton(page, "Link a child");
  await findField(page, "Link code").fill("K7M3QX");
  await tapButton(page, "Link child");
  await expectText(page, "That code isn't right");
  await captureScreen(page, "parents/link-ward-wrong-code");

  const studentPage = await openApp(student, { name: "LinkedParents", params: {} });
  await expectText(studentPage, "Rekha Sharma");
  await captureScreen(studentPage, "parents/link-code");
});

test("a parent without a ward", async ({ backend, openApp }) => {
  const page = await openApp(await signUp(backend, { role: "parent", name: "Suresh Pillai" }));
  await expectText(page, "Follow your child's progress");
  await captureScreen(page, "parents/home-empty");
});
