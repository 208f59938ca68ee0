import { addDuration } from "@tarang/domain/common";
import { batches } from "@tarang/domain/courses";
import { feeDues, payments, receipts, remindUnpaidContract } from "@tarang/domain/fees";
import { ACTORS } from "../../support/actors";
import { setUpBackend } from "../../support/backend";
import { BATCH, PARENT, STUDENT, TEACHER } from "../../support/factories";
import { buildPayment, buildReceipt, getDateInDays } from "../../support/fees/factories";
import { APPLICANT, createFeeScenario } from "../../support/fees/scenario";

const backend = setUpBackend();
const { enroll, linkParent, listDues, listNoticeTitles, payOnline, recordCash, savePlan } =
  createFeeScenario(backend);

function setClock(days, time) {
  backend.now = new Date(`${getDateInDays(days)}T${time}+05:30`);
}

function runJobAt(name, days, time) {
  setClock(days, time);
  return backend.runJob(name);
}

describe("a fee reminder", () => {
  test("reaches the student and the parent three days ahead", async () => {
    await savePlan(10);
    await enroll();
    await linkParent();

    await runJobAt("sendFeeReminders", 7, "09:00");

    const expectedTitles = [expect.stringContaining("₹1,000 fee is due by")];
    expect(await listNoticeTitles(APPLICANT)).toEqual(expectedTitles);
    expect(await listNoticeTitles(PARENT)).toEqual(expectedTitles);
  });

  test("is not repeated when the job was interrupted before recording it", async () => {
    await savePlan(10);
    await enroll();
    const [due] = await listDues();
    await runJobAt("sendFeeReminders", 7, "09:00");
    await backend.save(feeDues, due);

    await runJobAt("sendFeeReminders", 7, "09:01");

    expect(await listNoticeTitles(APPLICANT)).toHaveLength(1);
  });

  test("is sent three times in all", async () => {
    await savePlan(10);
    await enroll();

    for (const days of [6, 7, 8, 10, 13, 16]) await runJobAt("sendFeeReminders", days, "09:00");

    expect(await listNoticeTitles(APPLICANT)).toHaveLength(3);
  });

  test.each(["paid", "pending"])("is not sent after a %s payment", async (status) => {
    await savePlan(10);
    await payOnline(await enroll(), status);

    await runJobAt("sendFeeReminders", 7, "09:00");

    expect(await listNoticeTitles(APPLICANT)).toEqual([]);
  });

  test("is not sent weeks late", async () => {
    await enroll();

    await runJobAt("sendFeeReminders", 30, "09:00");

    expect(await listNoticeTitles(APPLICANT)).toEqual([]);
  });

  test("from the teacher is sent once a day", async () => {
    await enroll();

    for (const time of ["10:00", "15:00"]) {
      setClock(20, time);
      await backend.call(remindUnpaidContract, TEACHER, { batchId: BATCH.id });
      await backend.runJob("sendFeeReminders");
    }

    expect(await listNoticeTitles(APPLICANT)).toEqual([expect.stringContaining("overdue")]);
  });

  test("from the teacher skips an instalment that is a month away", async () => {
    await savePlan(0, 30);
    await recordCash(await enroll());

    expect(await backend.call(remindUnpaidContract, TEACHER, { batchId: BATCH.id })).toEqual({
      studentCount: 0,
    });
  });
});

describe("a batch-start reminder", () => {
  async function scheduleStart(days) {
    await backend.runTriggers(
      batches,
      BATCH,
      await backend.save(batches, { ...BATCH, startDate: getDateInDays(days) }),
    );
  }

  test("reaches active students and their parents once, on the evening before", async () => {
    await scheduleStart(5);

    await runJobAt("sendBatchStartReminders", 4, "18:00");
    await scheduleStart(5);
    await runJobAt("sendBatchStartReminders", 4, "18:01");

    const titles = await Promise.all([STUDENT, PARENT, ACTORS.expired].map(listNoticeTitles));
    expect(titles.map(({ length }) => length)).toEqual([1, 1, 0]);
  });

  test("follows a postponed start", async () => {
    await scheduleStart(5);
    await scheduleStart(10);

    await runJobAt("sendBatchStartReminders", 4, "18:00");
    expect(await listNoticeTitles(STUDENT)).toEqual([]);

    await runJobAt("sendBatchStartReminders", 9, "18:00");
    expect(await listNoticeTitles(STUDENT)).toHaveLength(1);
  });
});

test("a receipt is announced to the parent once", async () => {
  await backend.runTriggers(receipts, null, buildReceipt());
  await backend.runTriggers(receipts, null, buildReceipt());

  expect(await listNoticeTitles(PARENT)).toEqual(["₹2,000 received"]);
});

test("an old receipt is not announced", async () => {
  await backend.runTriggers(
    receipts,
    null,
    buildReceipt({ paidAt: addDuration(backend.now, { days: -2 }) }),
  );

  expect(await listNoticeTitles(PARENT)).toEqual([]);
});

test("the teacher is asked to confirm a UPI payment", async () => {
  await backend.runTriggers(payments, null, buildPayment());

  expect(await listNoticeTitles(TEACHER)).toEqual(["Confirm a UPI payment of ₹2,000"]);
});

test("the payer is told of a rejected UPI reference", async () => {
  await backend.runTriggers(payments, buildPayment(), buildPayment({ status: "failed" }));

  expect(await listNoticeTitles(STUDENT)).toEqual([
    expect.stringContaining("couldn't find your UPI payment"),
  ]);
});

test.each([TEACHER, STUDENT])("the $role is told of a refund that is needed", async (user) => {
  await backend.runTriggers(
    payments,
    buildPayment(),
    buildPayment({ status: "paid", refundStatus: "needed" }),
  );

  expect(await listNoticeTitles(user)).toEqual(["₹2,000 needs to be refunded"]);
});
