import { users } from "@tarang/domain/auth";
import { addDuration } from "@tarang/domain/common";
import { correctKeyContract, extendTestContract, testReports } from "@tarang/domain/online-tests";
import { WriteBatch } from "firebase-admin/firestore";
import { getRejectionCode, setUpBackend } from "../../support/backend";
import { CLASSMATE, STUDENT, TEACHER } from "../../support/factories";
import { FORCE_QUESTION, saveTest } from "../../support/online-tests/factories";
import { createTestFlows } from "../../support/online-tests/testFlows";

const backend = setUpBackend();
const { testId, start, takeTest, saveAnswers, getAttempt, getTest, ...flows } =
  createTestFlows(backend);
const { advanceClock, closeTest, listNoticeTitles } = flows;

function correctKey(change) {
  const key = { ...FORCE_QUESTION, ...change };
  return backend.call(correctKeyContract, TEACHER, { testId, questionId: "q1", key });
}

async function listRanks() {
  return [(await getAttempt(STUDENT)).rank, (await getAttempt(CLASSMATE)).rank];
}

/** Fails the commit that follows the first `successCount`. */
function interruptCommit(successCount) {
  const { commit } = WriteBatch.prototype;
  let callCount = 0;
  jest.spyOn(WriteBatch.prototype, "commit").mockImplementation(function () {
    return callCount++ === successCount
      ? Promise.reject(new Error("Interrupted"))
      : commit.call(this);
  });
}

function runBeforeNextCommit(action) {
  const { commit } = WriteBatch.prototype;
  jest.spyOn(WriteBatch.prototype, "commit").mockImplementationOnce(async function () {
    await action();
    return commit.call(this);
  });
}

beforeEach(() => saveTest(backend));

test("the close gives each attempt its rank, percentile and results", async () => {
  await takeTest(STUDENT, { q1: "B", q2: "A" });
  await takeTest(CLASSMATE, { q1: "B", q2: "C" });

  await closeTest();

  expect(await getAttempt()).toMatchObject({
    rank: 2,
    percentile: 50,
    attemptCount: 2,
    averageScore: 5.5,
    results: [{ outcome: "correct" }, { outcome: "wrong" }],
  });
});

test("of two equal scores the earlier submission ranks first", async () => {
  await takeTest(CLASSMATE, { q1: "B" });
  advanceClock({ seconds: 1 });
  await takeTest(STUDENT, { q1: "B" });

  await closeTest();

  expect(await listRanks()).toEqual([2, 1]);
});

test("the ranking includes an attempt that was still running", async () => {
  await start();
  await saveAnswers({ q1: "B" });

  await closeTest();

  expect(await getAttempt()).toMatchObject({ score: 4, rank: 1 });
});

test("the ranking waits out the 5 s after the close", async () => {
  backend.now = addDuration((await getTest()).closesAt, { seconds: 5 });

  await backend.runJob("scoreDueTests");

  expect((await getTest()).status).toBe("published");
});

test("the report counts each question's outcomes and options", async () => {
  await takeTest(STUDENT, { q1: "B" });
  await takeTest(CLASSMATE, { q1: "D" });

  await closeTest();

  const { questions } = await backend.get(testReports, testId);
  expect(questions[0]).toMatchObject({
    counts: { correct: 1, wrong: 1 },
    optionCounts: [0, 1, 0, 1],
  });
});

test("a test without attempts is ranked with an empty report", async () => {
  await closeTest();

  expect(await getTest()).toMatchObject({ status: "ranked", summary: { attemptCount: 0 } });
});

test("overlapping and repeated runs complete one ranking", async () => {
  await takeTest(STUDENT, { q1: "B" });

  await Promise.all([closeTest(), closeTest()]);
  await closeTest();

  expect((await getTest()).rankingCount).toBe(1);
});

test("a deleted student's attempt is removed, and stays in the report", async () => {
  await takeTest(STUDENT, { q1: "B" });
  await closeTest();

  await backend.runTriggers(
    users,
    STUDENT,
    await backend.save(users, { ...STUDENT, status: "deleted" }),
  );

  expect(await getAttempt()).toBeNull();
  expect((await backend.get(testReports, testId)).attemptCount).toBe(1);
});

describe("correcting a key", () => {
  beforeEach(async () => {
    await takeTest(STUDENT, { q1: "A", q2: "C" });
    advanceClock({ seconds: 1 });
    await takeTest(CLASSMATE, { q1: "B", q2: "C" });
  });

  test.each([
    ["a changed key", { answer: "A" }, [8, 3]],
    ["an alternative answer", { alternativeAnswers: ["A"] }, [8, 8]],
    ["a dropped question", { isDropped: true }, [8, 8]],
  ])("%s rescores and reranks", async (_description, change, scores) => {
    await closeTest();

    await correctKey(change);
    await backend.runJob("scoreDueTests");

    expect([await getAttempt(STUDENT), await getAttempt(CLASSMATE)]).toMatchObject([
      { score: scores[0], rank: 1 },
      { score: scores[1], rank: 2 },
    ]);
  });

  test("only the students whose score changed are told", async () => {
    await closeTest();

    await correctKey({ alternativeAnswers: ["A"] });
    await backend.runJob("scoreDueTests");

    expect(await listNoticeTitles(STUDENT)).toEqual(["Your score changed: Weekly test 7"]);
    expect(await listNoticeTitles(CLASSMATE)).toEqual([]);
  });

  test("before the close it rescores without releasing results", async () => {
    await correctKey({ answer: "A" });
    await backend.runJob("scoreDueTests");

    expect(await getAttempt()).toMatchObject({ score: 8, results: null, rank: null });
  });

  test("a run interrupted after rescoring still tells the students", async () => {
    await closeTest();
    await correctKey({ answer: "A" });
    interruptCommit(1);
    await expect(backend.runJob("scoreDueTests")).rejects.toThrow("Interrupted");

    await backend.runJob("scoreDueTests");

    expect(await listNoticeTitles(STUDENT)).toEqual(["Your score changed: Weekly test 7"]);
  });

  test("a second correction during a run is scored by the next run", async () => {
    await closeTest();
    await correctKey({ answer: "D" });
    runBeforeNextCommit(() => correctKey({ answer: "A" }));
    await backend.runJob("scoreDueTests");

    await backend.runJob("scoreDueTests");

    expect((await getAttempt()).score).toBe(8);
  });

  test("an extension does not put off the rescoring", async () => {
    await correctKey({ answer: "A" });
    const closesAt = addDuration(backend.now, { days: 1 });
    await backend.call(extendTestContract, TEACHER, { testId, closesAt });

    await backend.runJob("scoreDueTests");

    expect((await getAttempt()).score).toBe(8);
  });

  test("a student is not told again when a later correction leaves their score", async () => {
    await correctKey({ answer: "A" });
    await backend.runJob("scoreDueTests");

    await correctKey({ answer: "A", alternativeAnswers: ["D"] });
    await backend.runJob("scoreDueTests");

    expect(await listNoticeTitles(STUDENT)).toHaveLength(1);
  });

  test("a key that is no option is refused", async () => {
    expect(await getRejectionCode(correctKey({ answer: "E" }))).toBe("answerKeyInvalid");
  });
});
