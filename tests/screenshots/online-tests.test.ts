import { addDuration } from "@tarang/domain/common";
import {
  attempts,
  cancelTestContract,
  createAnswerSheet,
  answerSheets,
  createAttempt,
} from "@tarang/domain/online-tests";
import { seedDemoClass, type DemoClass } from "../../dev/seed/demoClass";
import { seedEnrollments } from "../../dev/seed/fees";
import { seedTests } from "../../dev/seed/onlineTests";
import {
  captureScreen,
  expect,
  expectText,
  findField,
  setOffline,
  tapButton,
  tapRow,
  tapTab,
  test,
} from "../support/e2e";
import { chooseOption, createOpenTest, startTest } from "../support/online-tests/takingTests";

let demo: DemoClass;

test.beforeAll(async ({ backend }) => {
  demo = await seedDemoClass(backend, [seedEnrollments, seedTests]);
});

test("taking a test", async ({ openApp }) => {
  const page = await openApp(demo.classmates[0]);
  await tapTab(page, "Tests");
  await expectText(page, "Open now");
  await captureScreen(page, "online-tests/tests-pending");
  await tapRow(page, "Class test 7");
  await expectText(page, "Marking scheme");
  await captureScreen(page, "online-tests/instructions-open");

  await startTest(page);
  await chooseOption(page, "B");
  await expectText(page, "All answers saved");
  await expect(page.locator("img").first()).toBeVisible();
  await captureScreen(page, "online-tests/attempt-single-correct");
  await tapButton(page, "Next");
  for (const key of ["5", "Divided by", "2"]) await tapButton(page, key);
  await captureScreen(page, "online-tests/attempt-numeric");
  await tapButton(page, "Next");
  await chooseOption(page, "B");
  await chooseOption(page, "D");
  await tapButton(page, "Mark for review");
  await captureScreen(page, "online-tests/attempt-multiple-correct");
  await tapButton(page, "Next");
  await tapButton(page, "Mark for review");
  await tapButton(page, "Next");
  await findField(page, "Your answer").fill("1,5");
  await tapButton(page, "All questions");
  await captureScreen(page, "online-tests/attempt-palette");
  await tapButton(page, "Submit test");
  await captureScreen(page, "online-tests/attempt-summary");
  await tapButton(page, "Submit");
  await expectText(page, "After the test closes");
  await captureScreen(page, "online-tests/result-before-close");
});

test("results and solutions", async ({ openApp }) => {
  const page = await openApp(demo.student);
  await tapTab(page, "Tests");
  await tapTab(page, "Finished");
  await expectText(page, "Practise your mistakes");
  await captureScreen(page, "online-tests/tests-finished");
  await tapRow(page, "Class test 6");
  await expectText(page, "By chapter");
  await captureScreen(page, "online-tests/result-ranked");
  await tapButton(page, "Review answers");
  await expectText(page, "Correct answer");
  await captureScreen(page, "online-tests/solutions-choice");
  await tapButton(page, "Next");
  await captureScreen(page, "online-tests/solutions-numeric");
  await tapButton(page, "All questions");
  await captureScreen(page, "online-tests/solutions-palette");
});

test("missed and upcoming tests", async ({ openApp }) => {
  const page = await openApp(demo.classmates.at(-1));
  await tapTab(page, "Tests");
  await tapRow(page, "Mechanics revision test");
  await expectText(page, "Marking scheme");
  await captureScreen(page, "online-tests/instructions-upcoming");
  await tapButton(page, "Back");
  await tapTab(page, "Missed");
  await expectText(page, "Class test 5");
  await captureScreen(page, "online-tests/tests-missed");
  await tapRow(page, "Class test 5");
  await expectText(page, "Marking scheme");
  await captureScreen(page, "online-tests/instructions-missed");
});

test("low time, offline and cancelled", async ({ backend, openApp }) => {
  const { teacher, student, onlineTest, target } = await createOpenTest(backend);
  const attempt = createAttempt(onlineTest, student, addDuration(new Date(), { minutes: -26 }));
  await backend.save(answerSheets, createAnswerSheet(attempt));
  await backend.save(attempts, attempt);
  const page = await openApp(student, target);
  await tapButton(page, "Next");
  await setOffline(page, true);
  await chooseOption(page, "C");
  await captureScreen(page, "online-tests/attempt-offline-low-time");
  await tapButton(page, "Finish");
  await tapButton(page, "Submit");
  await expectText(page, "Waiting for internet");
  await captureScreen(page, "online-tests/attempt-waiting");

  await backend.call(cancelTestContract, teacher, { testId: onlineTest.id });
  await setOffline(page, false);
  await expectText(page, "This test was cancelled");
  await captureScreen(page, "online-tests/test-cancelled");
  await tapButton(page, "Back");
  await tapTab(page, "Tests");
  await expectText(page, "No tests to take");
  await captureScreen(page, "online-tests/tests-empty");
});
