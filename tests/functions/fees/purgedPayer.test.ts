import { users } from "@tarang/domain/auth";
import { addDuration } from "@tarang/domain/common";
import {
  claimUpiPaymentContract,
  markRefundedContract,
  payments,
  receipts,
  reviewUpiClaimContract,
  upiAccounts,
} from "@tarang/domain/fees";
import { PURGE_DELAY_DAYS } from "@tarang/domain/profile";
import { setUpBackend } from "../../support/backend";
import { readAllDocuments, runWithTriggers } from "../../support/backend/firestoreSnapshot";
import { PARENT, TEACHER } from "../../support/factories";
import { UPI_ACCOUNT } from "../../support/fees/factories";
import { APPLICANT, createFeeScenario } from "../../support/fees/scenario";

const backend = setUpBackend();
const { deliverWebhook, enroll, linkParent, openCheckout } = createFeeScenario(backend);

const REFERENCE = "701048291736";

async function purgeUser(user) {
  await runWithTriggers(backend, () =>
    backend.save(users, { ...user, status: "deleted", deletionRequestedAt: backend.now }),
  );
  backend.now = addDuration(backend.now, { days: PURGE_DELAY_DAYS });
  await runWithTriggers(backend, () => backend.runJob("purgeDeletedAccounts"));
}

async function getPayment() {
  return (await backend.list(payments))[0];
}

async function claimTransfer(payer = APPLICANT) {
  await backend.save(upiAccounts, UPI_ACCOUNT);
  await linkParent();
  await backend.call(claimUpiPaymentContract, payer, {
    feeDueId: await enroll(),
    reference: REFERENCE,
  });
}

async function reviewClaim(isReceived) {
  const input = { paymentId: (await getPayment()).id, isReceived };
  await runWithTriggers(backend, () => backend.call(reviewUpiClaimContract, TEACHER, input));
}

async function listPathsContaining(text) {
  return Object.entries(await readAllDocuments(backend))
    .filter((entry) => JSON.stringify(entry).includes(text))
    .map(([path]) => path);
}

describe("a UPI reference", () => {
  test.each([
    ["the student, who paid", APPLICANT, APPLICANT],
    ["the student, whose parent paid", PARENT, APPLICANT],
    ["the parent, who paid", PARENT, PARENT],
  ])("is erased at the purge of %s", async (_description, payer, purgedUser) => {
    await claimTransfer(payer);
    await reviewClaim(true);

    await purgeUser(purgedUser);

    expect(await listPathsContaining(REFERENCE)).toEqual([]);
  });

  test("stays at the purge of a parent who did not pay", async () => {
    await claimTransfer();
    await reviewClaim(true);

    await purgeUser(PARENT);

    expect(await backend.list(receipts)).toMatchObject([{ reference: REFERENCE }]);
  });

  test("stays for a transfer that the teacher has to refund", async () => {
    await claimTransfer();
    await purgeUser(APPLICANT);

    await reviewClaim(true);

    expect(await getPayment()).toMatchObject({
      refundStatus: "needed",
      providerPaymentId: REFERENCE,
    });
  });

  test("is erased when the teacher rejects it after the purge", async () => {
    await claimTransfer();
    await purgeUser(APPLICANT);

    await reviewClaim(false);

    expect(await listPathsContaining(REFERENCE)).toEqual([]);
  });

  test("is erased once no teacher is left to review it", async () => {
    await claimTransfer();
    await purgeUser(APPLICANT);

    await purgeUser(TEACHER);

    expect(await listPathsContaining(REFERENCE)).toEqual([]);
  });
});

describe("an online payment of a purged student", () => {
  const ERASED = { amountMinor: 200000, providerOrderId: null, providerPaymentId: null };

  async function payAtGateway(status = "paid") {
    const { webhook } = await (await openCheckout(await enroll())).complete(status);
    return () => runWithTriggers(backend, () => deliverWebhook(webhook));
  }

  test("keeps its amount and none of the gateway's ids", async () => {
    const sendWebhook = await payAtGateway();
    await sendWebhook();

    await purgeUser(APPLICANT);

    expect(await getPayment()).toMatchObject(ERASED);
  });

  test("is unchanged by a repeated webhook", async () => {
    const sendWebhook = await payAtGateway();
    await sendWebhook();
    await purgeUser(APPLICANT);
    const documents = await readAllDocuments(backend);

    await sendWebhook();

    expect(await readAllDocuments(backend)).toEqual(documents);
  });

  test("that is reported after the purge needs a refund, and has the id to make it with", async () => {
    const sendWebhook = await payAtGateway();
    await purgeUser(APPLICANT);

    await sendWebhook();

    expect(await getPayment()).toMatchObject({
      refundStatus: "needed",
      providerPaymentId: expect.stringMatching(/^pay_/),
    });
  });

  test("that is reported as pending after the purge is given up by the job", async () => {
    const sendWebhook = await payAtGateway("pending");
    await purgeUser(APPLICANT);
    await sendWebhook();
    backend.now = addDuration(backend.now, { minutes: 5 });

    await runWithTriggers(backend, () => backend.runJob("reconcilePayments"));

    expect(await getPayment()).toMatchObject({ status: "failed", reconcileAt: null });
  });

  test("loses the gateway's ids when it is refunded", async () => {
    const sendWebhook = await payAtGateway();
    await purgeUser(APPLICANT);
    await sendWebhook();
    const { id } = await getPayment();

    await runWithTriggers(backend, () =>
      backend.call(markRefundedContract, TEACHER, { paymentId: id }),
    );

    expect(await getPayment()).toMatchObject(ERASED);
  });
});
