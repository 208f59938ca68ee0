import { users } from "@tarang/domain/auth";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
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
