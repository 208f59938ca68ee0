import { z } from "zod";
import { defineContract, idSchema } from "../common";

export interface ChatContact {
  id: string;
  name: string;
}

/** For a teacher, the student's parents; for a parent, the ward's teachers. */
export const listChatContactsContract = defineContract({
  name: "listChatContacts",
  access: ["parent", "teacher"],
  input: z.object({ studentId: idSchema }),
  output: z.custom<ChatContact[]>(),
  errors: [],
});

/** Creates the pair's thread unless it exists. */
export const openChatThreadContract = defineContract({
  name: "openChatThread",
  access: ["parent", "teacher"],
  input: z.object({ studentId: idSchema, contactId: idSchema }),
  output: z.custom<{ threadId: string }>(),
  errors: [],
});
