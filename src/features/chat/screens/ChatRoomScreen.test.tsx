import { focusManager } from "@tanstack/react-query";
import { MAX_WRITES_PER_WINDOW, writeCounters } from "@tarang/domain/auth";
import { chatMessages, chatReadMarkers, chatThreads } from "@tarang/domain/chat";
import { AppError } from "@tarang/domain/common";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { fillField, pressButton } from "../../../../tests/support/app/actions";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { buildChatMessage, buildThread, THREAD_ID } from "../../../../tests/support/chat/factories";
import { buildWriteCounter, TEACHER } from "../../../../tests/support/factories";
import { AccountStorage } from "../../../lib/accountStorage";
import { ChatSync } from "../components/ChatSync";
import { ChatRoomScreen } from "./ChatRoomScreen";

function RoomWithSender(props) {
  return (
    <>
      <ChatRoomScreen {...props} />
      <ChatSync />
    </>
  );
}

function renderRoom(threadFields = {}) {
  const message = buildChatMessage();
  const thread = buildThread({ lastMessageAt: message.createdAt, ...threadFields });
  return renderScreen(RoomWithSender, {
    user: TEACHER,
    params: { threadId: THREAD_ID },
    documents: [
      [chatThreads, thread],
      [chatMessages, message],
    ],
  });
}

const listMarkers = (database) => database.readList({ collection: chatReadMarkers });

beforeEach(() => focusManager.setFocused(true));

test("opening a thread with unread messages saves the read marker", async () => {
  const { database } = await renderRoom({ teacherUnreadCount: 1 });

  await waitFor(() => expect(listMarkers(database)).toHaveLength(1));
});

test("messages stay unread while the app is in the background", async () => {
  focusManager.setFocused(false);

  const { database } = await renderRoom({ teacherUnreadCount: 1 });

  await screen.findByText("How is she doing?");
  expect(listMarkers(database)).toEqual([]);
});

test("a refused message can be retried", async () => {
  const { database } = await renderRoom();
  jest.spyOn(database, "commit").mockRejectedValueOnce(new AppError("forbidden"));
  await fillField("Message", "Very well.");
  fireEvent.press(screen.getByRole("button", { name: "Send" }));

  await pressButton("Retry");

  await waitFor(() => expect(database.readList({ collection: chatMessages })).toHaveLength(2));
});

test("a message past the hourly limit stays, with the reason", async () => {
  const { database } = await renderRoom();
  const count = MAX_WRITES_PER_WINDOW.chatMessage;
  act(() => database.save(writeCounters, buildWriteCounter(TEACHER, "chatMessage", { count })));
  await fillField("Message", "Very well.");

  fireEvent.press(screen.getByRole("button", { name: "Send" }));

  expect(await screen.findByText(/reached the hourly limit/)).toBeOnTheScreen();
  expect(screen.getByText("Very well.")).toBeOnTheScreen();
});

test("a message that an earlier version queued is sent", async () => {
  const payload = { threadId: THREAD_ID, text: "Very well.", attachments: [] };
  const entry = {
    id: "queued",
    kind: "chatMessage",
    payload,
    createdAt: new Date(),
    errorCode: null,
  };
  await new AccountStorage(TEACHER.id).writeValue("outbox:queued", entry);

  const { database } = await renderRoom();

  await waitFor(() =>
    expect(database.readDocument(chatMessages, "queued")).toMatchObject({ text: "Very well." }),
  );
});

test("a thread without a linked ward says why it is read-only", async () => {
  await renderRoom({ studentId: null, studentName: null });

  expect(await screen.findByText(/no longer linked to one of your students/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Message")).toBeNull();
});

describe("deleting", () => {
  const MENU_NAME = /^Options for your message/;

  test("the user's own message leaves a sign in its place", async () => {
    const { database } = await renderRoom();
    const own = buildChatMessage({ id: "own", authorId: TEACHER.id, text: "Wrong chat" });
    await act(() => database.save(chatMessages, own));

    await pressButton(MENU_NAME);
    await pressButton("Delete for everyone");
    await pressButton("Delete");

    expect(await screen.findByText("This message was deleted")).toBeOnTheScreen();
    expect(screen.queryByText("Wrong chat")).toBeNull();
  });

  test("is not offered for the other member's message, which can only be copied", async () => {
    await renderRoom();

    await pressButton(/^Options for the message/);

    expect(await screen.findByRole("button", { name: "Copy text" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Delete for everyone" })).toBeNull();
  });
});
