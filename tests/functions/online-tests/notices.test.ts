import { addDuration } from "@tarang/domain/common";
import { cancelTestContract, extendTestContract, onlineTests } from "@tarang/domain/online-tests";
import { ACTORS } from "../../support/actors";
import { setUpBackend } from "../../support/backend";
import { CLASSMATE, PARENT, STUDENT, TEACHER } from "../../support/factories";
import { saveTest } from "../../support/online-tests/factories";
import { createTestFlows } from "../../support/online-tests/testFlows";

const backend = setUpBackend();
const { testId, takeTest, getTest, advanceClock, closeTest, listNoticeTitles } =
  createTestFlows(backend);

async function sendNoticesTwice() {
  await backend.runJob("sendDueTestNotices");
  await backend.runJob("sendDueTestNotices");
}

async function extendByTwoHours() {
  const closesAt = addDuration((await getTest()).closesAt, { hours: 2 });
  await backend.call(extendTestContract, TEACHER, { testId, closesAt });
}

test("a new test is announced once, to the active students", async () => {
  const published = await saveTest(backend);

  await backend.runTriggers(onlineTests, null, published);
  await backend.runTriggers(onlineTests, null, published);

  expect(await listNoticeTitles(STUDENT)).toEqual(["New test: Weekly test 7"]);
  expect(await listNoticeTitles(ACTORS.unpaid)).toEqual([]);
});

test("a test that has already closed is not announced", async () => {
  const published = await saveTest(backend);
  advanceClock({ days: 1 });

  await backend.runTriggers(onlineTests, null, published);

  expect(await listNoticeTitles(STUDENT)).toEqual([]);
});

test("a moved test is announced", async () => {
  const published = await saveTest(backend);
  await extendByTwoHours();

  await backend.runTriggers(onlineTests, published, await getTest());

  expect(await listNoticeTitles(STUDENT)).toEqual(["New timing: Weekly test 7"]);
});

test("a publication that is delivered after the cancellation announces nothing new", async () => {
  const published = await saveTest(backend);
  await backend.call(cancelTestContract, TEACHER, { testId });

  await backend.runTriggers(onlineTests, published, await getTest());
  await backend.runTriggers(onlineTests, null, published);

  expect(await listNoticeTitles(STUDENT)).toEqual(["Cancelled: Weekly test 7"]);
});

test("the opening reminder fires once", async () => {
  await saveTest(backend, { opensAt: addDuration(backend.now, { minutes: 10 }) });
  advanceClock({ minutes: 10 });

  await sendNoticesTwice();

  expect(await listNoticeTitles(STUDENT)).toEqual(["Weekly test 7 is open"]);
});

test("the closing reminder reaches only the students without an attempt", async () => {
  await saveTest(backend);
  await takeTest(STUDENT, {});
  advanceClock({ hours: 2, minutes: 1 });

  await sendNoticesTwice();

  expect(await listNoticeTitles(CLASSMATE)).toEqual(["Weekly test 7 closes soon"]);
  expect(await listNoticeTitles(STUDENT)).toEqual([]);
});

test("the closing reminder follows an extension", async () => {
  await saveTest(backend);
  await extendByTwoHours();
  advanceClock({ hours: 2, minutes: 1 });
  await sendNoticesTwice();
  expect(await listNoticeTitles(STUDENT)).toEqual([]);

  advanceClock({ hours: 2 });
  await sendNoticesTwice();

  expect(await listNoticeTitles(STUDENT)).toEqual(["Weekly test 7 closes soon"]);
});

test("a released result reaches the student and the linked parent once", async () => {
  await saveTest(backend);
  await takeTest(STUDENT, { q1: "B" });
  await closeTest();

  await sendNoticesTwice();

  expect(await listNoticeTitles(STUDENT)).toEqual(["Results are out: Weekly test 7"]);
  expect(await listNoticeTitles(PARENT)).toEqual(["Ananya Sharma scored 4 of 8"]);
});

test("a result from over a week ago is not announced", async () => {
  await saveTest(backend);
  await takeTest(STUDENT, {});
  await closeTest();
  advanceClock({ days: 8 });

  await sendNoticesTwice();

  expect(await listNoticeTitles(STUDENT)).toEqual([]);
});
