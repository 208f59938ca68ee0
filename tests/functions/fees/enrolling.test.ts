import { users } from "@tarang/domain/auth";
import { addDuration } from "@tarang/domain/common";
import { batches, courses } from "@tarang/domain/courses";
import { receipts, withdrawEnrollmentContract } from "@tarang/domain/fees";
import { getRejectionCode, setUpBackend } from "../../support/backend";
import { BATCH, COURSE, TEACHER } from "../../support/factories";
import { getDateInDays } from "../../support/fees/factories";
import { APPLICANT, createFeeScenario } from "../../support/fees/scenario";

const backend = setUpBackend();
const { enroll, getEnrollment, listDues, payOnline, recordCash, savePlan } =
  createFeeScenario(backend);

async function editBatch(fields) {
  const before = await backend.get(batches, BATCH.id);
  const after = await backend.save(batches, { ...before, ...fields });
  await backend.runTriggers(batches, before, after);
  return { before, after };
}

describe("enrolling", () => {
  test("creates one due of the course's price", async () => {
    await enroll();

    expect((await getEnrollment()).status).toBe("pending_payment");
    expect(await listDues()).toMatchObject([
      { amountMinor: COURSE.priceMinor, dueDate: getDateInDays(0), isOpen: true },
    ]);
  });

  test("twice at once creates each instalment once", async () => {
    await savePlan(0, 30);

    await Promise.all([enroll(), enroll()]);

    expect(await listDues()).toMatchObject([{ instalmentNumber: 1 }, { instalmentNumber: 2 }]);
  });

  test("in a free batch activates at once", async () => {
    await savePlan();

    expect(await enroll()).toBeNull();
    expect((await getEnrollment()).status).toBe("active");
  });

  test("keeps its plan when the teacher saves another", async () => {
    await enroll();

    await savePlan(0, 30);
    await enroll();

    expect(await listDues()).toHaveLength(1);
  });

  test.each([
    ["the course is a draft", () => backend.save(courses, { ...COURSE, published: false })],
    ["the batch has ended", () => backend.save(batches, { ...BATCH, endDate: getDateInDays(-1) })],
    ["the teacher has left", () => backend.save(users, { ...TEACHER, status: "deleted" })],
  ])("is refused when %s", async (_description, arrange) => {
    await arrange();

    expect(await getRejectionCode(enroll())).toBe("enrollmentClosed");
  });
});

describe("withdrawing", () => {
  const withdrawEnrollment = () =>
    backend.call(withdrawEnrollmentContract, APPLICANT, { batchId: BATCH.id });

  test("removes an unpaid enrollment and its dues", async () => {
    await enroll();

    await withdrawEnrollment();

    expect(await getEnrollment()).toBeNull();
    expect(await listDues()).toEqual([]);
  });

  test.each([
    ["paid", "enrollmentPaid"],
    ["pending", "paymentInProgress"],
  ])("is refused after a %s payment", async (status, expectedCode) => {
    await payOnline(await enroll(), status);

    expect(await getRejectionCode(withdrawEnrollment())).toBe(expectedCode);
  });
});

describe("a batch's end", () => {
  async function runExpiryAfter(days) {
    await editBatch({ endDate: getDateInDays(1) });
    backend.now = addDuration(backend.now, { days });
    await backend.runJob("expireEnrollments");
  }

  test.each([
    [1, "active"],
    [2, "expired"],
  ])("set for tomorrow leaves an enrollment, %i day(s) on, %s", async (days, expectedStatus) => {
    await recordCash(await enroll());

    await runExpiryAfter(days);

    expect((await getEnrollment()).status).toBe(expectedStatus);
  });

  test("keeps a student's unpaid instalment open", async () => {
    await savePlan(0, 1);
    await recordCash(await enroll());

    await runExpiryAfter(2);

    expect((await listDues())[1].isOpen).toBe(true);
  });

  test("closes the dues of someone who never paid", async () => {
    await enroll();

    await runExpiryAfter(2);

    expect(await listDues()).toMatchObject([{ isOpen: false, remindAt: null }]);
  });

  test.each([
    ["a paid", recordCash, "active"],
    ["an unpaid", jest.fn(), "pending_payment"],
  ])("when extended revives %s enrollment", async (_description, payDue, expectedStatus) => {
    await payDue(await enroll());
    await editBatch({ endDate: getDateInDays(-1) });

    await editBatch({ endDate: getDateInDays(30) });

    expect((await getEnrollment()).status).toBe(expectedStatus);
  });

  test("is not brought back by a late trigger", async () => {
    await recordCash(await enroll());
    const ending = await editBatch({ endDate: getDateInDays(-1) });
    await editBatch({ endDate: getDateInDays(30) });

    await backend.runTriggers(batches, ending.before, ending.after);
    await backend.runJob("expireEnrollments");

    expect((await getEnrollment()).status).toBe("active");
  });
});

test("enrollments and dues follow the latest batch name, whatever the order of triggers", async () => {
  await enroll();
  const firstEdit = await editBatch({ name: "Morning" });
  await editBatch({ name: "Weekend" });

  await backend.runTriggers(batches, firstEdit.before, firstEdit.after);

  expect([await getEnrollment(), ...(await listDues())]).toMatchObject([
    { batchName: "Weekend" },
    { batchName: "Weekend" },
  ]);
});

describe("a deleted account", () => {
  async function deleteAccount(user) {
    await backend.runTriggers(
      users,
      user,
      await backend.save(users, { ...user, status: "deleted" }),
    );
  }

  test("of a student leaves the roster, and its receipts keep only the amount", async () => {
    await recordCash(await enroll());

    await deleteAccount(APPLICANT);

    expect(await getEnrollment()).toBeNull();
    expect(await backend.list(receipts)).toMatchObject([{ amountMinor: 200000, studentName: "" }]);
  });

  test.each([APPLICANT, TEACHER])("of a $role ends what was owed", async (user) => {
    await enroll();

    await deleteAccount(user);

    expect(await listDues()).toMatchObject([{ isOpen: false, remindAt: null }]);
  });
});
