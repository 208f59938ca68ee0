import {
  inboxItems,
  markInboxItemsReadContract,
  markInboxReadContract,
  registerPushTokenContract,
} from "@tarang/domain/notifications";
import { defineCallable, defineUserData, type Feature } from "../core";
import { deleteExpiredInboxItems, markInboxItemsRead, markInboxRead } from "./inbox";
import { registerPushToken } from "./pushTokens";

export { notifyUsers, reviseNotice, withdrawNotice, type Notice } from "./notifyUsers";

export const notificationsFeature: Feature = {
  callables: [
    defineCallable(registerPushTokenContract, registerPushToken),
    defineCallable(markInboxItemsReadContract, markInboxItemsRead),
    defineCallable(markInboxReadContract, markInboxRead),
  ],
  jobs: { deleteExpiredInboxItems },
  userData: [
    defineUserData({
      collection: inboxItems,
      idField: "userId",
      isExported: true,
      onPurge: "delete",
    }),
    defineUserData({
      collection: inboxItems,
      idField: "subjectUserId",
      isExported: false,
      onPurge: "delete",
    }),
  ],
};
