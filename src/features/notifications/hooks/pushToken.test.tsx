import { onlineManager } from "@tanstack/react-query";
import { AppError } from "@tarang/domain/common";
import { act, screen, waitFor } from "@testing-library/react-native";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { createMockPushServices } from "../../../../tests/support/app/services/mockPushServices";
import { usePushRegistration, useSignedOutNotificationCleanup } from "./pushToken";

function SignedInApp() {
  usePushRegistration();
  return null;
}

function SignedOutApp() {
  useSignedOutNotificationCleanup();
  return null;
}

async function renderRegistration() {
  const registerPushToken = jest.fn();
  const { services } = await renderScreen(SignedInApp, { callables: { registerPushToken } });
  await waitFor(() => expect(registerPushToken).toHaveBeenCalledWith({ token: "token1" }));
  return { registerPushToken, ...services };
}

test("a token that the provider replaces is registered again", async () => {
  const { registerPushToken, pushService } = await renderRegistration();

  pushService.onTokenChange.mock.lastCall[0]("token2");

  await waitFor(() => expect(registerPushToken).toHaveBeenCalledWith({ token: "token2" }));
});

test("signing out cancels the scheduled reminders", async () => {
  const { services } = await renderScreen(SignedOutApp);

  expect(services.notificationCenter.cancelScheduled).toHaveBeenCalled();
});

test("a sign-out without a connection invalidates the token on reconnection", async () => {
  await renderRegistration();
  screen.unmount();
  const services = createMockPushServices();
  const { unregister } = services.pushService;
  unregister.mockRejectedValueOnce(new AppError("offline"));
  onlineManager.setOnline(false);
  await renderScreen(SignedOutApp, { services });
  await waitFor(() => expect(unregister).toHaveBeenCalledTimes(1));

  act(() => onlineManager.setOnline(true));

  await waitFor(() => expect(unregister).toHaveBeenCalledTimes(2));
});
