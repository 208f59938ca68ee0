import { z } from "zod";
import { CODE_ERRORS, codeSchema } from "../auth";
import { defineContract, ROLES } from "../common";

export const PURGE_DELAY_DAYS = 7;

export const requestDeletionContract = defineContract({
  name: "requestDeletion",
  access: ROLES,
  input: z.object({ contactKind: z.enum(["phone", "email"]), code: codeSchema }),
  output: z.void(),
  errors: CODE_ERRORS,
});

export const exportMyDataContract = defineContract({
  name: "exportMyData",
  access: ROLES,
  input: z.object({}),
  output: z.custom<{ json: string }>(),
  errors: ["exportTooLarge"],
});
