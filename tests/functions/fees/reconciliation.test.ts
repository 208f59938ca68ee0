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
