import { answerSheets } from "@tarang/domain/online-tests";
import { setUpBackend } from "../../support/backend";
import { saveTest } from "../../support/online-tests/factories";
import { createTestFlows } from "../../support/online-tests/testFlows";

const backend = setUpBackend();
const { start, submit, saveAnswers, getAttempt, advanceClock } = createTestFlows(backend);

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

  test("the phone's timer ends the attempt exactly at the deadline", async () => {
    advanceClock({ minutes: 30 });

    expect(await submit({}, { isTimeUp: true })).toMatchObject({
      status: "submitted",
      isAutoSubmitted: true,
    });
  });

  test("a submission closes the answer sheet", async () => {
    await submit({ q1: "B" });

    expect(await backend.list(answerSheets)).toMatchObject([{ isSubmitted: true }]);
  });

  test("answers that arrive after the job's submission are counted as late", async () => {
    advanceClock({ hours: 1 });
    await backend.runJob("submitOverdueAttempts");

    expect(await submit({ q1: "B" })).toMatchObject({ score: 0, lateAnswerCount: 1 });
  });

  test("a second phone without answers leaves the count of late answers", async () => {
    advanceClock({ hours: 1 });
    await submit({ q1: "B" });

    expect((await submit({})).lateAnswerCount).toBe(1);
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
