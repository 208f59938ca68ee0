import {
  attempts,
  buildHistogram,
  onlineTests,
  QuestionTally,
  testPapers,
  testReports,
} from "@tarang/domain/online-tests";
import { screen, waitFor } from "@testing-library/react-native";
import { fillField, pressButton, pressRole } from "../../../../tests/support/app/actions";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { TEACHER } from "../../../../tests/support/factories";
import {
  buildRankedAttempt,
  buildTestWithPaper,
  SPEED_QUESTION,
} from "../../../../tests/support/online-tests/factories";
import { TestReportScreen } from "./TestReportScreen";

const { test: rankedTest, paper } = buildTestWithPaper({ status: "ranked" });
const attempt = buildRankedAttempt({ q1: "B" });
const report = {
  id: rankedTest.id,
  attemptCount: 1,
  averageScore: 4,
  topScore: 4,
  histogram: buildHistogram([4], 8),
  questions: new QuestionTally(paper.questions).statistics,
};

function renderReport(callables, questions = paper.questions) {
  const documents = [
    [onlineTests, rankedTest],
    [testPapers, { ...paper, questions }],
    [testReports, report],
    [attempts, attempt],
  ];
  return renderScreen(TestReportScreen, {
    user: TEACHER,
    params: { testId: rankedTest.id },
    documents,
    callables,
  });
}

test("the export holds each result and each absent student", async () => {
  const getResultSheet = () => ({
    results: [attempt],
    absentees: [{ id: "student2", name: "Kabir Rao" }],
  });
  const { services } = await renderReport({ getResultSheet });

  await pressButton("Export results (CSV)");

  await waitFor(() => expect(services.sharing.shareTextFile).toHaveBeenCalled());
  const [{ text }] = services.sharing.shareTextFile.mock.lastCall;
  expect(text.split("\r\n").slice(1)).toEqual([
    "2,Ananya Sharma,Present,4,8,75,1,0,0,1",
    expect.stringMatching(/^,Kabir Rao,Absent/),
  ]);
});

test("a corrected key is sent for rescoring", async () => {
  const correctKey = jest.fn();
  await renderReport({ correctKey });

  await pressRole("tab", "Questions");
  await pressButton("Correct the key of question 1");
  await pressRole("checkbox", "D is correct");
  await pressButton("Save and rescore");

  await waitFor(() =>
    expect(correctKey).toHaveBeenCalledWith(
      expect.objectContaining({ questionId: "q1", key: expect.objectContaining({ answer: "D" }) }),
    ),
  );
});

test("a key with an unreadable tolerance is not sent", async () => {
  const correctKey = jest.fn();
  await renderReport({ correctKey }, [SPEED_QUESTION]);
  await pressRole("tab", "Questions");
  await pressButton("Correct the key of question 1");
  await fillField("Tolerance (±)", "0,2");
  await pressButton("Save and rescore");

  await fillField("Tolerance (±)", "0.2");
  await pressButton("Save and rescore");

  await screen.findByText("Key corrected");
  expect(correctKey.mock.calls).toMatchObject([[{ key: { tolerance: 0.2 } }]]);
});
