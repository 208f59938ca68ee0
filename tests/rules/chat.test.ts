import { chatMessages, chatThreads } from "@tarang/domain/chat";
import { DELETED_BODY } from "@tarang/domain/common";
import { unlinkParentContract } from "@tarang/domain/parents";
import { doc, getDocFromServer, serverTimestamp, updateDoc } from "firebase/firestore";
import { access } from "../access/chat";
import { ACTORS } from "../support/actors";
import { describeCollectionAccess, isAllowed, setUpRules } from "../support/backend";
import { buildChatMessage, buildReadMarker, buildThread } from "../support/chat/factories";
import { PARENT, STUDENT, TEACHER } from "../support/factories";

const rules = setUpRules();

describeCollectionAccess(rules, access);

async function writeAsParent(collectionName, document, ...count) {
  await rules.backend.save(chatThreads, buildThread());
  return rules.tryCountedWrite(PARENT, "set", collectionName, document, ...count);
}

function sendMessage(fields = {}) {
  const message = buildChatMessage({ createdAt: serverTimestamp(), ...fields });
  return writeAsParent("chatMessages", message, "chatMessage");
}

function markAsRead(marker) {
  return writeAsParent("chatReadMarkers", marker, "chatReadMarker", PARENT.id);
}

test("a message of images only is allowed", async () => {
  expect(await sendMessage({ text: null, imageKeys: ["file1"] })).toBe(true);
});

test.each([
  ["the other member as its author", { authorId: TEACHER.id }],
  ["a forged time", { createdAt: new Date() }],
  ["another thread's members", { teacherId: ACTORS.otherTeacher.id }],
  ["no content", { text: null }],
  ["2,001 characters", { text: "a".repeat(2001) }],
  ["four images", { imageKeys: ["file1", "file2", "file3", "file4"] }],
  ["an extra field", { authorName: TEACHER.name }],
])("a message with %s is denied", async (_description, fields) => {
  expect(await sendMessage(fields)).toBe(false);
});

test.each([
  ["replace its text", { ...DELETED_BODY, text: "Edited" }],
  ["replace its images", { ...DELETED_BODY, imageKeys: ["file2"] }],
  ["move it in time", { ...DELETED_BODY, createdAt: serverTimestamp() }],
])("the author of a message cannot %s", async (_description, changes) => {
  const { id } = await rules.backend.save(chatMessages, buildChatMessage());

  const update = updateDoc(doc(rules.connectAs(PARENT), "chatMessages", id), changes);

  expect(await isAllowed(update)).toBe(false);
});

test("sending ends when the ward is unlinked", async () => {
  await rules.backend.call(unlinkParentContract, STUDENT, {
    parentId: PARENT.id,
    studentId: STUDENT.id,
  });

  expect(await sendMessage()).toBe(false);
});

test("a message is unreadable once its thread is gone", async () => {
  const { id } = await rules.backend.save(chatMessages, buildChatMessage());

  expect(await isAllowed(getDocFromServer(doc(rules.connectAs(PARENT), "chatMessages", id)))).toBe(
    false,
  );
});

test("a read marker with a forged time is denied", async () => {
  expect(await markAsRead(buildReadMarker(PARENT.id))).toBe(false);
});
