import { attempts, correctKeyContract } from "@tarang/domain/online-tests";
import {
  getMistakeCountsContract,
  getPracticeSetContract,
  recordPracticeAnswerContract,
} from "@tarang/domain/student-performance";
import { getRejectionCode, setUpBackend } from "../../support/backend";
import { CLASSMATE, STUDENT, TEACHER } from "../../support/factories";
import {
  buildSubmittedAttempt,
  FORCE_QUESTION,
  saveTest,
} from "../../support/online-tests/factories";
import { saveClosedTest } from "../../support/student-performance/closedTests";

const backend = setUpBackend();
const testId = "test1";

async function listQuestionIds(student, filter = {}) {
  const input = { testId: null, chapter: null, ...filter };
  const { items } = await backend.call(getPracticeSetContract, student, input);
  return items.map(({ question }) => question.id);
}

function answerFirstQuestion(value) {
  return backend.call(recordPracticeAnswerContract, STUDENT, { testId, questionId: "q1", value });
}

describe("after a test with one wrong and one skipped answer", () => {
  beforeEach(async () => {
    await saveClosedTest(backend, { id: testId, sheets: [[STUDENT, "A "]] });
    await backend.runJob("scoreDueTests");
  });

  test("both questions are counted by chapter", async () => {
    expect(await backend.call(getMistakeCountsContract, STUDENT, {})).toEqual({
      totalCount: 2,
      chapters: [
        { chapter: "Laws of motion", count: 1 },
        { chapter: "Work, energy and power", count: 1 },
      ],
    });
  });

  test("a chapter's set holds only its questions", async () => {
    expect(await listQuestionIds(STUDENT, { chapter: "Laws of motion" })).toEqual(["q1"]);
  });

  test("a correct answer takes the question off the list", async () => {
    await answerFirstQuestion("B");

    expect(await listQuestionIds(STUDENT)).toEqual(["q2"]);
  });

  test("a wrong answer keeps the question on the list", async () => {
    await answerFirstQuestion("D");

    expect(await listQuestionIds(STUDENT)).toEqual(["q1", "q2"]);
  });

  test("practice leaves the attempt unchanged", async () => {
    const expected = await backend.list(attempts);

    await answerFirstQuestion("B");

    expect(await backend.list(attempts)).toEqual(expected);
  });

  test("a key correction in the student's favour takes the question off the list", async () => {
    const key = { ...FORCE_QUESTION, answer: "A" };

    await backend.call(correctKeyContract, TEACHER, { testId, questionId: "q1", key });
    await backend.runJob("scoreDueTests");

    expect(await listQuestionIds(STUDENT)).toEqual(["q2"]);
  });

  test("a student who missed it can practise all of it", async () => {
    expect(await listQuestionIds(CLASSMATE, { testId })).toEqual(["q1", "q2"]);
  });
});

describe("while a test is open", () => {
  beforeEach(async () => {
    await saveTest(backend);
    await backend.save(attempts, buildSubmittedAttempt({ q1: "A" }));
  });

  test("its mistakes are not listed", async () => {
    expect(await listQuestionIds(STUDENT)).toEqual([]);
  });

  test("its questions cannot be fetched for practice", async () => {
    expect(await getRejectionCode(listQuestionIds(STUDENT, { testId }))).toBe("keysNotReleased");
  });

  test("an answer cannot be tried against its key", async () => {
    expect(await getRejectionCode(answerFirstQuestion("B"))).toBe("keysNotReleased");
  });
});
