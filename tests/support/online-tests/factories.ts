import type { User } from "@tarang/domain/auth";
import { addDuration } from "@tarang/domain/common";
import {
  createAttempt,
  createQuestion,
  getGradeFields,
  getSubmittedAttempt,
  gradeAnswers,
  onlineTests,
  testPapers,
  type Attempt,
  type OnlineTest,
  type Question,
  type SheetEntry,
  type TestContent,
} from "@tarang/domain/online-tests";
import type { BackendDriver } from "../../../dev/BackendDriver";
import { createPaper, createTest } from "../../../functions/src/online-tests/testDocuments";
import { BATCH, STUDENT } from "../factories";

export const FORCE_QUESTION = createQuestion({
  id: "q1",
  text: "What is the SI unit of force?",
  options: ["Joule", "Newton", "Watt", "Pascal"],
  answer: "B",
  chapter: "Laws of motion",
  solution: "One newton accelerates one kilogram at one metre per second squared.",
});

export const POWER_QUESTION = createQuestion({
  id: "q2",
  text: "Which quantity is the rate of doing work?",
  options: ["Energy", "Impulse", "Power", "Torque"],
  answer: "C",
  chapter: "Work, energy and power",
  solution: "Power is work divided by time.",
});

export const SPEED_QUESTION = createQuestion({
  id: "q3",
  type: "numeric",
  text: "A ball covers 5 m in 2 s. Find its speed in m/s.",
  answer: "2.5",
  tolerance: 0.05,
  chapter: "Motion in a straight line",
  solution: "Speed is distance divided by time.",
});

/** Two MCQs of 4 marks, with keys B and C, that opened an hour ago and close in three hours. */
export function buildTestContent(fields: Partial<TestContent> = {}): TestContent {
  return {
    title: "Weekly test 7",
    instructions: "",
    opensAt: addDuration(new Date(), { hours: -1 }),
    closesAt: addDuration(new Date(), { hours: 3 }),
    durationMin: 30,
    negativeMark: 0.25,
    keyRelease: "onClose",
    questions: [FORCE_QUESTION, POWER_QUESTION],
    ...fields,
  };
}

type TestFields = Partial<OnlineTest & Pick<TestContent, "questions">>;

export function buildTestWithPaper({ questions, ...fields }: TestFields = {}, batch = BATCH) {
  const content = { ...buildTestContent(questions && { questions }), ...fields };
  const test = { ...createTest("test1", batch, content, new Date()), ...fields };
  return { test, paper: createPaper(test, content.questions) };
}

export function buildTest(fields: TestFields = {}, batch = BATCH): OnlineTest {
  return buildTestWithPaper(fields, batch).test;
}

export async function saveTest(driver: BackendDriver, fields: TestFields = {}, batch = BATCH) {
  const { test, paper } = buildTestWithPaper(fields, batch);
  await driver.save(testPapers, paper);
  return driver.save(onlineTests, test);
}

/** `values` maps question ids to answers. */
export function buildEntries(values: Record<string, string>, revision = 1): SheetEntry[] {
  return Object.entries(values).map(([questionId, value]) => ({
    questionId,
    value,
    isFlagged: false,
    revision,
  }));
}

interface AttemptOptions {
  test?: OnlineTest;
  questions?: Question[];
  student?: User;
}

/** Submitted a minute after the test opened, with its keys released only if the test says so. */
export function buildSubmittedAttempt(
  values: Record<string, string>,
  { test = buildTest(), questions, student = STUDENT }: AttemptOptions = {},
): Attempt {
  const paper = createPaper(test, questions ?? buildTestContent().questions);
  return getSubmittedAttempt(
    createAttempt(test, student, test.opensAt),
    { test, paper },
    buildEntries(values),
    addDuration(test.opensAt, { minutes: 1 }),
  );
}

/** As the ranking leaves it: second of four, with its keys released. */
export function buildRankedAttempt(
  values: Record<string, string>,
  options: AttemptOptions = {},
): Attempt {
  const { test = buildTest(), questions = buildTestContent().questions } = options;
  const attempt = buildSubmittedAttempt(values, options);
  return {
    ...attempt,
    ...getGradeFields(test, gradeAnswers(questions, attempt.answers, test.negativeMark), true),
    rank: 2,
    percentile: 75,
    attemptCount: 4,
    averageScore: 2,
  };
}
