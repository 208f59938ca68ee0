import { leaderboardEntries, performanceSummaries } from "@tarang/domain/student-performance";
import { screen, userEvent } from "@testing-library/react-native";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { BATCH, CLASSMATE, STUDENT, TEACHER } from "../../../../tests/support/factories";
import {
  buildLeaderboardEntry,
  buildSummary,
  buildTestResults,
} from "../../../../tests/support/student-performance/factories";
import { LeaderboardScreen } from "./LeaderboardScreen";

function renderLeaderboard({ user = STUDENT, testId = undefined, summary = buildSummary() } = {}) {
  return renderScreen(LeaderboardScreen, {
    user,
    params: { batchId: BATCH.id, testId },
    documents: [
      [performanceSummaries, summary],
      [leaderboardEntries, buildLeaderboardEntry({ score: 282 }, CLASSMATE)],
    ],
  });
}

test("the student's own row is pinned with the change in rank", async () => {
  await renderLeaderboard();

  expect(await screen.findByLabelText("You · Rank 12 · 189 marks · Up 5")).toBeOnTheScreen();
});

test("the board of a missed test says so in the student's row", async () => {
  const summary = buildSummary({ results: buildTestResults([60, null]) });

  await renderLeaderboard({ testId: "test2", summary });

  expect(await screen.findByText("Didn't take this test")).toBeOnTheScreen();
});

test("a row opens the student's page for the teacher", async () => {
  const { onNavigate } = await renderLeaderboard({ user: TEACHER });

  await userEvent.press(await screen.findByRole("button", { name: /Kabir Rao/ }));

  expect(onNavigate).toHaveBeenCalledWith({
    name: "StudentOverview",
    params: { batchId: BATCH.id, studentId: CLASSMATE.id },
  });
});
