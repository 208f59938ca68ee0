import {
  attempts,
  buildHistogram,
  onlineTests,
  QuestionTally,
  testPapers,
  testReports,
} from "@tarang/domain/online-tests";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { TEACHER } from "../../../../tests/support/factories";
import {
  buildRankedAttempt,
  buildTestWithPaper,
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

const press = async (role: string, name: string) =>
  fireEvent.press(await screen.findByRole(role, { name }));

function renderReport(callables) {
  const documents = [
    [onlineTests, rankedTest],
    [testPapers, paper],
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

  await press("button", "Export results (CSV)");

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

  await press("tab", "Questions");
  await press("button", "Correct the key of question 1");
  await press("checkbox", "D is correct");
  await press("button", "Save and rescore");

  await waitFor(() =>
    expect(correctKey).toHaveBeenCalledWith(
      expect.objectContaining({ questionId: "q1", key: expect.objectContaining({ answer: "D" }) }),
    ),
  );
});
