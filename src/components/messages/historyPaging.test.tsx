import { chatMessages, chatThreads } from "@tarang/domain/chat";
import { addDuration, AppError } from "@tarang/domain/common";
import { doubtReplies, doubts } from "@tarang/domain/doubts";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { FlatList } from "react-native";
import { renderScreen } from "../../../tests/support/app/renderScreen";
import { buildChatMessage, buildThread } from "../../../tests/support/chat/factories";
import { buildDoubt, buildDoubtReply } from "../../../tests/support/doubts/factories";
import { TEACHER } from "../../../tests/support/factories";
import { ChatRoomScreen } from "../../features/chat/screens/ChatRoomScreen";
import { DoubtScreen } from "../../features/doubts/screens/DoubtScreen";
import { PAGE_SIZE } from "../../lib/query";

const STARTED_AT = addDuration(new Date(), { days: -1 });
const THREAD = buildThread({ lastMessageAt: new Date() });
const DOUBT = buildDoubt({ createdAt: STARTED_AT });

const PARENT_CHAT = {
  name: "a parent chat",
  Screen: ChatRoomScreen,
  params: { threadId: THREAD.id },
  thread: [chatThreads, THREAD],
  collection: chatMessages,
  buildMessage: buildChatMessage,
};

const DOUBT_THREAD = {
  name: "a doubt thread",
  Screen: DoubtScreen,
  params: { doubtId: DOUBT.id },
  thread: [doubts, DOUBT],
  collection: doubtReplies,
  buildMessage: buildDoubtReply,
};

function buildNumberedMessage({ buildMessage }, number) {
  const createdAt = addDuration(STARTED_AT, { minutes: number });
  return buildMessage({ id: `message${number}`, text: `Message ${number}`, createdAt });
}

/** The texts of the messages from `newest` down to `oldest`. */
function buildTexts(newest, oldest) {
  return range(newest, oldest - 1, -1).map((number) => `Message ${number}`);
}

/** Without a layout the list renders only its first rows, so this reads its data. Newest first. */
function listTexts() {
  return screen.UNSAFE_getByType(FlatList).props.data.map(({ text }) => text);
}

function scrollToOldest() {
  fireEvent(screen.UNSAFE_getByType(FlatList), "endReached");
}

async function renderHistory(kind, messageCount) {
  const messages = range(1, messageCount + 1).map((number) => buildNumberedMessage(kind, number));
  const { database } = await renderScreen(kind.Screen, {
    user: TEACHER,
    params: kind.params,
    documents: [kind.thread, [kind.collection, ...messages]],
  });
  await screen.findByText(`Message ${messageCount}`);
  return database;
}

async function loadOlderPage() {
  const loadedCount = listTexts().length;
  scrollToOldest();
  await waitFor(() => expect(listTexts().length).toBeGreaterThan(loadedCount));
}

describe.each([PARENT_CHAT, DOUBT_THREAD])("$name", (kind) => {
  test("opens with only its newest page", async () => {
    await renderHistory(kind, 60);

    expect(listTexts()).toEqual(buildTexts(60, 36));
  });

  test("loads one older page when scrolled to its oldest message", async () => {
    await renderHistory(kind, 60);

    await loadOlderPage();

    expect(listTexts()).toEqual(buildTexts(60, 11));
  });

  test("shows a message that arrives after paging", async () => {
    const database = await renderHistory(kind, 60);
    await loadOlderPage();

    act(() => database.save(kind.collection, buildNumberedMessage(kind, 61)));

    expect(await screen.findByText("Message 61")).toBeOnTheScreen();
  });

  test("stops loading when the history ends at a full page", async () => {
    await renderHistory(kind, PAGE_SIZE);
    const countSkeletons = () => screen.queryAllByLabelText("Loading").length;
    expect(countSkeletons()).toBe(1);

    scrollToOldest();

    await waitFor(() => expect(countSkeletons()).toBe(0));
  });

  test("keeps its messages while an older page fails", async () => {
    const database = await renderHistory(kind, 60);
    database.error = new AppError("unreachable");

    scrollToOldest();

    await screen.findByText("Couldn't refresh. Showing what's saved.");
    expect(listTexts()).toEqual(buildTexts(60, 36));
  });
});

test("a doubt's question precedes its replies once the oldest page is loaded", async () => {
  await renderHistory(DOUBT_THREAD, 30);

  await loadOlderPage();

  expect(listTexts()).toEqual([...buildTexts(30, 1), DOUBT.text]);
});
