import { enrollments } from "@tarang/domain/courses";
import { attempts } from "@tarang/domain/online-tests";
import { screen } from "@testing-library/react-native";
import { pressButton } from "../../../../tests/support/app/actions";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { BATCH, buildEnrollment } from "../../../../tests/support/factories";
import {
  buildRankedAttempt,
  FORCE_QUESTION,
  SPEED_QUESTION,
} from "../../../../tests/support/online-tests/factories";
import { TestSolutionsScreen } from "./TestSolutionsScreen";

function renderSolution(question, value: string) {
  const attempt = buildRankedAttempt({ [question.id]: value }, { questions: [question] });
  return renderScreen(TestSolutionsScreen, {
    params: { testId: attempt.testId },
    documents: [
      [attempts, attempt],
      [enrollments, buildEnrollment()],
    ],
    callables: { getSolutions: () => ({ questions: [question], paperVersion: 1 }) },
  });
}

test("a wrong answer shows its penalty and the worked solution", async () => {
  await renderSolution(FORCE_QUESTION, "A");

  expect(await screen.findByText("Wrong · −1")).toBeOnTheScreen();
  expect(screen.getByText(FORCE_QUESTION.solution)).toBeOnTheScreen();
});

test("a numeric key shows its tolerance", async () => {
  await renderSolution(SPEED_QUESTION, "3");

  expect(await screen.findByText("2.5 ± 0.05")).toBeOnTheScreen();
});

test("a doubt carries the question and its options along", async () => {
  const { onNavigate } = await renderSolution(FORCE_QUESTION, "A");

  await pressButton("Ask a doubt");

  const text = `${FORCE_QUESTION.text}\n(A) Joule\n(B) Newton\n(C) Watt\n(D) Pascal`;
  expect(onNavigate).toHaveBeenCalledWith({
    name: "NewDoubt",
    params: { batchId: BATCH.id, chapter: "Laws of motion", question: { text, imageKey: null } },
  });
});
