import { z } from "zod";
import { idSchema, targetSchema } from "../common";

/** What a notification carries to the app. A reminder scheduled on the phone has no inbox item. */
export const pushDataSchema = z.object({ target: targetSchema, inboxItemId: idSchema.optional() });
export type PushData = z.infer<typeof pushDataSchema>;
