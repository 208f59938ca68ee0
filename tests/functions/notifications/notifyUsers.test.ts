import { users } from "@tarang/domain/auth";
import { inboxItems, markInboxReadContract } from "@tarang/domain/notifications";
import { range } from "es-toolkit";
import { WriteBatch } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";
import { notifyUsers } from "../../../functions/src/notifications";
import { ACTORS } from "../../support/actors";
import { setUpBackend } from "../../support/backend";
import { buildUser, CLASSMATE, STUDENT } from "../../support/factories";
import { buildInboxItem } from "../../support/notifications/factories";

jest.mock("firebase-functions/logger", () => ({ warn: jest.fn() }));

const backend = setUpBackend();
const { category, text, target } = buildInboxItem();
const NOTICE = { id: `testOpened_${STUDENT.id}`, category, text, target };

function saveStudent(fields = {}) {
  return backend.save(users, { ...STUDENT, pushTokens: ["token1"], ...fields });
}

function notify(userIds = [STUDENT.id], fields = {}) {
  return notifyUsers(backend.context, { ...NOTICE, ...fields }, () => userIds);
}

const listItems = (user = STUDENT) => backend.list(inboxItems, { userId: user.id });
const listPushes = () => backend.services.pushSender.sent;

test("a recipient gets an unread inbox item", async () => {
  await notify();

  expect(await listItems()).toMatchObject([{ category, text, target, isRead: false }]);
});

test("each phone gets a push that leads to the item and its target", async () => {
  await saveStudent({ pushTokens: ["token1", "token2"] });

  await notify();

  const data = { inboxItemId: (await listItems())[0].id, target };
  expect(listPushes()).toMatchObject([
    { token: "token1", data },
    { token: "token2", data },
  ]);
});

test("a push is in the recipient's language", async () => {
  await saveStudent({ language: "hi" });

  await notify();

  expect(listPushes()).toMatchObject([text.hi]);
});

test("a long text is shortened to fit a push", async () => {
  await saveStudent({ language: "hi" });

  await notify([STUDENT.id], { text: { ...text, hi: { title: "सूचना", body: "क".repeat(2000) } } });

  expect(listPushes()[0].body).toBe(`${"क".repeat(239)}…`);
});

test("a muted category fills the inbox without a push", async () => {
  await saveStudent({ mutedCategories: [category] });

  await notify();

  expect(await listItems()).toHaveLength(1);
  expect(listPushes()).toEqual([]);
});

test("a deleted or unknown account gets nothing", async () => {
  await notify([ACTORS.deleted.id, "unknown"]);

  expect(await backend.list(inboxItems)).toEqual([]);
});

test("a recipient who is listed twice gets one push", async () => {
  await saveStudent();

  await notify([STUDENT.id, STUDENT.id]);

  expect(listPushes()).toHaveLength(1);
});

test("the recipients of a delivered notice are not listed again", async () => {
  await notify();
  const listRecipientIds = jest.fn(() => [STUDENT.id]);

  await notifyUsers(backend.context, NOTICE, listRecipientIds);

  expect(listRecipientIds).not.toHaveBeenCalled();
});

test("concurrent runs push once", async () => {
  await saveStudent();

  await Promise.all(range(3).map(() => notify([STUDENT.id, CLASSMATE.id])));

  expect(listPushes()).toHaveLength(1);
});

test("an item that was read stays read when another audience includes its user", async () => {
  await notify([STUDENT.id], { audienceId: "batch1" });
  await backend.call(markInboxReadContract, STUDENT, {});

  await notify([STUDENT.id, CLASSMATE.id], { audienceId: "batch2" });

  expect(await listItems()).toMatchObject([{ isRead: true }]);
  expect(await listItems(CLASSMATE)).toMatchObject([{ isRead: false }]);
});

test("a run that failed after its first page resumes without a second push", async () => {
  const students = range(501).map((index) =>
    buildUser({
      id: `user${index}`,
      role: "student",
      name: "Student",
      pushTokens: [`token${index}`],
    }),
  );
  const userIds = students.map(({ id }) => id);
  await backend.saveAll(users, students);
  const { commit } = WriteBatch.prototype;
  jest
    .spyOn(WriteBatch.prototype, "commit")
    .mockImplementationOnce(commit)
    .mockRejectedValueOnce(new Error("timeout"));
  await expect(notify(userIds)).rejects.toThrow("timeout");

  await notify(userIds);

  expect(listPushes().map(({ token }) => token)).toEqual(
    students.flatMap(({ pushTokens }) => pushTokens),
  );
});

test("a failed push is logged and does not block the inbox", async () => {
  await saveStudent();
  jest.spyOn(backend.services.pushSender, "send").mockRejectedValue(new Error("unavailable"));

  await notify();

  expect(await listItems()).toHaveLength(1);
  expect(logger.warn).toHaveBeenCalled();
});

test("without a push sender the inbox still fills", async () => {
  await saveStudent();
  delete backend.services.pushSender;

  await notify();

  expect(await listItems()).toHaveLength(1);
});

test("a dead token is removed and the others stay", async () => {
  await saveStudent({ pushTokens: ["token1", "token2"] });
  backend.services.pushSender.revokeToken("token1");

  await notify();

  expect((await backend.get(users, STUDENT.id)).pushTokens).toEqual(["token2"]);
});

test("a user id in the notice id is not stored", async () => {
  await notify([CLASSMATE.id]);

  const records = await backend.context.firestore.collection("deliveredNotices").get();
  const stored = [
    await listItems(CLASSMATE),
    records.docs.map((record) => [record.id, record.data()]),
  ];
  expect(JSON.stringify(stored)).not.toContain(STUDENT.id);
});
