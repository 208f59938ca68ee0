import { users } from "@tarang/domain/auth";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { createMockPushServices } from "../../../../tests/support/app/services/mockPushServices";
import { PARENT, STUDENT } from "../../../../tests/support/factories";
import { NotificationSettingsScreen } from "./NotificationSettingsScreen";

const callables = { getCapabilities: () => ({ hasPush: false }) };

test("switching a category off mutes it beside the others", async () => {
  const user = { ...STUDENT, mutedCategories: ["fees"] };
  const { database } = await renderScreen(NotificationSettingsScreen, { user });

  fireEvent(await screen.findByLabelText("Tests"), "valueChange", false);

  await waitFor(() =>
    expect(database.readDocument(users, user.id).mutedCategories).toEqual(["fees", "tests"]),
  );
});

test("without a push sender a student sees only the phone's own reminders", async () => {
  await renderScreen(NotificationSettingsScreen, { callables });

  expect(await screen.findByText("Classes")).toBeOnTheScreen();
  expect(screen.queryByText("Announcements")).toBeNull();
});

test("without a push sender a parent is pointed to the inbox", async () => {
  await renderScreen(NotificationSettingsScreen, { user: PARENT, callables });

  expect(await screen.findByText("Updates reach your inbox")).toBeOnTheScreen();
});

test("a phone that delays reminders leads to its alarm setting", async () => {
  const openExactAlarmSettings = jest.fn(async () => {});
  const notificationCenter = {
    ...createMockPushServices().notificationCenter,
    openExactAlarmSettings,
  };
  await renderScreen(NotificationSettingsScreen, { callables, services: { notificationCenter } });

  fireEvent.press(await screen.findByText("Get reminders on time"));

  expect(openExactAlarmSettings).toHaveBeenCalled();
});
