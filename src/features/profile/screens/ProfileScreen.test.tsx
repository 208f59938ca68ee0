import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { ProfileScreen } from "./ProfileScreen";

test("signing out warns about what is unsent", async () => {
  const { outbox } = await renderScreen(ProfileScreen);
  await outbox.put("message", "m1", {});

  fireEvent.press(screen.getByRole("button", { name: "Sign out" }));

  expect(await screen.findByText(/1 answer sheet or message hasn't been sent/)).toBeOnTheScreen();
});

test("Download my data shares the export as a file", async () => {
  const { services } = await renderScreen(ProfileScreen, {
    callables: { exportMyData: () => ({ json: "{}" }) },
  });

  fireEvent.press(screen.getByRole("button", { name: "Download my data" }));

  await waitFor(() =>
    expect(services.sharing.shareTextFile).toHaveBeenCalledWith(
      expect.objectContaining({ text: "{}" }),
    ),
  );
});

test("without an SMS sender no row leads to adding a number", async () => {
  await renderScreen(ProfileScreen, { callables: { getCapabilities: () => ({ hasSms: false }) } });

  expect(await screen.findByText("E-mail address")).toBeOnTheScreen();
  expect(screen.queryByText("Mobile number")).toBeNull();
});
