import { parentLinks } from "@tarang/domain/auth";
import {
  enrollContract,
  inviteStudentsContract,
  payments,
  removeStudentContract,
} from "@tarang/domain/fees";
import type { BackendDriver } from "../../dev/BackendDriver";
import { createRandomPhone, signUp } from "../../dev/seed/accounts";
import { seedDemoClass, type DemoClass } from "../../dev/seed/demoClass";
import { seedEnrollments, seedFeePayments } from "../../dev/seed/fees";
import {
  captureScreen,
  createBatch,
  expectText,
  findField,
  tapButton,
  tapRow,
  tapTab,
  test,
} from "../support/e2e";
import { buildParentLink } from "../support/factories";
import { payThroughCheckout } from "../support/fees/checkout";
import { buildPayment } from "../support/fees/factories";

let demoClass: Promise<DemoClass> | undefined;

function getDemoClass(backend: BackendDriver): Promise<DemoClass> {
  return (demoClass ??= seedDemoClass(backend, [seedEnrollments, seedFeePayments]));
}

test("enrolling and paying online", async ({ backend, openApp }) => {
  const { course, batch } = await getDemoClass(backend);
  const student = await signUp(backend, { role: "student", name: "Nikhil Verma" });
  const page = await openApp(student, {
    name: "Course",
    params: { courseId: course.id, batchId: batch.id },
  });
  await tapButton(page, /^Enroll/);
  await expectText(page, "Pay now to join");
  await captureScreen(page, "fees/enroll");

  await tapButton(page, "Enroll and pay ₹2,000");
  await expectText(page, "How would you like to pay?");
  await captureScreen(page, "fees/pay");

  await payThroughCheckout(page, "failed");
  await expectText(page, "didn't go through");
  await captureScreen(page, "fees/pay-failed");

  await payThroughCheckout(page);
  await expectText(page, "Go to batch");
  await captureScreen(page, "fees/pay-paid");

  await tapButton(page, "View receipt");
  await expectText(page, "Receipt number");
  await captureScreen(page, "fees/receipt");
});

test("a student's fees", async ({ backend, openApp }) => {
  const { student } = await getDemoClass(backend);
  const page = await openApp(student, { name: "Fees", params: { studentId: student.id } });
  await expectText(page, "Receipts");
  await captureScreen(page, "fees/list");

  await tapButton(page, /^Pay: ₹/);
  await page.getByRole("radio", { name: "UPI to your teacher" }).click();
  await tapButton(page, "Continue");
  await findField(page, "UPI reference (UTR)").fill("701048 112233");
  await captureScreen(page, "fees/upi");

  await tapButton(page, "Send for confirmation");
  await expectText(page, "Sent to your teacher");
  await captureScreen(page, "fees/upi-sent");
});

test("a parent's fees", async ({ backend, openApp }) => {
  const { parent, classmates } = await getDemoClass(backend);
  const page = await openApp(parent);
  await tapTab(page, "Fees");
  await expectText(page, "Link your child first");
  await captureScreen(page, "fees/ward-none");

  await backend.saveAll(
    parentLinks,
    classmates.slice(3, 5).map((ward) => buildParentLink(parent, ward)),
  );
  await expectText(page, "Receipts");
  await captureScreen(page, "fees/ward-overdue");
});

test("the teacher's fees", async ({ backend, openApp }) => {
  const { teacher, batch, student } = await getDemoClass(backend);
  await backend.save(
    payments,
    buildPayment({
      id: backend.createId(),
      teacherId: teacher.id,
      batchId: batch.id,
      studentId: student.id,
      payerId: student.id,
      status: "paid",
      refundStatus: "needed",
      refundReason: "dueClosed",
    }),
  );
  const page = await openApp(teacher);
  await tapRow(page, "collected");
  await expectText(page, "Your UPI ID");
  await captureScreen(page, "fees/overview");

  await tapRow(page, batch.name);
  await tapTab(page, "Overdue");
  await expectText(page, "Rohan Mehta");
  await captureScreen(page, "fees/batch-overdue");

  await tapRow(page, "Rohan Mehta");
  await expectText(page, "Instalments");
  await captureScreen(page, "fees/student");

  await tapRow(page, "Instalment 2 of 3");
  await tapRow(page, "Record payment");
  await expectText(page, "Record ₹2,000");
  await captureScreen(page, "fees/record-payment");
});

test("the fee plan", async ({ backend, openApp }) => {
  const { teacher, batch } = await createBatch(backend);
  const page = await openApp(teacher, { name: "BatchFees", params: { batchId: batch.id } });
  await expectText(page, "Nothing left to collect");
  await captureScreen(page, "fees/batch-empty");

  await tapButton(page, "More options");
  await tapRow(page, "Fee plan");
  await page.getByRole("radio", { name: "Own fee or instalments" }).click();
  await tapButton(page, "2 parts");
  await expectText(page, "Instalment 2");
  await captureScreen(page, "fees/plan");

  await tapButton(page, "Save fee plan");
  await expectText(page, "Fee plan saved");
});

test("the roster", async ({ backend, openApp }) => {
  const { teacher, batch, classmates } = await getDemoClass(backend);
  const batchId = batch.id;
  const applicant = await signUp(backend, {
    role: "student",
    name: "Aadhya Lakshmi Venkatasubramanian Iyer",
  });
  await backend.call(enrollContract, applicant, { batchId });
  await backend.call(removeStudentContract, teacher, {
    batchId,
    studentId: classmates[7]?.id ?? "",
  });
  await backend.call(inviteStudentsContract, teacher, {
    batchId,
    contacts: [createRandomPhone()],
    isPaid: true,
  });
  const page = await openApp(teacher, { name: "Batch", params: { batchId, tab: "students" } });
  await expectText(page, "Diya Patel");
  await captureScreen(page, "fees/roster");

  await tapButton(page, "More options: Diya Patel");
  await expectText(page, "Move to another batch");
  await captureScreen(page, "fees/roster-menu");

  await page.keyboard.press("Escape");
  await tapButton(page, "Add students");
  await findField(page, "Phone numbers or e-mail addresses").fill(
    "Nikhil Verma, 98765 43210\nriya@example.com\nAman 98765",
  );
  await captureScreen(page, "fees/add-students");
});
