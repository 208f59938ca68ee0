import { addDuration } from "@tarang/domain/common";
import { payments } from "@tarang/domain/fees";
import { setUpBackend } from "../../support/backend";
import { createFeeScenario } from "../../support/fees/scenario";

const backend = setUpBackend();
const { enroll, getFirstDueStatus, openCheckout, payOnline } = createFeeScenario(backend);

describe("reconciliation", () => {
  function reconcileAfter(duration) {
    backend.now = addDuration(backend.now, duration);
    return backend.runJob("reconcilePayments");
  }

  test.each(["paid", "failed"])("finds that a processing due is %s", async (status) => {
    await (await payOnline(await enroll(), "pending")).complete(status);

    await reconcileAfter({ minutes: 5 });

    expect(await getFirstDueStatus()).toBe(status);
  });

  test("finds a payment whose callback and webhook were both lost", async () => {
    await (await openCheckout(await enroll())).complete("paid");

    await reconcileAfter({ minutes: 5 });

    expect(await getFirstDueStatus()).toBe("paid");
  });

  test("lets the payer try again after three days of pending", async () => {
    await payOnline(await enroll(), "pending");

    await reconcileAfter({ days: 3 });

    expect(await backend.list(payments)).toMatchObject([{ status: "failed", reconcileAt: null }]);
    expect(await getFirstDueStatus()).toBe("failed");
  });

  test("asks about a pending payment at least every hour", async () => {
    const checkout = await payOnline(await enroll(), "pending");
    await reconcileAfter({ days: 1 });
    await checkout.complete("paid");

    await reconcileAfter({ hours: 1 });

    expect(await getFirstDueStatus()).toBe("paid");
  });

  test("does not ask about a paid order", async () => {
    await payOnline(await enroll());
    const fetchReport = jest.spyOn(backend.services.paymentGateway, "fetchReport");

    await reconcileAfter({ days: 1 });

    expect(fetchReport).not.toHaveBeenCalled();
  });

  test("gives up a dismissed checkout without failing its due", async () => {
    await openCheckout(await enroll());

    await reconcileAfter({ days: 3 });

    expect(await backend.list(payments)).toMatchObject([{ status: "created", reconcileAt: null }]);
    expect(await getFirstDueStatus()).toBe("due");
  });

  test("resumes after the gateway was down", async () => {
    await (await payOnline(await enroll(), "pending")).complete("paid");
    jest
      .spyOn(backend.services.paymentGateway, "fetchReport")
      .mockRejectedValueOnce(new Error("503"));
    await expect(reconcileAfter({ minutes: 5 })).rejects.toThrow("503");

    await reconcileAfter({ minutes: 5 });

    expect(await getFirstDueStatus()).toBe("paid");
  });
});
