import { defineCollection } from "@tarang/domain/common";
import {
  inboxItems,
  markInboxItemsReadContract,
  markInboxReadContract,
  registerPushTokenContract,
} from "@tarang/domain/notifications";
import { SIGNED_IN } from "../support/actors";
import { buildInboxItem } from "../support/notifications/factories";

/** @type {import("../support/FeatureAccess").FeatureAccess} */
export const access = {
  collections: [
    {
      collection: inboxItems,
      document: buildInboxItem(),
      listBy: ["userId"],
      update: { isRead: true },
      allowed: { get: ["student"], list: ["student"] },
    },
    {
      collection: defineCollection("deliveredNotices"),
      document: { id: "hash", expiresAt: new Date() },
      allowed: {},
    },
  ],
  callables: [
    {
      contract: registerPushTokenContract,
      arrange: () => ({ token: "token1" }),
      allowed: SIGNED_IN,
    },
    {
      contract: markInboxItemsReadContract,
      arrange: () => ({ itemIds: ["item1"] }),
      allowed: SIGNED_IN,
    },
    { contract: markInboxReadContract, arrange: () => ({}), allowed: SIGNED_IN },
  ],
};
