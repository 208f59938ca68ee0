import { addDuration, AppError } from "@tarang/domain/common";
import { enrollments } from "@tarang/domain/courses";
import {
  answerSheets,
  attempts,
  createAnswerSheet,
  createAttempt,
  onlineTests,
  parseSheetEntries,
  toQuestionPrompt,
} from "@tarang/domain/online-tests";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { pressButton, pressRole } from "../../../../tests/support/app/actions";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { buildEnrollment, STUDENT, TEACHER } from "../../../../tests/support/factories";
import {
  buildRankedAttempt,
  buildSubmittedAttempt,
  buildTest,
  FORCE_QUESTION,
  SPEED_QUESTION,
} from "../../../../tests/support/online-tests/factories";
import { AttemptFooter } from "../components/AttemptFooter";
import { QuestionCard } from "../components/QuestionCard";
import { AnswerSync } from "../hooks/answerOutbox";
import { TestScreen } from "./TestScreen";

jest.mock("../components/QuestionCard", () => {
  const actual = jest.requireActual("../components/QuestionCard");
  return { ...actual, QuestionCard: jest.fn(actual.QuestionCard) };
});

jest.mock("../components/AttemptFooter", () => {
  const actual = jest.requireActual("../components/AttemptFooter");
  return { AttemptFooter: jest.fn(actual.AttemptFooter) };
});

const TEST = buildTest();
const params = { testId: TEST.id };

function TestScreenWithSync(props) {
  return (
    <>
      <AnswerSync />
      <TestScreen {...props} />
    </>
  );
}

async function renderAttempt({
  questions = [FORCE_QUESTION, SPEED_QUESTION],
  elapsedMin = 1,
} = {}) {
  const attempt = createAttempt(TEST, STUDENT, addDuration(new Date(), { minutes: -elapsedMin }));
  const paper = {
    attempt,
    questions: questions.map(toQuestionPrompt),
    negativeMark: 0.25,
    entries: [],
  };
  const submitAttempt = jest.fn(() => ({
    attempt: buildSubmittedAttempt({ q1: "B" }),
    serverNow: new Date(),
  }));
  const result = await renderScreen(TestScreenWithSync, {
    params,
    documents: [
      [onlineTests, TEST],
      [attempts, attempt],
      [answerSheets, createAnswerSheet(attempt)],
    ],
    callables: { startAttempt: () => ({ ...paper, serverNow: new Date() }), submitAttempt },
  });
  const readAnswers = () =>
    parseSheetEntries(result.database.readDocument(answerSheets, attempt.id)).map(
      ({ value }) => value,
    );
  return { ...result, submitAttempt, readAnswers };
}

async function renderFirstQuestion(options?) {
  const result = await renderAttempt(options);
  await screen.findByText(/^Question 1 of/);
  return result;
}

function renderResult(attempt, documents = []) {
  const getSolutions = () => ({ questions: [FORCE_QUESTION], paperVersion: 1 });
  return renderScreen(TestScreen, {
    params,
    documents: [[attempts, attempt], ...documents],
    callables: { getSolutions },
  });
}

describe("before an attempt", () => {
  test("an upcoming test says when it opens, and cannot be started", async () => {
    const upcoming = buildTest({ opensAt: addDuration(new Date(), { hours: 2, minutes: 5 }) });
    await renderScreen(TestScreen, { params, documents: [[onlineTests, upcoming]] });

    expect(await screen.findByRole("button", { name: "Opens in 2 h" })).toBeDisabled();
  });

  test("a late start warns that the time is short", async () => {
    const closing = buildTest({ closesAt: addDuration(new Date(), { minutes: 9.5 }) });
    await renderScreen(TestScreen, { params, documents: [[onlineTests, closing]] });

    expect(await screen.findByText(/you'll have only 10 min/)).toBeOnTheScreen();
  });

  test("a refused start shows the reason", async () => {
    const startAttempt = () => Promise.reject(new AppError("testClosed"));
    await renderScreen(TestScreen, {
      params,
      documents: [[onlineTests, TEST]],
      callables: { startAttempt },
    });

    await pressButton("Start test");

    expect(await screen.findByText("This test has closed.")).toBeOnTheScreen();
  });

  test("a teacher is sent to the report", async () => {
    const { onNavigate } = await renderScreen(TestScreen, { user: TEACHER, params });

    expect(onNavigate).toHaveBeenCalledWith({ name: "TestReport", params });
  });
});

describe("during an attempt", () => {
  test("a chosen option is saved to the sheet", async () => {
    const { readAnswers } = await renderFirstQuestion();

    await pressRole("radio", /^Option B/);

    await waitFor(() => expect(readAnswers()).toEqual(["B"]));
  });

  test("the figures of later questions are loaded at the start", async () => {
    const questions = [FORCE_QUESTION, { ...SPEED_QUESTION, imageKey: "figure" }];

    const { services } = await renderFirstQuestion({ questions });

    expect(services.mediaStore.load).toHaveBeenCalledWith("figure");
  });

  test("Clear removes the answer", async () => {
    const { readAnswers } = await renderFirstQuestion();
    await pressRole("radio", /^Option B/);

    await pressButton("Clear");

    await waitFor(() => expect(readAnswers()).toEqual([""]));
  });

  test("the keypad enters a negative fraction, and shows how it was read", async () => {
    await renderFirstQuestion({ questions: [SPEED_QUESTION] });

    for (const key of ["Minus", "1", "Divided by", "2"]) await pressButton(key);

    expect(await screen.findByText("Read as −0.5")).toBeOnTheScreen();
  });

  test("the summary warns of an unreadable number", async () => {
    await renderFirstQuestion({ questions: [SPEED_QUESTION] });
    fireEvent.changeText(screen.getByLabelText("Your answer"), "1,5");

    await pressButton("Finish");

    expect(await screen.findByText(/question 1 isn't a number/)).toBeOnTheScreen();
  });

  test("the palette tells a flagged question from one that was not visited", async () => {
    await renderFirstQuestion();
    await pressButton("Mark for review");

    await pressButton("All questions");

    expect(await screen.findByRole("button", { name: "Question 1, for review" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Question 2, not visited" })).toBeOnTheScreen();
  });

  test("a timer tick does not render the question again", async () => {
    await renderFirstQuestion();
    const time = screen.getByRole("timer").props["aria-label"];
    const renderCount = jest.mocked(QuestionCard).mock.calls.length;

    await waitFor(() => expect(screen.queryByLabelText(time)).not.toBeOnTheScreen(), {
      timeout: 5000,
    });

    expect(QuestionCard).toHaveBeenCalledTimes(renderCount);
  });

  test("Previous returns to the question before, with its answer", async () => {
    await renderFirstQuestion();
    await pressRole("radio", /^Option B/);
    await pressButton("Next");

    await pressButton(/^Previous/);

    expect(screen.getByRole("radio", { name: /^Option B/ })).toBeChecked();
  });

  test("a move does not render the screen's frame again", async () => {
    await renderFirstQuestion();
    const renderCount = jest.mocked(AttemptFooter).mock.calls.length;

    await pressButton("Next");
    await screen.findByText(/^Question 2 of/);

    expect(AttemptFooter).toHaveBeenCalledTimes(renderCount);
  });

  test("at the deadline the attempt is submitted as timed out", async () => {
    const { submitAttempt } = await renderAttempt({ elapsedMin: 30 });

    await screen.findByLabelText("Score 4 of 8");

    expect(submitAttempt).toHaveBeenCalledWith(expect.objectContaining({ isTimeUp: true }));
  });
});

describe("after an attempt", () => {
  test("the answers are locked until they are released", async () => {
    await renderResult(buildSubmittedAttempt({ q1: "B" }));

    expect(
      await screen.findByText(/solutions will be here when the test closes/),
    ).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Review answers" })).toBeNull();
  });

  test("a ranked result opens the test's leaderboard", async () => {
    const { onNavigate } = await renderResult(buildRankedAttempt({ q1: "B" }), [
      [enrollments, buildEnrollment()],
    ]);

    await pressButton(/^Leaderboard/);

    expect(onNavigate).toHaveBeenCalledWith({
      name: "Leaderboard",
      params: { ...params, batchId: TEST.batchId },
    });
  });

  test("a result shows without its test, once the enrollment has ended", async () => {
    await renderResult(buildRankedAttempt({ q1: "B" }));

    expect(await screen.findByText("2 above average")).toBeOnTheScreen();
  });
});
