import { AppError } from "@tarang/domain/common";
import { fireEvent, screen } from "@testing-library/react-native";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { PARENT } from "../../../../tests/support/factories";
import { LinkWardScreen } from "./LinkWardScreen";

async function submitCode(code, linkWard = jest.fn()) {
  await renderScreen(LinkWardScreen, { user: PARENT, callables: { linkWard } });
  fireEvent.changeText(screen.getByLabelText("Link code"), code);
  fireEvent.press(screen.getByRole("button", { name: "Link child" }));
}

test("a short code is refused at the field", async () => {
  await submitCode("K7M");

  expect(await screen.findByText(/Enter the six letters and digits/)).toBeOnTheScreen();
});

test("a fifth parent is told why the link failed", async () => {
  await submitCode(
    "K7M3QX",
    jest.fn().mockRejectedValue(new AppError("tooManyParents", { limit: 4 })),
  );

  expect(await screen.findByText(/already has 4 linked parents/)).toBeOnTheScreen();
});
