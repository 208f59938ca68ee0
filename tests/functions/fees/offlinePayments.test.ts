import {
  getFeeTotalsContract,
  payments,
  receipts,
  reopenDueContract,
  setDiscountContract,
  waiveDueContract,
} from "@tarang/domain/fees";
import { addDuration } from "@tarang/domain/common";
import { countsInBatch } from "@tarang/domain/student-performance";
import { ACTORS } from "../../support/actors";
import { getRejectionCode, setUpBackend } from "../../support/backend";
import { BATCH, TEACHER } from "../../support/factories";
import { createFeeScenario } from "../../support/fees/scenario";

const backend = setUpBackend();
const { enroll, getEnrollment, listDues, payOnline, recordCash, savePlan } =
  createFeeScenario(backend);

const waiveDue = (feeDueId) => backend.call(waiveDueContract, TEACHER, { feeDueId });
const reopenDue = (feeDueId) => backend.call(reopenDueContract, TEACHER, { feeDueId });
const setDiscount = (feeDueId, discountMinor) =>
  backend.call(setDiscountContract, TEACHER, { feeDueId, discountMinor });

describe("the teacher's word", () => {
  test("on a cash payment is recorded with who and when, and activates the enrollment", async () => {
    await recordCash(await enroll());

    expect(await listDues()).toMatchObject([
      { status: "paid_offline", settledBy: TEACHER.id, settledAt: backend.now },
    ]);
    expect((await getEnrollment()).status).toBe("active");
  });

  test("given twice at once issues one receipt", async () => {
    const feeDueId = await enroll();

    await Promise.all([recordCash(feeDueId), recordCash(feeDueId)]);

    expect(await backend.list(receipts)).toHaveLength(1);
  });

  test("on a waiver activates the enrollment without a receipt", async () => {
    await waiveDue(await enroll());

    expect((await getEnrollment()).status).toBe("active");
    expect(await backend.list(receipts)).toEqual([]);
  });

  test("can be undone, which cancels the receipt and the access it gave", async () => {
    const feeDueId = await enroll();
    await recordCash(feeDueId);

    await reopenDue(feeDueId);

    expect(await listDues()).toMatchObject([{ status: "due", isOpen: true, receiptId: null }]);
    expect(await backend.list(receipts)).toMatchObject([{ cancelledAt: backend.now }]);
    expect((await getEnrollment()).status).toBe("pending_payment");
  });

  test("undone and given again keeps the day from which attendance counts", async () => {
    const feeDueId = await enroll();
    await recordCash(feeDueId);
    const { activatedAt } = await getEnrollment();
    backend.now = addDuration(backend.now, { days: 30 });

    await reopenDue(feeDueId);
    await recordCash(feeDueId);

    expect((await getEnrollment()).activatedAt).toEqual(activatedAt);
  });

  test.each([
    ["undone does not count", false],
    ["undone and given again counts", true],
  ])("%s the student in the figures of the ended batch", async (_description, isGivenAgain) => {
    const feeDueId = await enroll();
    await recordCash(feeDueId);
    await reopenDue(feeDueId);
    if (isGivenAgain) await recordCash(feeDueId);

    const ended = { ...(await getEnrollment()), status: "expired" };

    expect(countsInBatch(ended)).toBe(isGivenAgain);
  });

  test("undone for a later instalment leaves the enrollment active", async () => {
    await savePlan(0, 30);
    await recordCash(await enroll());
    const [, laterDue] = await listDues();
    await waiveDue(laterDue.id);

    await reopenDue(laterDue.id);

    expect((await getEnrollment()).status).toBe("active");
  });

  test.each([
    ["cash", recordCash],
    ["a waiver", waiveDue],
  ])("on %s is refused for a due that was paid online", async (_description, settleDue) => {
    const feeDueId = await enroll();
    await payOnline(feeDueId);

    expect(await getRejectionCode(settleDue(feeDueId))).toBe("dueClosed");
  });

  test("cannot undo an online payment", async () => {
    const feeDueId = await enroll();
    await payOnline(feeDueId);

    expect(await getRejectionCode(reopenDue(feeDueId))).toBe("onlinePaymentFinal");
  });
});

describe("a discount", () => {
  test("replaces the previous one, and sets what the gateway charges", async () => {
    const feeDueId = await enroll();
    await setDiscount(feeDueId, 80000);
    await setDiscount(feeDueId, 50000);

    await payOnline(feeDueId);

    expect(await backend.list(payments)).toMatchObject([
      { amountMinor: 150000, refundStatus: null },
    ]);
  });

  test("cannot cover the whole due", async () => {
    expect(await getRejectionCode(setDiscount(await enroll(), 200000))).toBe("discountTooLarge");
  });

  test("cannot change a paid due", async () => {
    const feeDueId = await enroll();
    await recordCash(feeDueId);

    expect(await getRejectionCode(setDiscount(feeDueId, 100))).toBe("dueClosed");
  });
});

describe("the totals", () => {
  test.each([BATCH.id, null])("for batchId %s count money, and no waiver", async (batchId) => {
    await savePlan(0, 1, 2, 3, 30);
    await payOnline(await enroll());
    const dues = await listDues();
    await recordCash(dues[1].id);
    await waiveDue(dues[2].id);
    backend.now = addDuration(backend.now, { days: 4 });

    expect(await backend.call(getFeeTotalsContract, TEACHER, { batchId })).toEqual({
      collectedMinor: 200000,
      openMinor: 200000,
      overdueMinor: 100000,
      openCount: 2,
      overdueCount: 1,
      claimCount: 0,
      refundCount: 0,
    });
  });

  test("leave out another teacher's fees", async () => {
    await recordCash(await enroll());

    expect(
      await backend.call(getFeeTotalsContract, ACTORS.otherTeacher, { batchId: null }),
    ).toMatchObject({ collectedMinor: 0 });
  });
});
