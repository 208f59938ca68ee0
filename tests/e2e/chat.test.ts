import type { Page } from "@playwright/test";
import { chatMessages } from "@tarang/domain/chat";
import type { BackendDriver } from "../../dev/BackendDriver";
import { createNotebookPhoto } from "../../dev/seed/files";
import {
  createBatch,
  createEnrolledStudent,
  expect,
  expectText,
  findButton,
  findField,
  setOffline,
  tapButton,
  tapRow,
  tapTab,
  test,
} from "../support/e2e";
import { pickFiles } from "../support/files/pickers";
import { createLinkedParent } from "../support/parents/family";

async function createMembers(backend: BackendDriver) {
  const { teacher, batch } = await createBatch(backend);
  const parent = await createLinkedParent(backend, await createEnrolledStudent(backend, batch));
  return { teacher, parent };
}

async function sendMessage(page: Page, text: string) {
  await findField(page, "Message").fill(text);
  await tapButton(page, "Send");
}

test("a teacher starts a chat with a photo, and the parent reads it and replies", async ({
  backend,
  openApp,
}) => {
  const { teacher, parent } = await createMembers(backend);
  const [teacherPage, parentPage] = [await openApp(teacher), await openApp(parent)];
  await tapTab(teacherPage, "Chats");
  await tapButton(teacherPage, "Message a parent");
  await tapRow(teacherPage, "Ananya Sharma");
  await tapRow(teacherPage, "Rekha Sharma");
  await tapButton(teacherPage, "Attach a photo");
  await pickFiles(teacherPage, "Gallery", [await createNotebookPhoto(["F = ma"])]);
  await expect(findButton(teacherPage, "Remove Photo 1")).toBeVisible();
  await sendMessage(teacherPage, "Here is her work from today.");

  await tapTab(parentPage, "Chat");
  await tapButton(parentPage, /^Meera Iyer.*1 unread/);
  await expect(findButton(parentPage, /Photo 1/)).toBeVisible();
  await sendMessage(parentPage, "Thank you, it looks neat.");

  await expectText(teacherPage, "Thank you, it looks neat.");
  await tapButton(parentPage, "Back");
  await expect(findButton(parentPage, /You: Thank you, it looks neat. · Just now$/)).toBeVisible();
});

test("a message written offline survives a restart and is sent once", async ({
  backend,
  openApp,
}) => {
  const { parent } = await createMembers(backend);
  const page = await openApp(parent);
  await tapRow(page, "Message Meera Iyer");
  await expectText(page, "Start the conversation");
  await setOffline(page, true);
  await sendMessage(page, "She has a fever today.");
  await expectText(page, "Sends when you're online");

  await page.reload();
  await expectText(page, "You're offline");
  await setOffline(page, false);

  await tapTab(page, "Chat");
  await expectText(page, "You: She has a fever today.");
  expect(await backend.list(chatMessages, { authorId: parent.id })).toHaveLength(1);
});

test("a deleted message leaves the other side's thread", async ({ backend, openApp }) => {
  const { teacher, parent } = await createMembers(backend);
  const [teacherPage, parentPage] = [await openApp(teacher), await openApp(parent)];
  await tapRow(parentPage, "Message Meera Iyer");
  await sendMessage(parentPage, "Meant for someone else.");
  await tapTab(teacherPage, "Chats");
  await expectText(teacherPage, "Meant for someone else.");

  await tapButton(parentPage, /^Options for your message/);
  await tapButton(parentPage, "Delete for everyone");
  await tapButton(parentPage, "Delete");

  await expectText(teacherPage, "This message was deleted");
});
