import { addDuration } from "@tarang/domain/common";
import { batches } from "@tarang/domain/courses";
import {
  answerSheets,
  cancelTestContract,
  extendTestContract,
  onlineTests,
  testPapers,
  updateTestContract,
} from "@tarang/domain/online-tests";
import { range } from "es-toolkit";
import { publishTest } from "../../../functions/src/online-tests";
import { questionFilePolicy } from "../../../functions/src/online-tests/figures";
import { getRejectionCode, setUpBackend } from "../../support/backend";
import { BATCH, STUDENT, TEACHER } from "../../support/factories";
import {
  buildTestContent,
  FORCE_QUESTION,
  POWER_QUESTION,
} from "../../support/online-tests/factories";
import { createTestFlows } from "../../support/online-tests/testFlows";

const backend = setUpBackend();
const { testId, start, submit, takeTest, getAttempt, getTest, advanceClock, closeTest } =
  createTestFlows(backend);

const CONTENT = buildTestContent();

function publish(fields = {}) {
  const content = { ...CONTENT, ...fields };
  return publishTest(
    { ...backend.context, caller: TEACHER },
    { testId, batchId: BATCH.id, content },
  );
}

const update = (fields) =>
  backend.call(updateTestContract, TEACHER, { testId, content: { ...CONTENT, ...fields } });
const extend = (closesAt) => backend.call(extendTestContract, TEACHER, { testId, closesAt });
const cancel = () => backend.call(cancelTestContract, TEACHER, { testId });

function createLongPaper(solution: string) {
  return range(200).map((index) => ({ ...FORCE_QUESTION, id: `q${index}`, solution }));
}

describe("publishing", () => {
  test("the test that students read holds no question", async () => {
    await publish();

    expect(JSON.stringify(await getTest())).not.toContain(FORCE_QUESTION.text);
  });

  test("publishing twice keeps the first test", async () => {
    await publish();

    expect((await publish({ title: "Another" })).title).toBe(CONTENT.title);
  });

  test("a window that has passed is refused", async () => {
    advanceClock({ days: 1 });

    expect(await getRejectionCode(publish())).toBe("closingTimePassed");
  });

  test("200 questions with solutions of 4,000 characters fit", async () => {
    await publish({ questions: createLongPaper("a".repeat(4000)) });

    expect((await backend.get(testPapers, testId)).questions).toHaveLength(200);
  });

  test("a paper over the size of a document is refused", async () => {
    const questions = createLongPaper("क".repeat(2000));

    expect(await getRejectionCode(publish({ questions }))).toBe("paperTooLarge");
  });

  test("a paper's figure counts as referenced, and another file does not", async () => {
    await publish({ questions: [{ ...FORCE_QUESTION, imageKey: "figure" }] });
    const isReferenced = (id) =>
      questionFilePolicy.isReferenced(backend.context, { id, ownerId: TEACHER.id });

    expect([await isReferenced("figure"), await isReferenced("other")]).toEqual([true, false]);
  });

  test("a test follows its batch's name", async () => {
    await publish();

    await backend.runTriggers(
      batches,
      BATCH,
      await backend.save(batches, { ...BATCH, name: "Morning" }),
    );

    expect((await getTest()).batchName).toBe("Morning");
  });
});

describe("editing", () => {
  beforeEach(() => publish());

  test("anything can change before the first attempt", async () => {
    await update({ durationMin: 60, questions: [FORCE_QUESTION] });

    expect(await getTest()).toMatchObject({ durationMin: 60, questionCount: 1, maxScore: 4 });
  });

  test("an edited test is still ranked at its close", async () => {
    await update({ title: "Renamed" });
    await backend.runJob("scoreDueTests");

    await closeTest();

    expect((await getTest()).status).toBe("ranked");
  });

  test("an attempt locks the paper's structure", async () => {
    await start();

    expect(await getRejectionCode(update({ questions: [FORCE_QUESTION] }))).toBe("testHasAttempts");
  });

  test("a typing error can be fixed during an attempt", async () => {
    await start();

    await update({ questions: [{ ...FORCE_QUESTION, text: "Fixed" }, POWER_QUESTION] });

    expect((await start()).questions[0].text).toBe("Fixed");
  });

  test("a closed test cannot be reopened", async () => {
    await closeTest();

    const closesAt = addDuration(backend.now, { days: 1 });
    expect(await getRejectionCode(update({ closesAt }))).toBe("testClosed");
  });
});

describe("extending", () => {
  const LATER = addDuration(CONTENT.closesAt, { hours: 1 });

  beforeEach(async () => {
    await publish();
    backend.now = addDuration(CONTENT.closesAt, { minutes: -10 });
  });

  test("a running deadline follows, up to the full duration", async () => {
    await start();

    await extend(LATER);

    const deadline = addDuration(backend.now, { minutes: 30 });
    expect([await getAttempt(), ...(await backend.list(answerSheets))]).toMatchObject([
      { deadline },
      { deadline },
    ]);
  });

  test("an attempt that an interrupted extension missed is not submitted early", async () => {
    await start();
    await backend.save(onlineTests, { ...(await getTest()), closesAt: LATER });
    advanceClock({ minutes: 11 });

    await backend.runJob("submitOverdueAttempts");

    expect((await getAttempt()).status).toBe("in_progress");
  });

  test("a submission that read the test before the extension keeps the later deadline", async () => {
    await start();
    const unextended = await getTest();
    await extend(LATER);
    await backend.save(onlineTests, unextended);
    advanceClock({ minutes: 11 });

    expect((await submit({ q1: "B" })).score).toBe(4);
  });

  test("an attempt in the 5 s after its deadline is left to send its answers", async () => {
    advanceClock({ minutes: -30 });
    await start();
    advanceClock({ minutes: 30, seconds: 2 });

    await extend(LATER);

    expect((await getAttempt()).status).toBe("in_progress");
  });

  test("an earlier close is refused", async () => {
    expect(await getRejectionCode(extend(backend.now))).toBe("closingTimeNotLater");
  });

  test("a window that has closed cannot be extended", async () => {
    advanceClock({ minutes: 10 });

    expect(await getRejectionCode(extend(LATER))).toBe("testClosed");
  });
});

describe("cancelling", () => {
  beforeEach(() => publish());

  test("the attempts are discarded", async () => {
    await takeTest(STUDENT, { q1: "B" });

    await cancel();
    await backend.runJob("scoreDueTests");

    expect(await getAttempt()).toBeNull();
  });

  test("a running attempt cannot be submitted", async () => {
    await start();

    await cancel();

    expect(await getRejectionCode(submit({}))).toBe("testCancelled");
  });

  test("a closed test cannot be cancelled", async () => {
    await closeTest();

    expect(await getRejectionCode(cancel())).toBe("testClosed");
  });
});
