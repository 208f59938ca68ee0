import {
  claimUpiPaymentContract,
  getFeeTotalsContract,
  payments,
  receipts,
  recordOfflinePaymentContract,
  reopenDueContract,
  reviewUpiClaimContract,
  setDiscountContract,
  upiAccounts,
  waiveDueContract,
} from "@tarang/domain/fees";
import { addDuration } from "@tarang/domain/common";
import { ACTORS } from "../../support/actors";
import { getRejectionCode, setUpBackend } from "../../support/backend";
import { BATCH, TEACHER } from "../../support/factories";
import { UPI_ACCOUNT } from "../../support/fees/factories";
import { APPLICANT, createFeeScenario } from "../../support/fees/scenario";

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

  test("undone for a later instalment leaves the enrollment active", async () => {
    await savePlan(0, 30);
    await recordCash(await enroll());
    const [, laterDue] = await listDues();
    await waiveDue(laterDue.id);

    await reopenDue(laterDue.id);

    expect((await getEnrollment()).status).toBe("active");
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

describe("a UPI reference", () => {
  const REFERENCE = "701048291736";
  const claimPayment = (feeDueId) =>
    backend.call(claimUpiPaymentContract, APPLICANT, { feeDueId, reference: REFERENCE });

  async function enrollAndClaim() {
    await backend.save(upiAccounts, UPI_ACCOUNT);
    const feeDueId = await enroll();
    await claimPayment(feeDueId);
    return feeDueId;
  }

  async function reviewClaim(isReceived) {
    const [{ id }] = await backend.list(payments, { method: "upi" });
    return backend.call(reviewUpiClaimContract, TEACHER, { paymentId: id, isReceived });
  }

  const recordTransfer = (feeDueId, reference = REFERENCE) =>
    backend.call(recordOfflinePaymentContract, TEACHER, { feeDueId, method: "upi", reference });

  test("is refused if the teacher has no UPI id", async () => {
    expect(await getRejectionCode(claimPayment(await enroll()))).toBe("upiUnavailable");
  });

  test("gives no access until the teacher confirms it", async () => {
    await enrollAndClaim();

    expect(await listDues()).toMatchObject([{ status: "due", claimedReference: REFERENCE }]);
    expect((await getEnrollment()).status).toBe("pending_payment");
  });

  test("sent twice waits in the queue once", async () => {
    await claimPayment(await enrollAndClaim());

    expect(await backend.list(payments)).toHaveLength(1);
  });

  test("confirmed twice at once pays the due with one receipt", async () => {
    await enrollAndClaim();

    await Promise.all([reviewClaim(true), reviewClaim(true)]);

    expect(await listDues()).toMatchObject([{ status: "paid_offline", claimedReference: null }]);
    expect(await backend.list(receipts)).toMatchObject([{ method: "upi", reference: REFERENCE }]);
  });

  test("that the teacher rejects leaves the due open", async () => {
    await enrollAndClaim();

    await reviewClaim(false);

    expect(await listDues()).toMatchObject([
      { status: "due", isOpen: true, claimedReference: null },
    ]);
  });

  test("that was rejected can be sent again", async () => {
    const feeDueId = await enrollAndClaim();
    await reviewClaim(false);

    await claimPayment(feeDueId);

    expect(await backend.list(payments)).toMatchObject([{ status: "claimed" }]);
  });

  test("that was confirmed cannot be rejected", async () => {
    await enrollAndClaim();
    await reviewClaim(true);

    expect(await getRejectionCode(reviewClaim(false))).toBe("claimAlreadyReviewed");
  });

  test("cannot pay a second due", async () => {
    await savePlan(0, 30);
    await enrollAndClaim();

    expect(await getRejectionCode(claimPayment((await listDues())[1].id))).toBe("upiReferenceUsed");
  });

  test("for a due that was paid online meanwhile needs a refund", async () => {
    await payOnline(await enrollAndClaim());

    expect(await reviewClaim(true)).toEqual({ status: "paid", refundStatus: "needed" });
  });

  test.each([REFERENCE, "", "GPay"])(
    "is confirmed when the teacher records a transfer with reference '%s'",
    async (reference) => {
      await recordTransfer(await enrollAndClaim(), reference);

      expect(await backend.list(payments)).toMatchObject([{ status: "paid", refundStatus: null }]);
      expect(await listDues()).toMatchObject([{ status: "paid_offline", claimedReference: null }]);
    },
  );

  test("stays in the queue when the teacher records a different transfer", async () => {
    await recordTransfer(await enrollAndClaim(), "701000000000");

    expect(await backend.list(payments)).toMatchObject([{ status: "claimed" }]);
  });

  test("that the teacher has recorded for the same due is not queued", async () => {
    await backend.save(upiAccounts, UPI_ACCOUNT);
    const feeDueId = await enroll();
    await recordTransfer(feeDueId);

    await claimPayment(feeDueId);

    expect(await backend.list(payments)).toEqual([]);
  });

  test("that the teacher has recorded cannot pay a second due", async () => {
    await backend.save(upiAccounts, UPI_ACCOUNT);
    await savePlan(0, 30);
    await recordTransfer(await enroll());

    expect(await getRejectionCode(claimPayment((await listDues())[1].id))).toBe("upiReferenceUsed");
  });

  test("returns to the queue when its confirmation is undone", async () => {
    const feeDueId = await enrollAndClaim();
    await reviewClaim(true);

    await reopenDue(feeDueId);

    expect(await backend.list(payments)).toMatchObject([{ status: "claimed", receiptId: null }]);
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
