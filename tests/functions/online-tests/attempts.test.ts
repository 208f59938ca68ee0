import { addDuration } from "@tarang/domain/common";
import { enrollments } from "@tarang/domain/courses";
import { answerSheets, attempts, getSolutionsContract } from "@tarang/domain/online-tests";
import { getRejectionCode, setUpBackend } from "../../support/backend";
import { buildEnrollment, CLASSMATE, STUDENT } from "../../support/factories";
import { saveTest } from "../../support/online-tests/factories";
import { createTestFlows } from "../../support/online-tests/testFlows";

const backend = setUpBackend();
const { testId, start, submit, takeTest, saveAnswers, getAttempt, advanceClock, closeTest } =
  createTestFlows(backend);

const getSolutions = (student = STUDENT) => backend.call(getSolutionsContract, student, { testId });

describe("starting", () => {
  test("the paper holds no key, solution or chapter", async () => {
    await saveTest(backend);

    const { questions } = await start();

    expect(JSON.stringify(questions)).not.toMatch(
      /"answer"|solution|tolerance|alternative|chapter/,
    );
  });

  test.each([
    ["before it opens", { opensAt: addDuration(new Date(), { hours: 1 }) }, "testNotOpen"],
    ["after it closes", { closesAt: addDuration(new Date(), { seconds: -1 }) }, "testClosed"],
    ["once cancelled", { status: "cancelled" }, "testCancelled"],
  ])("a test cannot start %s", async (_description, fields, code) => {
    await saveTest(backend, fields);

    expect(await getRejectionCode(start())).toBe(code);
  });

  test("the deadline is the close when that comes before the full duration", async () => {
    const { closesAt } = await saveTest(backend, {
      closesAt: addDuration(backend.now, { minutes: 10 }),
    });

    expect((await start()).attempt.deadline).toEqual(closesAt);
  });

  test("starting again resumes with the same deadline and the saved answers", async () => {
    await saveTest(backend);
    const first = await start();
    await saveAnswers({ q1: "B" });
    advanceClock({ minutes: 5 });

    const second = await start();

    expect(second).toMatchObject({ attempt: first.attempt, entries: [{ value: "B" }] });
  });

  test("two simultaneous starts make one attempt", async () => {
    await saveTest(backend);

    await Promise.all([start(), start()]);

    expect(await backend.list(attempts)).toHaveLength(1);
  });
});

describe("submitting", () => {
  beforeEach(async () => {
    await saveTest(backend);
    await start();
  });

  test("the score shows at once, and the per-question results do not", async () => {
    const attempt = await submit({ q1: "B", q2: "A" });

    expect(attempt).toMatchObject({ score: 3, results: null, chapterScores: null, rank: null });
  });

  test("the later revision of each answer wins", async () => {
    await saveAnswers({ q1: "B" }, 5);

    expect((await submit({ q1: "A", q2: "C" }, { revision: 3 })).score).toBe(8);
  });

  test("a second submission changes no answer", async () => {
    await submit({ q1: "A" });

    expect((await submit({ q1: "B" }, { revision: 2 })).score).toBe(-1);
  });

  test("a repeated submission counts no answer as late", async () => {
    await submit({ q1: "A" });

    expect((await submit({ q1: "A" })).lateAnswerCount).toBe(0);
  });

  test("answers that arrive within 5 s of the deadline count, as of the deadline", async () => {
    advanceClock({ minutes: 30, seconds: 5 });

    const attempt = await submit({ q1: "B" }, { isTimeUp: true });

    expect(attempt).toMatchObject({ score: 4, submittedAt: attempt.deadline });
  });

  test("a later submission scores the stored sheet and counts the late answers", async () => {
    await saveAnswers({ q1: "B" });
    advanceClock({ minutes: 30, seconds: 6 });

    expect(await submit({ q1: "B", q2: "C" })).toMatchObject({ score: 4, lateAnswerCount: 1 });
  });

  test("a phone whose timer runs early does not end the attempt", async () => {
    expect((await submit({ q1: "B" }, { isTimeUp: true })).status).toBe("in_progress");
  });

  test("the job waits out the 5 s after the deadline", async () => {
    advanceClock({ minutes: 30, seconds: 5 });

    await backend.runJob("submitOverdueAttempts");

    expect((await getAttempt()).status).toBe("in_progress");
  });

  test("the job scores the stored sheet, as of the deadline", async () => {
    await saveAnswers({ q1: "B" });
    advanceClock({ hours: 1 });

    await backend.runJob("submitOverdueAttempts");

    const attempt = await getAttempt();
    expect(attempt).toMatchObject({
      score: 4,
      isAutoSubmitted: true,
      submittedAt: attempt.deadline,
    });
  });

  test("the job scores an unreadable sheet as blank", async () => {
    const [sheet] = await backend.list(answerSheets);
    await backend.save(answerSheets, { ...sheet, entriesJson: "[{" });
    advanceClock({ hours: 1 });

    await backend.runJob("submitOverdueAttempts");

    expect((await getAttempt()).score).toBe(0);
  });
});

describe("solutions", () => {
  test("they are withheld from a submitted attempt until the close", async () => {
    await saveTest(backend);
    await takeTest(STUDENT, {});

    expect(await getRejectionCode(getSolutions())).toBe("keysNotReleased");
  });

  test("a test that releases on submission shows them to a student who submitted", async () => {
    await saveTest(backend, { keyRelease: "onSubmit" });
    await takeTest(STUDENT, {});

    expect((await getSolutions()).questions[0].answer).toBe("B");
  });

  test("a test that releases on submission withholds them from a running attempt", async () => {
    await saveTest(backend, { keyRelease: "onSubmit" });
    await start();

    expect(await getRejectionCode(getSolutions())).toBe("keysNotReleased");
  });

  test("they are withheld between the close and the ranking", async () => {
    await saveTest(backend);
    advanceClock({ hours: 4 });

    expect(await getRejectionCode(getSolutions(CLASSMATE))).toBe("keysNotReleased");
  });

  test("they stay readable after the enrollment expires", async () => {
    await saveTest(backend);
    await takeTest(STUDENT, {});
    await closeTest();
    await backend.save(enrollments, buildEnrollment(STUDENT, { status: "expired" }));

    expect((await getSolutions()).questions).toHaveLength(2);
  });
});
