import { addDuration } from "@tarang/domain/common";
import { enrollments } from "@tarang/domain/courses";
import { attempts, createAttempt, onlineTests } from "@tarang/domain/online-tests";
import { fireEvent, screen } from "@testing-library/react-native";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { buildEnrollment, STUDENT } from "../../../../tests/support/factories";
import {
  buildRankedAttempt,
  buildSubmittedAttempt,
  buildTest,
} from "../../../../tests/support/online-tests/factories";
import { TestsScreen } from "./TestsScreen";

const OPEN_TEST = buildTest();
const RANKED_TEST = buildTest({
  status: "ranked",
  closesAt: addDuration(new Date(), { days: -1 }),
});

async function renderList(tab: string, tests, ownAttempts = [], enrollment = buildEnrollment()) {
  await renderScreen(TestsScreen, {
    documents: [
      [enrollments, enrollment],
      [onlineTests, ...tests],
      [attempts, ...ownAttempts],
    ],
  });
  fireEvent.press(screen.getByRole("tab", { name: tab }));
}

test("a student without a batch sees the empty state", async () => {
  await renderScreen(TestsScreen);

  expect(await screen.findByText("No tests to take")).toBeOnTheScreen();
});

test("a running attempt can be resumed", async () => {
  await renderList("To do", [OPEN_TEST], [createAttempt(OPEN_TEST, STUDENT, new Date())]);

  expect(await screen.findByText("Resume")).toBeOnTheScreen();
});

test("a submitted test is no longer to do", async () => {
  await renderList("To do", [OPEN_TEST], [buildSubmittedAttempt({})]);

  expect(await screen.findByText("No tests to take")).toBeOnTheScreen();
});

test("a finished test shows its rank", async () => {
  await renderList("Finished", [RANKED_TEST], [buildRankedAttempt({})]);

  expect(await screen.findByText(/Rank 2 of 4/)).toBeOnTheScreen();
});

test("a closed test without an attempt is missed", async () => {
  await renderList("Missed", [RANKED_TEST]);

  expect(await screen.findByText(RANKED_TEST.title)).toBeOnTheScreen();
});

test("a test that closed before the student joined is not missed", async () => {
  await renderList(
    "Missed",
    [RANKED_TEST],
    [],
    buildEnrollment(STUDENT, { activatedAt: new Date() }),
  );

  expect(await screen.findByText("Nothing missed")).toBeOnTheScreen();
});
