import {
  claimUpiPaymentContract,
  feeDues,
  payments,
  receipts,
  recordOfflinePaymentContract,
  reopenDueContract,
  reviewUpiClaimContract,
  setDiscountContract,
  upiAccounts,
} from "@tarang/domain/fees";
import { getRejectionCode, setUpBackend } from "../../support/backend";
import { STUDENT, TEACHER } from "../../support/factories";
import { buildDue, UPI_ACCOUNT } from "../../support/fees/factories";
import { APPLICANT, createFeeScenario } from "../../support/fees/scenario";

const backend = setUpBackend();
const { enroll, getEnrollment, listDues, payOnline, recordCash, savePlan } =
  createFeeScenario(backend);

const reopenDue = (feeDueId) => backend.call(reopenDueContract, TEACHER, { feeDueId });

describe("a UPI reference", () => {
  const REFERENCE = "701048291736";
  const claimPayment = (feeDueId, payer = APPLICANT) =>
    backend.call(claimUpiPaymentContract, payer, { feeDueId, reference: REFERENCE });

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

  test("sent for two students at once waits in the queue once", async () => {
    await backend.save(upiAccounts, UPI_ACCOUNT);
    const otherDue = await backend.save(feeDues, buildDue());
    const feeDueId = await enroll();

    await Promise.all([
      getRejectionCode(claimPayment(feeDueId)),
      getRejectionCode(claimPayment(otherDue.id, STUDENT)),
    ]);

    expect(await backend.list(payments)).toHaveLength(1);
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

  test("stays in the queue when the teacher records cash", async () => {
    await recordCash(await enrollAndClaim());

    expect(await backend.list(payments)).toMatchObject([{ status: "claimed" }]);
  });

  test("stays in the queue when the teacher records a transfer of another amount", async () => {
    const feeDueId = await enrollAndClaim();
    await backend.call(setDiscountContract, TEACHER, { feeDueId, discountMinor: 50000 });

    await recordTransfer(feeDueId, "");

    expect(await backend.list(payments)).toMatchObject([{ status: "claimed" }]);
  });

  test("is queued after the teacher's own record of it was undone", async () => {
    await backend.save(upiAccounts, UPI_ACCOUNT);
    const feeDueId = await enroll();
    await recordTransfer(feeDueId);
    await reopenDue(feeDueId);

    await claimPayment(feeDueId);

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
