import { users } from "@tarang/domain/auth";
import { batches } from "@tarang/domain/courses";
import { createOrderContract, feeDues, payments, receipts } from "@tarang/domain/fees";
import { getRejectionCode, setUpBackend } from "../../support/backend";
import { BATCH, PARENT, TEACHER } from "../../support/factories";
import { getDateInDays } from "../../support/fees/factories";
import { APPLICANT, createFeeScenario } from "../../support/fees/scenario";

const backend = setUpBackend();
const {
  deliverWebhook,
  enroll,
  getEnrollment,
  getFirstDueStatus,
  linkParent,
  listDues,
  openCheckout,
  payOnline,
  savePlan,
} = createFeeScenario(backend);

function tryOrder(feeDueId) {
  return getRejectionCode(backend.call(createOrderContract, APPLICANT, { feeDueId }));
}

describe("a checkout", () => {
  test("that succeeds pays the due, activates the enrollment and issues a receipt", async () => {
    await payOnline(await enroll());

    expect(await getFirstDueStatus()).toBe("paid");
    expect(await getEnrollment()).toMatchObject({ status: "active", activatedAt: backend.now });
    expect(await backend.list(receipts)).toMatchObject([{ amountMinor: 200000, method: "online" }]);
  });

  test("that is dismissed leaves the due unchanged", async () => {
    const feeDueId = await enroll();
    const due = await backend.get(feeDues, feeDueId);

    await (await openCheckout(feeDueId)).verify(null);

    expect(await backend.get(feeDues, feeDueId)).toEqual(due);
  });

  test("that is closed after paying is found paid", async () => {
    const checkout = await openCheckout(await enroll());
    await checkout.complete("paid");

    expect(await checkout.verify(null)).toEqual({ status: "paid", refundStatus: null });
  });

  test("that fails can be tried again", async () => {
    const feeDueId = await enroll();
    await payOnline(feeDueId, "failed");
    expect(await getFirstDueStatus()).toBe("failed");

    await payOnline(feeDueId);

    expect(await getFirstDueStatus()).toBe("paid");
  });

  test("that is pending marks the due as processing and activates nothing", async () => {
    await payOnline(await enroll(), "pending");

    expect(await getFirstDueStatus()).toBe("processing");
    expect((await getEnrollment()).status).toBe("pending_payment");
  });

  test.each([
    ["paid", "dueClosed"],
    ["pending", "paymentInProgress"],
  ])("is refused after a %s one", async (status, expectedCode) => {
    const feeDueId = await enroll();
    await payOnline(feeDueId, status);

    expect(await tryOrder(feeDueId)).toBe(expectedCode);
  });

  test("for a later instalment is refused until the first is paid", async () => {
    await savePlan(0, 30);
    await enroll();

    expect(await tryOrder((await listDues())[1].id)).toBe("firstInstalmentUnpaid");
  });

  test("for a later instalment is accepted once the first is paid", async () => {
    await savePlan(0, 30);
    await payOnline(await enroll());

    expect(await tryOrder((await listDues())[1].id)).toBeNull();
  });

  test.each([
    ["the batch has ended", () => backend.save(batches, { ...BATCH, endDate: getDateInDays(-1) })],
    ["the teacher has left", () => backend.save(users, { ...TEACHER, status: "deleted" })],
  ])(
    "is refused as soon as %s, before any job has closed the due",
    async (_description, arrange) => {
      const feeDueId = await enroll();
      await arrange();

      expect(await tryOrder(feeDueId)).toBe("dueClosed");
    },
  );

  test("records no payment when the gateway is down", async () => {
    jest.spyOn(console, "error").mockImplementation();
    jest.spyOn(backend.services.paymentGateway, "createOrder").mockRejectedValue(new Error("503"));

    expect(await tryOrder(await enroll())).toBe("gatewayUnavailable");
    expect(await backend.list(payments)).toEqual([]);
  });

  test("is refused without a gateway", async () => {
    backend.services.paymentGateway = undefined;

    expect(await tryOrder(await enroll())).toBe("gatewayUnavailable");
  });
});

describe("a signature", () => {
  test("does not turn a failed payment into a paid one", async () => {
    const checkout = await openCheckout(await enroll());
    const { callbackUrl } = await checkout.complete("failed");

    expect(await getRejectionCode(checkout.verify(callbackUrl.replace("failed", "paid")))).toBe(
      "paymentNotVerified",
    );
  });

  test("of another order is refused", async () => {
    const feeDueId = await enroll();
    const { callbackUrl } = await (await openCheckout(feeDueId)).complete("paid");

    expect(await getRejectionCode((await openCheckout(feeDueId)).verify(callbackUrl))).toBe(
      "paymentNotVerified",
    );
  });

  test("is required on a webhook", async () => {
    const { webhook } = await (await openCheckout(await enroll())).complete("paid");

    expect(await deliverWebhook({ ...webhook, headers: {} })).toEqual({ status: 401 });
    expect(await getFirstDueStatus()).toBe("due");
  });
});

describe("a parent and a student", () => {
  async function openBothCheckouts() {
    const feeDueId = await enroll();
    await linkParent();
    return [await openCheckout(feeDueId), await openCheckout(feeDueId, PARENT)];
  }

  test("who pay together get one receipt, and the other payment needs a refund", async () => {
    const results = await Promise.all(
      (await openBothCheckouts()).map((checkout) => checkout.complete("paid")),
    );

    await Promise.all(results.map(({ webhook }) => deliverWebhook(webhook)));

    expect(await backend.list(receipts)).toHaveLength(1);
    expect(await backend.list(payments, { refundStatus: "needed" })).toMatchObject([
      { status: "paid", refundReason: "dueClosed", receiptId: null },
    ]);
  });

  test.each([
    ["paid", "paid"],
    ["pending", "processing"],
  ])("keep one's %s payment when the other's fails", async (status, expectedStatus) => {
    const [studentCheckout, parentCheckout] = await openBothCheckouts();

    await deliverWebhook((await parentCheckout.complete(status)).webhook);
    await deliverWebhook((await studentCheckout.complete("failed")).webhook);

    expect(await getFirstDueStatus()).toBe(expectedStatus);
  });
});
