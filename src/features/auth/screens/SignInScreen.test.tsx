import { AppError } from "@tarang/domain/common";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { fillField } from "../../../../tests/support/app/actions";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { SignInScreen } from "./SignInScreen";

async function submitPhone(text) {
  await fillField("Mobile number", text);
  fireEvent.press(screen.getByRole("button", { name: "Get code" }));
}

test("a valid number leads to the code screen in its normalized form", async () => {
  const { onNavigate } = await renderScreen(SignInScreen, {
    callables: { requestCode: jest.fn() },
  });

  await submitPhone("098765 43210");

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith({
      name: "VerifyCode",
      params: { contact: "+919876543210" },
    }),
  );
});

test("a short number shows its error beside the field", async () => {
  await renderScreen(SignInScreen);

  await submitPhone("98765");

  expect(await screen.findByText("Enter a 10-digit Indian mobile number.")).toBeOnTheScreen();
});

test("an unreachable server offers a retry", async () => {
  const requestCode = jest.fn().mockRejectedValue(new AppError("unreachable"));
  await renderScreen(SignInScreen, { callables: { requestCode } });

  await submitPhone("9876543210");

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

test("without an SMS sender only e-mail is offered", async () => {
  await renderScreen(SignInScreen, { callables: { getCapabilities: () => ({ hasSms: false }) } });

  expect(await screen.findByLabelText("E-mail address")).toBeOnTheScreen();
  expect(screen.queryByRole("tab", { name: "Phone" })).toBeNull();
});
