import { AppError } from "@tarang/domain/common";
import { screen } from "@testing-library/react-native";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { CALLABLES, DOCUMENTS } from "../../../../tests/support/app/sampleClass";
import { TEACHER } from "../../../../tests/support/factories";
import { TodayScreen } from "./TodayScreen";

function renderToday(getFeeTotals) {
  const callables = { ...CALLABLES, getFeeTotals };
  return renderScreen(TodayScreen, { user: TEACHER, documents: DOCUMENTS, callables });
}

test("the queues show while the fee totals are loading", async () => {
  await renderToday(() => new Promise(() => {}));

  expect(await screen.findByText("1 unanswered doubt")).toBeOnTheScreen();
});

test("a failure of the fee totals shows in their row only", async () => {
  await renderToday(() => Promise.reject(new AppError("unreachable")));

  expect(await screen.findByText("The totals didn't load")).toBeOnTheScreen();
  expect(screen.getByText("1 unanswered doubt")).toBeOnTheScreen();
});
