import { performanceSummaries } from "@tarang/domain/student-performance";
import { screen, userEvent } from "@testing-library/react-native";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { PARENT, STUDENT } from "../../../../tests/support/factories";
import {
  buildSummary,
  buildTestResults,
} from "../../../../tests/support/student-performance/factories";
import { PerformanceScreen } from "./PerformanceScreen";

function renderPerformance(summaries, user = STUDENT) {
  const documents = [[performanceSummaries, ...summaries]];
  return renderScreen(PerformanceScreen, { user, params: { studentId: STUDENT.id }, documents });
}

test("without a ranked test it says when scores appear", async () => {
  await renderPerformance([buildSummary({ results: [], standing: null })]);

  expect(await screen.findByText("No scores yet")).toBeOnTheScreen();
});

test("the scores of an ended batch stay readable", async () => {
  await renderPerformance([buildSummary({ isActive: false, results: buildTestResults([63]) })]);

  expect(await screen.findByText("Weekly test 1")).toBeOnTheScreen();
});

test("an ended batch does not lead to its leaderboard, which is closed", async () => {
  await renderPerformance([buildSummary({ isActive: false })]);
  await screen.findByText("Rank history");

  expect(screen.queryByText("Leaderboard")).toBeNull();
});

test("a single test is compared with the batch, without a trend", async () => {
  await renderPerformance([buildSummary({ results: buildTestResults([63]) })]);

  expect(await screen.findByText("The trend appears after the second test.")).toBeOnTheScreen();
});

test("earlier ranks appear on request", async () => {
  await renderPerformance([buildSummary({ results: buildTestResults([40, 50, 60, 70]) })]);
  await screen.findByText("Weekly test 4");
  expect(screen.queryByText("Weekly test 1")).toBeNull();

  await userEvent.press(await screen.findByRole("button", { name: "See all: Rank history" }));

  expect(screen.getByText("Weekly test 1")).toBeOnTheScreen();
});

test("choosing another batch shows its figures", async () => {
  const other = { id: "other", batchId: "batch2", batchName: "Optics", averagePercent: 21 };
  await renderPerformance([buildSummary(), buildSummary(other)]);

  await userEvent.press(await screen.findByRole("checkbox", { name: "Optics" }));

  expect(screen.getByLabelText("Your average: 21%")).toBeOnTheScreen();
});

test("the weakest chapter opens its practice", async () => {
  const { onNavigate } = await renderPerformance([buildSummary()]);

  await userEvent.press(await screen.findByRole("button", { name: /Study next/ }));

  expect(onNavigate).toHaveBeenCalledWith({
    name: "PracticeRound",
    params: { chapter: "Rotational motion" },
  });
});

test("a parent is not offered practice", async () => {
  await renderPerformance([buildSummary()], PARENT);

  expect(await screen.findByText("Rank history")).toBeOnTheScreen();
  expect(screen.queryByText("Practise your mistakes")).toBeNull();
});
