import type { Page } from "@playwright/test";
import { addDuration } from "@tarang/domain/common";
import {
  answerSheets,
  attempts,
  createAnswerSheet,
  createAttempt,
  extendTestContract,
  getAttemptId,
  onlineTests,
  parseSheetEntries,
} from "@tarang/domain/online-tests";
import type { BackendDriver } from "../../dev/BackendDriver";
import { expect, expectText, setOffline, tapButton, tapRow, tapTab, test } from "../support/e2e";
import {
  chooseOption,
  createOpenTest,
  expectScore,
  findOption,
  finishTest,
  startTest,
} from "../support/online-tests/takingTests";

async function listStoredAnswers(backend: BackendDriver, attemptId: string): Promise<string[]> {
  const sheet = await backend.get(answerSheets, attemptId);
  return sheet ? parseSheetEntries(sheet).map(({ value }) => value) : [];
}

/** Sets the phone's wall clock, as the user would in Settings. The monotonic clock is unaffected. */
function shiftPhoneClock(offsetMs: number): void {
  const getRealNow = () => performance.timeOrigin + performance.now();
  Date.now = () => Math.round(getRealNow() + offsetMs);
}

/** Kills the app once it has saved the list that leads back to the test, and opens the test again. */
async function restartAndOpenTest(page: Page, tab: "To do" | "Finished"): Promise<void> {
  const listFilter = `"status","==","${tab === "To do" ? "published" : "submitted"}"`;
  await page.waitForFunction(
    (text) => Object.values(localStorage).join().includes(text),
    listFilter,
  );
  await page.reload();
  await tapTab(page, "Tests");
  await tapTab(page, tab);
  await tapRow(page, "Weekly test 7");
}

function expectTimer(page: Page, time: RegExp): Promise<void> {
  return expect(page.getByRole("timer")).toHaveText(time);
}

test("acceptance 6: one right and one wrong answer of 4 marks, with negativeMark 0.25, score 3", async ({
  backend,
  openApp,
}) => {
  const { student } = await createOpenTest(backend);
  const page = await openApp(student);
  await tapTab(page, "Tests");
  await tapRow(page, "Weekly test 7");
  await startTest(page);

  await chooseOption(page, "B");
  await tapButton(page, "Next");
  await chooseOption(page, "A");
  await finishTest(page);

  await expectScore(page, "3 of 8");
});

test("acceptance 7: an attempt in its last minute submits itself and shows the result", async ({
  backend,
  openApp,
}) => {
  const { student, onlineTest, target } = await createOpenTest(backend);
  const page = await openApp(student, target);
  await startTest(page);
  const attempt = createAttempt(
    onlineTest,
    student,
    addDuration(new Date(), { minutes: -29, seconds: -40 }),
  );
  await backend.save(answerSheets, createAnswerSheet(attempt));
  await backend.save(attempts, attempt);

  await expectText(page, "Less than 1 minute left");
  await chooseOption(page, "B");

  await expectScore(page, "4 of 8");
  await expectText(page, "Time ran out, so the test was submitted for you.");
});

test("a test that is answered and submitted offline is scored on reconnecting", async ({
  backend,
  openApp,
}) => {
  const { student, target } = await createOpenTest(backend);
  const page = await openApp(student, target);
  await startTest(page);
  await setOffline(page, true);

  await chooseOption(page, "B");
  await expectText(page, "Saved on this phone");
  await tapButton(page, "Next");
  await chooseOption(page, "C");
  await finishTest(page);
  await expectText(page, "Waiting for internet");
  await setOffline(page, false);

  await expectScore(page, "8 of 8");
});

test("an attempt resumes offline after the app is killed, and sends its answers unprompted", async ({
  backend,
  openApp,
}) => {
  const { student, onlineTest, target } = await createOpenTest(backend);
  const page = await openApp(student, target);
  await startTest(page);
  await setOffline(page, true);
  await chooseOption(page, "B");
  await expectText(page, "Saved on this phone");

  await restartAndOpenTest(page, "To do");
  await expect(findOption(page, "B")).toBeChecked();
  await setOffline(page, false);

  await expect
    .poll(() => listStoredAnswers(backend, getAttemptId(onlineTest.id, student.id)))
    .toEqual(["B"]);
});

test("two phones add to one answer sheet", async ({ backend, openApp }) => {
  const { student, onlineTest, target } = await createOpenTest(backend);
  const attemptId = getAttemptId(onlineTest.id, student.id);
  const firstPhone = await openApp(student, target);
  await startTest(firstPhone);
  await chooseOption(firstPhone, "A");
  await expectText(firstPhone, "All answers saved");

  const secondPhone = await openApp(student, target);
  await expect(findOption(secondPhone, "A")).toBeChecked();
  await tapButton(secondPhone, "Next");
  await chooseOption(secondPhone, "C");
  await expect.poll(() => listStoredAnswers(backend, attemptId)).toEqual(["A", "C"]);
  await chooseOption(firstPhone, "B");

  await expect.poll(() => listStoredAnswers(backend, attemptId)).toEqual(["B", "C"]);
});

test("a wrong phone clock neither shortens nor ends an attempt", async ({ backend, openApp }) => {
  const { student, target } = await createOpenTest(backend);
  const page = await openApp(student, target);
  await startTest(page);
  const oneDayMs = 24 * 60 * 60 * 1000;

  await page.evaluate(shiftPhoneClock, -oneDayMs);
  await chooseOption(page, "B");
  await expectTimer(page, /29:\d\d/);
  await page.addInitScript(shiftPhoneClock, oneDayMs);
  await restartAndOpenTest(page, "To do");

  await expectTimer(page, /2[89]:\d\d/);
  await expect(findOption(page, "B")).toBeChecked();
});

test("answers given offline past the deadline are reported as late", async ({
  backend,
  openApp,
}) => {
  const { student, onlineTest, target } = await createOpenTest(backend);
  const attemptId = getAttemptId(onlineTest.id, student.id);
  const page = await openApp(student, target);
  await startTest(page);
  await chooseOption(page, "B");
  await expect.poll(() => listStoredAnswers(backend, attemptId)).toEqual(["B"]);
  await setOffline(page, true);
  await tapButton(page, "Next");
  await chooseOption(page, "C");

  const expired = createAttempt(onlineTest, student, addDuration(new Date(), { minutes: -31 }));
  await backend.save(attempts, expired);
  await expect
    .poll(async () => (await backend.get(attempts, attemptId))?.status, { timeout: 30_000 })
    .toBe("submitted");
  await setOffline(page, false);

  await expectScore(page, "4 of 8");
  await expectText(page, "1 answer didn't reach us in time and wasn't counted.");
});

test("a running timer follows an extension of the window", async ({ backend, openApp }) => {
  const closesAt = addDuration(new Date(), { minutes: 10 });
  const { teacher, student, onlineTest, target } = await createOpenTest(backend, { closesAt });
  const page = await openApp(student, target);
  await startTest(page);
  await expectTimer(page, /[89]:\d\d/);

  await backend.call(extendTestContract, teacher, {
    testId: onlineTest.id,
    closesAt: addDuration(closesAt, { hours: 1 }),
  });

  await expectTimer(page, /29:\d\d/);
});

test("the rank and solutions arrive at the close, and stay readable offline", async ({
  backend,
  openApp,
}) => {
  const { student, onlineTest, target } = await createOpenTest(backend);
  const page = await openApp(student, target);
  await startTest(page);
  await tapButton(page, "Next");
  await finishTest(page);
  await expectText(page, "After the test closes");

  const closesAt = addDuration(new Date(), { minutes: -1 });
  await backend.save(onlineTests, { ...onlineTest, closesAt, scoringDueAt: closesAt });
  await tapButton(page, "Review answers");
  await expectText(page, /One newton accelerates/);
  await setOffline(page, true);
  await restartAndOpenTest(page, "Finished");
  await expectText(page, "Percentile 100");
  await tapButton(page, "Review answers");

  await expectText(page, /One newton accelerates/);
});
