import { seedChat } from "../../dev/seed/chat";
import { seedDemoClass } from "../../dev/seed/demoClass";
import { seedEnrollments } from "../../dev/seed/fees";
import { seedParentLinks } from "../../dev/seed/parents";
import {
  captureScreen,
  expectText,
  findField,
  setOffline,
  tapButton,
  tapRow,
  tapTab,
  test,
} from "../support/e2e";

test("chat", async ({ backend, openApp }) => {
  const { parent, teacher } = await seedDemoClass(backend, [
    seedEnrollments,
    seedParentLinks,
    seedChat,
  ]);
  const page = await openApp(parent);
  await tapTab(page, "Chat");
  await expectText(page, "There is also a revision class");
  await captureScreen(page, "chat/list");

  await tapButton(page, "New chat");
  await expectText(page, /^Teacher$/);
  await captureScreen(page, "chat/new-for-parent");

  await tapRow(page, "Meera Iyer · Teacher");
  await expectText(page, "Five torque problems");
  await captureScreen(page, "chat/room");
  await tapButton(page, /^Options for your message/);
  await captureScreen(page, "chat/message-menu");
  await tapButton(page, "Delete for everyone");
  await tapButton(page, "Delete");
  await expectText(page, "This message was deleted");

  await setOffline(page, true);
  await findField(page, "Message").fill("She will be there. Thank you!");
  await tapButton(page, "Send");
  await expectText(page, "Sends when you're online");
  await captureScreen(page, "chat/room-offline");

  const teacherPage = await openApp(teacher);
  await tapTab(teacherPage, "Chats");
  await tapButton(teacherPage, "New chat");
  await tapRow(teacherPage, "Ananya Sharma");
  await expectText(teacherPage, /^Parent$/);
  await captureScreen(teacherPage, "chat/new-for-teacher");
});
