import type { Page } from "@playwright/test";
import type { User } from "@tarang/domain/auth";
import { correctKeyContract } from "@tarang/domain/online-tests";
import { mean, sum } from "es-toolkit";
import {
  createBatch,
  createEnrolledStudent,
  expect,
  expectText,
  tapButton,
  tapRow,
  test,
} from "../support/e2e";
import { FORCE_QUESTION, POWER_QUESTION } from "../support/online-tests/factories";
import { saveClosedTest } from "../support/student-performance/closedTests";

const NAMES = ["Ananya Sharma", "Kabir Rao", "Diya Patel", "Rohan Mehta"];
const QUESTIONS = [FORCE_QUESTION, POWER_QUESTION, { ...POWER_QUESTION, id: "q3" }];
const MAX_SCORE = 12;

/** Per test, the answers of each of `NAMES`. A space is a skipped question, and null a missed test. */
const TERM = [
  ["BAA", "BCC", "BC ", "A C"],
  ["BC ", "BCA", null, "BCC"],
  ["BAA", "B C", "BCC", "ACC"],
];

/** Ananya's figures from the answers alone, by +4 and −1, with none of the app's code. */
function computeExpected(keys: string[]) {
  const scoreSheet = (sheet: string, key: string) =>
    sum([...sheet].map((answer, index) => (answer === key[index] ? 4 : -Number(answer !== " "))));
  const scores = TERM.map((sheets, index) =>
    sheets.map((sheet) => (sheet === null ? null : scoreSheet(sheet, keys[index] ?? ""))),
  );
  const averagePercent = (values: (number | null | undefined)[]) =>
    mean(values.flatMap((score) => score ?? []).map((score) => (100 * score) / MAX_SCORE));
  const totals = NAMES.map((_name, index) => sum(scores.map((row) => row[index] ?? 0)));
  const ranks = totals.map((total) => totals.filter((other) => other > total).length + 1);
  const ownAnswers = TERM.flatMap(([sheet], testIndex) =>
    [...(sheet ?? "")].map((answer, index) => ({
      isCorrect: answer === keys[testIndex]?.[index],
      isSkipped: answer === " ",
      chapter: QUESTIONS[index]?.chapter,
    })),
  );
  const powerAnswers = ownAnswers.filter(({ chapter }) => chapter === POWER_QUESTION.chapter);
  return {
    totals,
    ranks,
    average: Math.round(averagePercent(scores.map(([own]) => own))),
    batchAverage: Math.round(mean(scores.map(averagePercent))),
    lastScore: scores.at(-1)?.[0],
    marksLost: ownAnswers.filter(({ isCorrect, isSkipped }) => !isCorrect && !isSkipped).length,
    mistakeCount: ownAnswers.filter(({ isCorrect }) => !isCorrect).length,
    powerAccuracy: Math.round(100 * mean(powerAnswers.map(({ isCorrect }) => Number(isCorrect)))),
  };
}

type Expected = ReturnType<typeof computeExpected>;

function expectGroup(page: Page, name: string): Promise<void> {
  return expect(page.getByRole("group", { name }).filter({ visible: true })).toBeVisible();
}

async function expectPerformance(page: Page, expected: Expected): Promise<void> {
  await expectGroup(page, `Your average: ${expected.average}%`);
  await expectGroup(page, `Batch average: ${expected.batchAverage}%`);
  await expectGroup(page, `Batch rank: ${expected.ranks[0]}`);
  await expect(page.getByRole("button", { name: "Test 3" })).toContainText(
    `${expected.lastScore} of ${MAX_SCORE}`,
  );
  await expectText(page, `${expected.marksLost} marks lost`);
  await expect(page.getByRole("progressbar", { name: "Work, energy and power" })).toHaveAttribute(
    "aria-valuenow",
    String(expected.powerAccuracy),
  );
}

async function expectLeaderboard(page: Page, { totals, ranks }: Expected): Promise<void> {
  for (const [index, name] of NAMES.entries()) {
    await expectGroup(page, `Rank ${ranks[index]} · ${name} · ${totals[index]} marks`);
  }
  await expectGroup(page, `You · Rank ${ranks[0]} · ${totals[0]} marks`);
}

test("a term's figures are right, and follow a key correction", async ({ backend, openApp }) => {
  const { teacher, batch } = await createBatch(backend);
  const student = await createEnrolledStudent(backend, batch, NAMES[0]);
  const classmates = NAMES.slice(1).map((name) => createEnrolledStudent(backend, batch, name));
  const students = [student, ...(await Promise.all(classmates))];
  for (const [index, answers] of TERM.entries()) {
    const sheets = students.flatMap((user, userIndex): [User, string][] => {
      const sheet = answers[userIndex];
      return sheet ? [[user, sheet]] : [];
    });
    const details = { id: batch.id + index, title: `Test ${index + 1}`, daysAgo: 21 - 7 * index };
    await saveClosedTest(backend, { ...details, questions: QUESTIONS, sheets }, batch);
  }
  const page = await openApp(student, { name: "Performance", params: { studentId: student.id } });

  const original = computeExpected(["BCC", "BCC", "BCC"]);
  await expectPerformance(page, original);
  await tapRow(page, "Leaderboard");
  await expectLeaderboard(page, original);

  const key = { ...POWER_QUESTION, answer: "A" };
  for (const questionId of ["q2", "q3"]) {
    await backend.call(correctKeyContract, teacher, { testId: batch.id + 2, questionId, key });
  }

  const corrected = computeExpected(["BCC", "BCC", "BAA"]);
  await expectLeaderboard(page, corrected);
  await tapButton(page, "Back");
  await expectPerformance(page, corrected);
  await tapRow(page, "Practise your mistakes");
  await expectText(page, `${corrected.mistakeCount} questions to fix`);
});

test("a mistake leaves the list once it is answered correctly", async ({ backend, openApp }) => {
  const { batch } = await createBatch(backend);
  const student = await createEnrolledStudent(backend, batch);
  await saveClosedTest(backend, { id: backend.createId(), sheets: [[student, "A "]] }, batch);
  const page = await openApp(student, { name: "Performance", params: { studentId: student.id } });
  await tapRow(page, "Practise your mistakes");
  await expectText(page, "2 questions to fix");

  await tapRow(page, "Laws of motion · 1 question");
  await page.getByRole("radio", { name: "Newton" }).click();
  await tapButton(page, "Check answer");
  await expectText(page, FORCE_QUESTION.solution);
  await tapButton(page, "Finish");
  await tapButton(page, "Done");

  await expectText(page, "1 question to fix");
});

test("a student is ranked within the group that the teacher makes", async ({
  backend,
  openApp,
}) => {
  const { teacher, batch } = await createBatch(backend);
  const student = await createEnrolledStudent(backend, batch);
  const classmate = await createEnrolledStudent(backend, batch, "Kabir Rao");
  const sheets: [User, string][] = [
    [student, "BA"],
    [classmate, "BC"],
  ];
  await saveClosedTest(backend, { id: backend.createId(), sheets }, batch);
  const target = { name: "Batch", params: { batchId: batch.id, tab: "leaderboard" } } as const;

  const teacherPage = await openApp(teacher, target);
  await tapButton(teacherPage, "Peer groups");
  await tapButton(teacherPage, "New group");
  await teacherPage.getByRole("checkbox", { name: student.name }).click();
  await tapButton(teacherPage, "Save with 1 student");
  await expectText(teacherPage, "1 student isn't in a group yet");

  const page = await openApp(student, target);
  await expectGroup(page, "You · Rank 2");
  await page.getByRole("checkbox", { name: "My group" }).click();
  await expectGroup(page, "You · Rank 1");
});
