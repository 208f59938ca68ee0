import { AppError } from "@tarang/domain/common";
import { screen, userEvent } from "@testing-library/react-native";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { FORCE_QUESTION } from "../../../../tests/support/online-tests/factories";
import { MistakePracticeScreen } from "./MistakePracticeScreen";

async function answerQuestion(option, recordPracticeAnswer = jest.fn()) {
  const items = [{ testId: "test1", testTitle: "Weekly test 7", question: FORCE_QUESTION }];
  await renderScreen(MistakePracticeScreen, {
    params: { testId: "test1" },
    callables: { getPracticeSet: () => ({ items, totalCount: 1 }), recordPracticeAnswer },
  });
  await userEvent.press(await screen.findByRole("radio", { name: option }));
  await userEvent.press(screen.getByRole("button", { name: "Check answer" }));
}

test("a wrong answer shows the solution", async () => {
  await answerQuestion(/Joule/);

  expect(screen.getByText(FORCE_QUESTION.solution)).toBeOnTheScreen();
});

test("a round ends with what is still on the list", async () => {
  await answerQuestion(/Joule/);

  await userEvent.press(screen.getByRole("button", { name: "Finish" }));

  expect(screen.getByText("1 question is still on this list.")).toBeOnTheScreen();
});

test("a correct answer that was not saved can be sent again", async () => {
  await answerQuestion(/Newton/, jest.fn().mockRejectedValueOnce(new AppError("offline")));

  await userEvent.press(await screen.findByRole("button", { name: "Retry" }));

  expect(await screen.findByText("Correct! It's off your list.")).toBeOnTheScreen();
});
