import { z } from "zod";
import type { ParentLink } from "../auth";
import { defineContract, idSchema } from "../common";
import { linkCodeSchema } from "./linkCode";

export const getLinkCodeContract = defineContract({
  name: "getLinkCode",
  access: ["student"],
  input: z.object({}),
  output: z.custom<{ code: string }>(),
  errors: [],
});

export const regenerateLinkCodeContract = defineContract({
  name: "regenerateLinkCode",
  access: ["student"],
  input: z.object({}),
  output: z.custom<{ code: string }>(),
  errors: [],
  maxCallsPerHour: 20,
});

export const linkWardContract = defineContract({
  name: "linkWard",
  access: ["parent"],
  input: z.object({ code: linkCodeSchema }),
  output: z.custom<ParentLink>(),
  errors: ["wrongLinkCode", "tooManyParents", "tooManyWards"],
});

export const unlinkParentContract = defineContract({
  name: "unlinkParent",
  access: ["student", "parent"],
  input: z.object({ parentId: idSchema, studentId: idSchema }),
  output: z.void(),
  errors: [],
});
