import { addDuration } from "@tarang/domain/common";
import {
  attempts,
  createAttempt,
  getSubmittedAttempt,
  OPTION_LETTERS,
  type Question,
  type TestContent,
} from "@tarang/domain/online-tests";
import { hashText } from "../../functions/src/core";
import { publishTest } from "../../functions/src/online-tests";
import { scoreTest } from "../../functions/src/online-tests/scoring";
import { createPaper, createTest } from "../../functions/src/online-tests/testDocuments";
import type { BackendDriver } from "../BackendDriver";
import type { DemoClass, SeedStep } from "./demoClass";
import { createImageFromSvg, uploadSeedFile } from "./files";
import { getLocalTime } from "./localTime";
import { PAST_CHAPTERS } from "./online-tests/pastQuestions";
import { createRotationQuestions, INCLINE_FIGURE } from "./online-tests/rotationQuestions";

const PAST_TEST_DAY_OFFSETS = [-58, -47, -36, -25, -14, -3];

/** The demo student's chance of a correct answer in each past test. */
const STUDENT_ACCURACIES = [0.45, 0.55, 0.55, 0.65, 0.7, 0.7];
const CLASSMATE_ACCURACIES = [0.9, 0.8, 0.75, 0.7, 0.65, 0.6, 0.55, 0.5, 0.45, 0.4, 0.35];

/** The last classmate misses the tests from this one on. */
const FIRST_MISSED_TEST_INDEX = 4;

/** A number from 0 to 1 that depends only on `parts`, so that every seed gives the same marks. */
function getStableFraction(...parts: string[]): number {
  return parseInt(hashText(parts.join()).slice(0, 8), 16) / 2 ** 32;
}

function chooseAnswer(question: Question, accuracy: number, fraction: number): string {
  if (fraction < accuracy) return question.answer;
  if (fraction > 0.9) return "";
  if (question.type === "numeric") return String(Number(question.answer) * 2);
  const letters = OPTION_LETTERS.slice(0, 4).filter((letter) => letter !== question.answer);
  return letters[Math.floor(fraction * 1000) % letters.length] ?? "";
}

function createContent(fields: Pick<TestContent, "title" | "opensAt" | "closesAt" | "questions">) {
  return {
    ...fields,
    instructions: "Keep rough paper ready. No calculators, as in the real exam.",
    durationMin: fields.questions.length * 3,
    negativeMark: 0.25,
    keyRelease: "onClose",
  } satisfies TestContent;
}

function publishAsTeacher(
  driver: BackendDriver,
  demo: DemoClass,
  testId: string,
  content: TestContent,
) {
  const context = { ...driver.context, caller: demo.teacher };
  return publishTest(context, { testId, batchId: demo.batch.id, content });
}

/** The attempts are stored first, because the running jobs rank a past test as soon as it exists. */
async function seedPastTest(driver: BackendDriver, demo: DemoClass, index: number) {
  const dayOffset = PAST_TEST_DAY_OFFSETS[index] ?? 0;
  const revision = PAST_CHAPTERS.slice(Math.max(0, index - 2), index).flatMap((chapter) =>
    index % 2 === 0 ? chapter.slice(0, 2) : chapter.slice(2),
  );
  const content = createContent({
    title: `Class test ${index + 1}`,
    opensAt: getLocalTime(dayOffset, 9),
    closesAt: getLocalTime(dayOffset, 21),
    questions: [...(PAST_CHAPTERS[index] ?? []), ...revision],
  });
  driver.now = getLocalTime(dayOffset - 2, 20);
  const test = createTest(driver.createId(), demo.batch, content, driver.now);
  const paper = createPaper(test, content.questions);
  const classmates =
    index < FIRST_MISSED_TEST_INDEX ? demo.classmates : demo.classmates.slice(0, -1);
  const accuracies = [STUDENT_ACCURACIES[index], ...CLASSMATE_ACCURACIES];

  const submittedAttempts = [demo.student, ...classmates].map((student, studentIndex) => {
    const entries = content.questions.map((question) => {
      const fraction = getStableFraction(test.title, student.name, question.id);
      const value = chooseAnswer(question, accuracies[studentIndex] ?? 0.5, fraction);
      return { questionId: question.id, value, isFlagged: false, revision: 1 };
    });
    const hours = 10 * getStableFraction(test.title, student.name);
    const attempt = createAttempt(test, student, addDuration(test.opensAt, { hours }));
    const submittedAt = addDuration(attempt.deadline, { minutes: -2 });
    return getSubmittedAttempt(attempt, { test, paper }, entries, submittedAt);
  });
  await driver.saveAll(attempts, submittedAttempts);
  await publishAsTeacher(driver, demo, test.id, content);
  driver.now = addDuration(test.closesAt, { minutes: 1 });
  await scoreTest(driver.context, test.id);
}

export const seedTests: SeedStep = async (driver, demo) => {
  for (const index of PAST_CHAPTERS.keys()) await seedPastTest(driver, demo, index);

  driver.now = null;
  const figure = await createImageFromSvg(INCLINE_FIGURE, "incline.jpg");
  const { fileKey } = await uploadSeedFile(driver, demo.teacher, "question", figure);
  const rotationQuestions = createRotationQuestions(fileKey);
  const openTest = createContent({
    title: "Class test 7",
    opensAt: getLocalTime(-1, 18),
    closesAt: getLocalTime(3, 21),
    questions: rotationQuestions,
  });
  const upcomingTest = createContent({
    title: "Mechanics revision test",
    opensAt: getLocalTime(6, 10),
    closesAt: getLocalTime(6, 14),
    questions: PAST_CHAPTERS.flatMap((chapter) => chapter.slice(1)),
  });
  await publishAsTeacher(driver, demo, driver.createId(), openTest);
  await publishAsTeacher(driver, demo, driver.createId(), upcomingTest);
};
