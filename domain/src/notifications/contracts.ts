import { z } from "zod";
import { defineContract, idSchema, ROLES } from "../common";

/** The most phones of one account that receive pushes. A further one replaces the oldest. */
export const MAX_PUSH_TOKEN_COUNT = 10;
const MAX_PUSH_TOKEN_LENGTH = 1000;
const MAX_MARKED_ITEM_COUNT = 25;

export const registerPushTokenContract = defineContract({
  name: "registerPushToken",
  access: ROLES,
  input: z.object({ token: z.string().min(1).max(MAX_PUSH_TOKEN_LENGTH) }),
  output: z.void(),
  errors: [],
});

export const markInboxItemsReadContract = defineContract({
  name: "markInboxItemsRead",
  access: ROLES,
  input: z.object({ itemIds: z.array(idSchema).min(1).max(MAX_MARKED_ITEM_COUNT) }),
  output: z.void(),
  errors: [],
});

export const markInboxReadContract = defineContract({
  name: "markInboxRead",
  access: ROLES,
  input: z.object({}),
  output: z.void(),
  errors: [],
});
