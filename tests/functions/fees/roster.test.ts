import { users } from "@tarang/domain/auth";
import { addDuration } from "@tarang/domain/common";
import { batches, enrollments } from "@tarang/domain/courses";
import {
  batchInvitations,
  claimUpiPaymentContract,
  inviteStudentsContract,
  moveStudentContract,
  payments,
  receipts,
  removeStudentContract,
  restoreStudentContract,
  upiAccounts,
} from "@tarang/domain/fees";
import { signUp } from "../../../dev/seed/accounts";
import { contactRecords, getContactId } from "../../../functions/src/auth/contacts";
import { ACTORS } from "../../support/actors";
import { getRejectionCode, setUpBackend } from "../../support/backend";
import { BATCH, buildBatch, buildEnrollment, TEACHER } from "../../support/factories";
import { UPI_ACCOUNT } from "../../support/fees/factories";
import { APPLICANT, APPLICANT_ENTRY, createFeeScenario } from "../../support/fees/scenario";

const backend = setUpBackend();
const { deliverWebhook, enroll, getEnrollment, listDues, openCheckout, recordCash, savePlan } =
  createFeeScenario(backend);

const removeApplicant = () => backend.call(removeStudentContract, TEACHER, APPLICANT_ENTRY);

async function payFirstOfTwo() {
  await savePlan(0, 30);
  await recordCash(await enroll());
}

describe("a removed student", () => {
  test("loses access and owes nothing more", async () => {
    await payFirstOfTwo();

    await removeApplicant();

    expect(await getEnrollment()).toMatchObject({ status: "expired", removedAt: backend.now });
    expect(await listDues()).toMatchObject([{ status: "paid_offline" }, { isOpen: false }]);
  });

  test("cannot enroll again", async () => {
    await enroll();
    await removeApplicant();

    expect(await getRejectionCode(enroll())).toBe("removedFromBatch");
  });

  test("returns with their unpaid instalments when restored", async () => {
    await payFirstOfTwo();
    await removeApplicant();

    await backend.call(restoreStudentContract, TEACHER, APPLICANT_ENTRY);

    expect((await getEnrollment()).status).toBe("active");
    expect((await listDues())[1].isOpen).toBe(true);
  });
});

describe("moving a student", () => {
  const OTHER_BATCH = buildBatch({ id: "batch2", name: "Morning" });
  const moveApplicant = (batchId = BATCH.id, toBatchId = OTHER_BATCH.id) =>
    backend.call(moveStudentContract, TEACHER, { batchId, toBatchId, studentId: APPLICANT.id });

  beforeEach(() => backend.save(batches, OTHER_BATCH));

  test("swaps their access and takes their dues along", async () => {
    await payFirstOfTwo();

    await moveApplicant();

    expect([await getEnrollment(), await getEnrollment(OTHER_BATCH.id)]).toMatchObject([
      { status: "expired" },
      { status: "active" },
    ]);
    expect(await listDues()).toMatchObject([
      { batchName: "Morning", status: "paid_offline" },
      { batchName: "Morning", isOpen: true },
    ]);
  });

  test("can be reversed", async () => {
    await payFirstOfTwo();
    await moveApplicant();

    await moveApplicant(OTHER_BATCH.id, BATCH.id);

    expect((await getEnrollment()).status).toBe("active");
  });

  test("during a checkout lets the payment activate the new batch", async () => {
    const checkout = await openCheckout(await enroll());
    await moveApplicant();

    await deliverWebhook((await checkout.complete("paid")).webhook);

    expect(await getEnrollment()).toBeNull();
    expect((await getEnrollment(OTHER_BATCH.id)).status).toBe("active");
  });

  test("during a checkout lists the payment under the new batch", async () => {
    const checkout = await openCheckout(await enroll());
    await moveApplicant();

    await deliverWebhook((await checkout.complete("paid")).webhook);

    expect(await backend.list(payments)).toMatchObject([
      { batchId: OTHER_BATCH.id, batchName: OTHER_BATCH.name },
    ]);
  });

  test("into a batch that they are in is refused", async () => {
    await enroll();
    await backend.save(enrollments, buildEnrollment(APPLICANT, {}, OTHER_BATCH));

    expect(await getRejectionCode(moveApplicant())).toBe("alreadyInBatch");
  });

  test("into another teacher's batch is refused", async () => {
    await enroll();
    await backend.save(batches, { ...OTHER_BATCH, teacherId: ACTORS.otherTeacher.id });

    expect(await getRejectionCode(moveApplicant())).toBe("forbidden");
  });
});

describe("a pasted contact", () => {
  async function inviteContact(contact, isPaid = false) {
    await backend.call(inviteStudentsContract, TEACHER, {
      batchId: BATCH.id,
      contacts: [contact],
      isPaid,
    });
    const [invitation] = await backend.list(batchInvitations);
    await backend.runTriggers(batchInvitations, null, invitation);
    return invitation;
  }

  async function inviteApplicant(isPaid) {
    const contact = APPLICANT.email;
    await backend.save(contactRecords, {
      id: getContactId(contact),
      contact,
      userId: APPLICANT.id,
    });
    return inviteContact(contact, isPaid);
  }

  async function signUpAndListEnrollments(role) {
    const user = await signUp(backend, { role, name: "Zoya Siddiqui", contact: "+919876543210" });
    await backend.runTriggers(users, null, user);
    return backend.list(enrollments, { studentId: user.id });
  }

  test("with an account is enrolled at once, with the fee to pay", async () => {
    await inviteApplicant(false);

    expect((await getEnrollment()).status).toBe("pending_payment");
    expect(await backend.list(batchInvitations)).toEqual([]);
  });

  test("that has already paid gets one receipt per instalment, however often the trigger runs", async () => {
    await savePlan(0, 30);

    await backend.runTriggers(batchInvitations, null, await inviteApplicant(true));

    expect(await backend.list(receipts)).toMatchObject([
      { method: "prepaid" },
      { method: "prepaid" },
    ]);
  });

  test("that has already paid has their waiting UPI reference confirmed as that payment", async () => {
    const reference = "701048291736";
    await backend.save(upiAccounts, UPI_ACCOUNT);
    await backend.call(claimUpiPaymentContract, APPLICANT, { feeDueId: await enroll(), reference });

    await inviteApplicant(true);

    expect(await backend.list(payments)).toMatchObject([{ status: "paid" }]);
    expect(await backend.list(receipts)).toMatchObject([{ method: "upi", reference }]);
  });

  test("without an account joins on signing up, in any spelling of the number", async () => {
    await inviteContact("098765 43210", true);

    expect(await signUpAndListEnrollments("student")).toMatchObject([{ status: "active" }]);
  });

  test("does not enroll a parent", async () => {
    await inviteContact("9876543210");

    expect(await signUpAndListEnrollments("parent")).toEqual([]);
  });

  test("lapses after 90 days", async () => {
    await inviteContact("9876543210");
    backend.now = addDuration(backend.now, { days: 90 });

    expect(await signUpAndListEnrollments("student")).toEqual([]);
  });

  test("does not write off what an active student still owes", async () => {
    await payFirstOfTwo();

    await inviteApplicant(true);

    expect((await listDues())[1].isOpen).toBe(true);
  });

  test("does not restore a removed student", async () => {
    await enroll();
    await removeApplicant();

    await inviteApplicant(true);

    expect((await getEnrollment()).status).toBe("expired");
  });
});
