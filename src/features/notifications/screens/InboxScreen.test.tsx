import { inboxItems } from "@tarang/domain/notifications";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { pressButton } from "../../../../tests/support/app/actions";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { createMockPushServices } from "../../../../tests/support/app/services/mockPushServices";
import { buildInboxItem } from "../../../../tests/support/notifications/factories";
import { InboxScreen } from "./InboxScreen";

const ITEM = buildInboxItem();

function renderWithPermission(permission) {
  const services = createMockPushServices();
  services.notificationCenter.getPermission.mockResolvedValue(permission);
  return renderScreen(InboxScreen, { services, documents: [[inboxItems, ITEM]] });
}

test("tapping an unread item opens its target and marks it as read", async () => {
  const markInboxItemsRead = jest.fn();
  const { onNavigate } = await renderScreen(InboxScreen, {
    documents: [[inboxItems, ITEM]],
    callables: { markInboxItemsRead },
  });

  await pressButton(/Weekly test 7.*Unread/);

  expect(onNavigate).toHaveBeenCalledWith(ITEM.target);
  expect(markInboxItemsRead).toHaveBeenCalledWith({ itemIds: [ITEM.id] });
});

test("marking all as read is not offered when nothing is unread", async () => {
  await renderScreen(InboxScreen, { documents: [[inboxItems, { ...ITEM, isRead: true }]] });

  await screen.findByText("Weekly test 7 is open");
  expect(screen.queryByRole("button", { name: "Mark all as read" })).toBeNull();
});

test("the permission is requested only when the user taps the banner", async () => {
  const { services } = await renderWithPermission("askable");
  const button = await screen.findByRole("button", { name: "Turn on" });
  expect(services.notificationCenter.requestPermission).not.toHaveBeenCalled();

  fireEvent.press(button);

  await waitFor(() => expect(services.notificationCenter.requestPermission).toHaveBeenCalled());
});

test("a denied permission shows a banner that opens the phone's settings", async () => {
  const { services } = await renderWithPermission("denied");

  await pressButton("Settings");

  expect(services.links.openSettings).toHaveBeenCalled();
});
