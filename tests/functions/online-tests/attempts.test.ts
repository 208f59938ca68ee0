import { addDuration } from "@tarang/domain/common";
import { enrollments } from "@tarang/domain/courses";
import { attempts, getSolutionsContract } from "@tarang/domain/online-tests";
import { getRejectionCode, setUpBackend } from "../../support/backend";
import { buildEnrollment, CLASSMATE, STUDENT } from "../../support/factories";
import { saveTest } from "../../support/online-tests/factories";
import { createTestFlows } from "../../support/online-tests/testFlows";

const backend = setUpBackend();
const { testId, start, takeTest, saveAnswers, advanceClock, closeTest } = createTestFlows(backend);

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
