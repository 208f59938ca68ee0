import {
  chatMessages,
  chatReadMarkers,
  chatThreads,
  listChatContactsContract,
  openChatThreadContract,
} from "@tarang/domain/chat";
import { DELETED_BODY } from "@tarang/domain/common";
import { serverTimestamp } from "firebase/firestore";
import { buildChatMessage, buildReadMarker, buildThread } from "../support/chat/factories";
import { PARENT, STUDENT, TEACHER } from "../support/factories";

const MEMBERS = ["parent", "teacher"];
const saveThread = (driver) => driver.save(chatThreads, buildThread());
const describeMarkerCount = (_id, actor) => ["chatReadMarker", actor.id];

function defineFileRow(title, authorId, allowed) {
  return {
    kind: "chat",
    title,
    owner: PARENT,
    async arrange(driver, fileKey) {
      await saveThread(driver);
      await driver.save(chatMessages, buildChatMessage({ authorId, imageKeys: [fileKey] }));
    },
    allowed,
  };
}

/** @type {import("../support/FeatureAccess").FeatureAccess} */
export const access = {
  collections: [
    ...MEMBERS.map((role) => ({
      collection: chatThreads,
      title: `by ${role}`,
      document: buildThread(),
      listBy: [`${role}Id`],
      allowed: { get: MEMBERS, list: [role] },
    })),
    {
      collection: chatMessages,
      document: buildChatMessage(),
      arrange: saveThread,
      listBy: ["threadId"],
      create: (actor) =>
        buildChatMessage({ id: "message2", authorId: actor.id, createdAt: serverTimestamp() }),
      update: DELETED_BODY,
      counts: { create: (id) => ["chatMessage", id] },
      allowed: { get: MEMBERS, list: MEMBERS, create: MEMBERS, update: ["parent"] },
    },
    {
      collection: chatReadMarkers,
      document: buildReadMarker(PARENT.id),
      arrange: saveThread,
      listBy: ["parentId"],
      create: (actor) => buildReadMarker(actor.id, serverTimestamp()),
      update: { readAt: serverTimestamp() },
      counts: { create: describeMarkerCount, update: describeMarkerCount },
      allowed: { create: MEMBERS, update: ["parent"] },
    },
  ],
  callables: [
    {
      contract: listChatContactsContract,
      arrange: () => ({ studentId: STUDENT.id }),
      allowed: MEMBERS,
    },
    {
      contract: openChatThreadContract,
      arrange: () => ({ studentId: STUDENT.id, contactId: TEACHER.id }),
      allowed: ["parent"],
    },
    {
      contract: openChatThreadContract,
      arrange: () => ({ studentId: STUDENT.id, contactId: PARENT.id }),
      allowed: ["teacher"],
    },
  ],
  files: [
    defineFileRow("in its owner's message", PARENT.id, MEMBERS),
    defineFileRow("that another user quotes", TEACHER.id, ["parent"]),
  ],
};
