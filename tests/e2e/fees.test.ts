import { readFile } from "node:fs/promises";
import { parentLinks } from "@tarang/domain/auth";
import { joinIds } from "@tarang/domain/common";
import { enrollments } from "@tarang/domain/courses";
import { enrollContract, feeDues, payments, saveUpiIdContract } from "@tarang/domain/fees";
import type { BackendDriver } from "../../dev/BackendDriver";
import type { FakePaymentGateway } from "../../dev/FakePaymentGateway";
import { createRandomPhone, signUp } from "../../dev/seed/accounts";
import {
  createBatch,
  expect,
  expectText,
  findButton,
  findField,
  tapButton,
  tapRow,
  tapTab,
  test,
} from "../support/e2e";
import { buildParentLink } from "../support/factories";
import { openCheckout, payByUpi, payThroughCheckout } from "../support/fees/checkout";

/** A student who has enrolled and owes ₹2,000. */
async function createUnpaidStudent(backend: BackendDriver) {
  const { teacher, batch } = await createBatch(backend);
  const student = await signUp(backend, { role: "student", name: "Ananya Sharma" });
  await backend.call(enrollContract, student, { batchId: batch.id });
  const feesTarget = { name: "Fees", params: { studentId: student.id } } as const;
  return { teacher, batch, student, feesTarget };
}

const PAY_BUTTON = /^Pay: ₹/;

test("acceptance 3: paying a due marks it paid, activates the enrollment and shows a receipt", async ({
  backend,
  openApp,
}) => {
  const { batch, student, feesTarget } = await createUnpaidStudent(backend);
  const page = await openApp(student, feesTarget);

  await tapButton(page, PAY_BUTTON);
  await payThroughCheckout(page);

  await expectText(page, "₹2,000 paid");
  await expect(findButton(page, "Go to batch")).toBeVisible();
  await tapButton(page, "View receipt");
  await expectText(page, /^T\d{6}-\w{7}$/);
  expect(await backend.list(feeDues, { studentId: student.id })).toMatchObject([
    { status: "paid" },
  ]);
  expect(await backend.get(enrollments, joinIds(batch.id, student.id))).toMatchObject({
    status: "active",
  });
});

test("a checkout can be dismissed, fail and stay pending, and the due remains payable until then", async ({
  backend,
  openApp,
}) => {
  const { student, feesTarget } = await createUnpaidStudent(backend);
  const page = await openApp(student, feesTarget);
  await tapButton(page, PAY_BUTTON);

  await openCheckout(page);
  await tapButton(page, "Close checkout");
  await expect(findButton(page, "Pay ₹2,000")).toBeEnabled();
  expect(await backend.list(feeDues, { studentId: student.id })).toMatchObject([{ status: "due" }]);

  await payThroughCheckout(page, "failed");
  await expectText(page, "That payment didn't go through");

  await payThroughCheckout(page, "pending");
  await expectText(page, "Waiting for your bank");
});

test("a payment made before the app was killed is recovered at the next launch", async ({
  backend,
  openApp,
}) => {
  const { student, feesTarget } = await createUnpaidStudent(backend);
  const page = await openApp(student, feesTarget);
  await tapButton(page, PAY_BUTTON);
  await openCheckout(page);
  const [payment] = await backend.list(payments, { studentId: student.id });
  const gateway = backend.services.paymentGateway as FakePaymentGateway;

  await gateway.completeCheckout(payment?.providerOrderId ?? "", "paid");
  await page.reload();

  await expectText(page, "Your payment went through");
});

test("a parent pays a ward's due by UPI, and the teacher confirms and exports it", async ({
  backend,
  openApp,
}) => {
  const { teacher, batch, student } = await createUnpaidStudent(backend);
  const parent = await signUp(backend, { role: "parent", name: "Rekha Sharma" });
  await backend.save(parentLinks, buildParentLink(parent, student));
  await backend.call(saveUpiIdContract, teacher, { upiId: "meera@examplebank" });
  const parentPage = await openApp(parent);
  await tapTab(parentPage, "Fees");
  await tapButton(parentPage, PAY_BUTTON);
  await payByUpi(parentPage, "7010 4829 1736");

  const teacherPage = await openApp(teacher, { name: "BatchFees", params: { batchId: batch.id } });
  await expectText(teacherPage, "UPI reference 701048291736");
  await tapButton(teacherPage, "Received");
  await expectText(parentPage, "₹2,000 paid");

  const download = teacherPage.waitForEvent("download");
  await tapButton(teacherPage, "More options");
  await tapRow(teacherPage, "Export CSV");
  expect(await readFile(await (await download).path(), "utf8")).toContain(
    "Ananya Sharma,Full fee,2000,0,",
  );
});

test("a pasted contact joins on signing up, and can be removed and restored", async ({
  backend,
  openApp,
}) => {
  const { teacher, batch } = await createBatch(backend);
  const phone = createRandomPhone();
  const page = await openApp(teacher, {
    name: "Batch",
    params: { batchId: batch.id, tab: "students" },
  });
  await tapButton(page, "Add students");
  await findField(page, "Phone numbers or e-mail addresses").fill(`Kabir\t${phone.slice(3)}`);
  await page.getByRole("switch", { name: "They've already paid in full" }).click();
  await tapButton(page, "Add 1 student");
  await expectText(page, "1 student is yet to sign in");

  const student = await signUp(backend, { role: "student", name: "Kabir Rao", contact: phone });
  await tapButton(page, "More options: Kabir Rao");
  await tapRow(page, "Remove from batch");
  await tapButton(page, "Remove");
  await expectText(page, /^Removed$/);
  await tapButton(page, "More options: Kabir Rao");
  await tapRow(page, "Restore to batch");

  await expectText(page, "Kabir Rao restored");
  expect(await backend.get(enrollments, joinIds(batch.id, student.id))).toMatchObject({
    status: "active",
  });
});
