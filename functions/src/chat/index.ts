import { parentLinks, users } from "@tarang/domain/auth";
import {
  chatMessages,
  chatReadMarkers,
  chatThreads,
  listChatContactsContract,
  openChatThreadContract,
  type ChatRole,
} from "@tarang/domain/chat";
import { defineCallable, defineTrigger, defineUserData, type Feature } from "../core";
import { handleMessageWrite, handleReadMarkerWrite } from "./activity";
import { listChatContacts } from "./contacts";
import { chatFilePolicy } from "./filePolicy";
import { openChatThread, removeThreadsOfDeletedUser, updateThreadWards } from "./threads";

/** A conversation is purged whole with either member's account. */
function listMemberData(role: ChatRole) {
  const member = { idField: `${role}Id`, onPurge: "delete" } as const;
  return [
    defineUserData({
      ...member,
      collection: chatThreads,
      nameField: `${role}Name`,
      isExported: true,
    }),
    defineUserData({ ...member, collection: chatMessages, isExported: true }),
    defineUserData({ ...member, collection: chatReadMarkers, isExported: false }),
  ];
}

export const chatFeature: Feature = {
  callables: [
    defineCallable(listChatContactsContract, listChatContacts),
    defineCallable(openChatThreadContract, openChatThread),
  ],
  triggers: [
    defineTrigger(chatMessages, handleMessageWrite),
    defineTrigger(chatReadMarkers, handleReadMarkerWrite),
    defineTrigger(parentLinks, updateThreadWards),
    defineTrigger(users, removeThreadsOfDeletedUser),
  ],
  userData: [
    ...listMemberData("parent"),
    ...listMemberData("teacher"),
    defineUserData({
      collection: chatThreads,
      idField: "studentId",
      nameField: "studentName",
      isExported: false,
      onPurge: "anonymize",
    }),
  ],
  filePolicies: { chat: chatFilePolicy },
};
