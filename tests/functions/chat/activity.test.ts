import { chatMessages, chatReadMarkers, chatThreads } from "@tarang/domain/chat";
import { addDuration, DELETED_BODY } from "@tarang/domain/common";
import { inboxItems } from "@tarang/domain/notifications";
import { setUpBackend } from "../../support/backend";
import {
  buildChatMessage,
  buildReadMarker,
  buildThread,
  THREAD_ID,
} from "../../support/chat/factories";
import { PARENT, TEACHER } from "../../support/factories";

const backend = setUpBackend();
const START = new Date("2026-06-01T10:00:00Z");

beforeEach(async () => {
  backend.now = START;
  await backend.save(chatThreads, buildThread());
});

const getInstant = (minutes) => addDuration(START, { minutes });
const getThread = () => backend.get(chatThreads, THREAD_ID);
const runMessageTrigger = (message) => backend.runTriggers(chatMessages, null, message);

function saveMessage(minute, fields = {}) {
  return backend.save(
    chatMessages,
    buildChatMessage({ id: `message${minute}`, createdAt: getInstant(minute), ...fields }),
  );
}

async function sendMessage(minute, fields = {}) {
  await runMessageTrigger(await saveMessage(minute, fields));
}

async function readAsTeacher(minute) {
  const marker = await backend.save(
    chatReadMarkers,
    buildReadMarker(TEACHER.id, getInstant(minute)),
  );
  await backend.runTriggers(chatReadMarkers, null, marker);
}

test("a message is unread for the other member only", async () => {
  await sendMessage(0);

  expect(await getThread()).toMatchObject({ teacherUnreadCount: 1, parentUnreadCount: 0 });
});

test("a repeated trigger counts a message once", async () => {
  const message = await saveMessage(0);

  await Promise.all([runMessageTrigger(message), runMessageTrigger(message)]);

  expect((await getThread()).teacherUnreadCount).toBe(1);
});

test("the thread shows the newest message when triggers run out of order", async () => {
  const older = await saveMessage(0);
  await sendMessage(1, { authorId: TEACHER.id, text: "Very well." });

  await runMessageTrigger(older);

  expect(await getThread()).toMatchObject({
    lastMessage: { authorRole: "teacher", text: "Very well." },
    lastMessageAt: getInstant(1),
  });
});

test("only the messages after the read marker stay unread", async () => {
  await sendMessage(0);
  await sendMessage(2);

  await readAsTeacher(1);

  expect((await getThread()).teacherUnreadCount).toBe(1);
});

test("the recipient gets a notice that opens the thread", async () => {
  await sendMessage(0, { text: null, imageKeys: ["file1"] });

  expect(await backend.list(inboxItems)).toMatchObject([
    {
      userId: TEACHER.id,
      subjectUserId: PARENT.id,
      text: { en: { title: "Message from Rekha Sharma", body: "Sent a photo" } },
      target: { name: "ChatRoom", params: { threadId: THREAD_ID } },
    },
  ]);
});

test("a burst of unread messages gives one notice", async () => {
  await sendMessage(0);
  await sendMessage(1);

  expect(await backend.list(inboxItems)).toHaveLength(1);
});

test("a message after the recipient has read gives a new notice", async () => {
  await sendMessage(0);
  await readAsTeacher(1);

  await sendMessage(2);

  expect(await backend.list(inboxItems)).toHaveLength(2);
});

test("a message that is already read gives no notice", async () => {
  const message = await saveMessage(0);
  await readAsTeacher(1);

  await runMessageTrigger(message);

  expect(await backend.list(inboxItems)).toEqual([]);
});

describe("a deleted message", () => {
  const listNoticeBodies = async () =>
    (await backend.list(inboxItems, { userId: TEACHER.id })).map(({ text }) => text.en.body);

  async function sendAndDelete() {
    const message = await saveMessage(0, { text: "Meant for someone else" });
    await runMessageTrigger(message);
    await backend.runTriggers(chatMessages, message, await saveMessage(0, DELETED_BODY));
  }

  test("leaves the thread's preview", async () => {
    await sendAndDelete();

    expect((await getThread()).lastMessage.text).toBe("");
  });

  test("leaves the recipient's inbox", async () => {
    await sendAndDelete();

    expect(await listNoticeBodies()).toEqual(["This message was deleted"]);
  });

  test("does not change the notice of another message", async () => {
    await sendMessage(-30, { text: "Good evening" });

    await sendAndDelete();

    expect(await listNoticeBodies()).toContain("Good evening");
  });

  test("gives no notice when the trigger of its creation runs late", async () => {
    const message = await saveMessage(0);
    await saveMessage(0, DELETED_BODY);

    await runMessageTrigger(message);

    expect(await listNoticeBodies()).toEqual([]);
  });
});
