import type { User } from "@tarang/domain/auth";
import { addDuration, toCalendarDate } from "@tarang/domain/common";
import {
  claimUpiPaymentContract,
  createOrderContract,
  enrollContract,
  feeDues,
  recordOfflinePaymentContract,
  saveFeePlanContract,
  saveUpiIdContract,
  setDiscountContract,
  verifyPaymentContract,
  waiveDueContract,
} from "@tarang/domain/fees";
import type { BackendDriver } from "../BackendDriver";
import type { FakePaymentGateway } from "../FakePaymentGateway";
import type { DemoClass, SeedStep } from "./demoClass";

const INSTALMENT_MINOR = 200000;
/** Days after the batch's start, which was 70 days ago. */
const DUE_DAY_OFFSETS = [0, 35, 75];

/** Pays through the fake gateway's checkout, as `payer`'s app would. */
export async function payOnline(driver: BackendDriver, payer: User, feeDueId: string) {
  const gateway = driver.services.paymentGateway as FakePaymentGateway;
  const { paymentId, checkoutUrl } = await driver.call(createOrderContract, payer, { feeDueId });
  const { callbackUrl } = await gateway.completeCheckout(
    checkoutUrl.split("/").at(-1) ?? "",
    "paid",
  );
  return driver.call(verifyPaymentContract, payer, { paymentId, callbackUrl });
}

async function getDueId(
  driver: BackendDriver,
  student: User,
  instalmentNumber: number,
): Promise<string> {
  const [due] = await driver.list(feeDues, { studentId: student.id, instalmentNumber });
  if (!due) throw new Error(`${student.name} has no due with instalmentNumber ${instalmentNumber}`);
  return due.id;
}

async function payInCash(
  driver: BackendDriver,
  { teacher }: DemoClass,
  students: User[],
  instalmentNumber: number,
) {
  for (const student of students) {
    const feeDueId = await getDueId(driver, student, instalmentNumber);
    await driver.call(recordOfflinePaymentContract, teacher, { feeDueId, method: "cash" });
  }
}

/** Enrolls the student and the classmates on the batch's first day, with the first instalment paid. */
export const seedEnrollments: SeedStep = async (driver, demo) => {
  const { teacher, student, classmates, batch, startedAt } = demo;
  driver.now = startedAt;
  await driver.call(saveFeePlanContract, teacher, {
    batchId: batch.id,
    instalments: DUE_DAY_OFFSETS.map((days) => ({
      amountMinor: INSTALMENT_MINOR,
      dueDate: toCalendarDate(addDuration(startedAt, { days }), batch.timeZone),
    })),
  });
  for (const member of [student, ...classmates])
    await driver.call(enrollContract, member, { batchId: batch.id });
  await payInCash(driver, demo, [student, ...classmates], 1);
  driver.now = addDuration(startedAt, { days: 33 });
  await payInCash(driver, demo, [student], 2);
};

/** The later instalments: most are paid, two are overdue, one is waived and one awaits confirmation. */
export const seedFeePayments: SeedStep = async (driver, demo) => {
  const { teacher, classmates, startedAt } = demo;
  await driver.call(saveUpiIdContract, teacher, { upiId: "meera.physics@examplebank" });
  driver.now = addDuration(startedAt, { days: 34 });
  for (const classmate of classmates.slice(0, 3))
    await payOnline(driver, classmate, await getDueId(driver, classmate, 2));
  await payInCash(driver, demo, classmates.slice(6), 2);

  const [discountedStudent, upiPayer, , , , waivedStudent] = classmates;
  if (!discountedStudent || !upiPayer || !waivedStudent)
    throw new Error("The demo class needs at least 6 classmates");
  await driver.call(waiveDueContract, teacher, {
    feeDueId: await getDueId(driver, waivedStudent, 2),
  });
  await driver.call(setDiscountContract, teacher, {
    feeDueId: await getDueId(driver, discountedStudent, 3),
    discountMinor: 50000,
  });
  driver.now = null;
  await driver.call(claimUpiPaymentContract, upiPayer, {
    feeDueId: await getDueId(driver, upiPayer, 3),
    reference: "701048291736",
  });
};
