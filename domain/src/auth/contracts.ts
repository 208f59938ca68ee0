import { z } from "zod";
import { defineContract, idSchema, LANGUAGES, ROLES } from "../common";
import { contactSchema } from "./contact";
import { codeSchema } from "./signInCode";
import { nameSchema } from "./user";

/** Which optional providers the operator has configured. */
export interface Capabilities {
  hasSms: boolean;
  hasPush: boolean;
  hasPaymentGateway: boolean;
  hasCalls: boolean;
}

export const CODE_ERRORS = ["wrongCode", "codeExpired", "tooManyGuesses"] as const;

export const getCapabilitiesContract = defineContract({
  name: "getCapabilities",
  access: "public",
  input: z.object({}),
  output: z.custom<Capabilities>(),
  errors: [],
});

export const getServerTimeContract = defineContract({
  name: "getServerTime",
  access: "public",
  input: z.object({}),
  output: z.custom<{ now: Date }>(),
  errors: [],
});

export const requestCodeContract = defineContract({
  name: "requestCode",
  access: "public",
  input: z.object({ contact: contactSchema, language: z.enum(LANGUAGES).default("en") }),
  output: z.void(),
  errors: ["smsUnavailable", "codeNotSent"],
});

export const verifyCodeContract = defineContract({
  name: "verifyCode",
  access: "public",
  input: z.object({ contact: contactSchema, code: codeSchema }),
  output: z.custom<{ token: string }>(),
  errors: CODE_ERRORS,
});

export const getSignUpStatusContract = defineContract({
  name: "getSignUpStatus",
  access: "public",
  input: z.object({}),
  output: z.custom<{ isInvitedTeacher: boolean }>(),
  errors: [],
});

export const completeSignUpContract = defineContract({
  name: "completeSignUp",
  access: "public",
  input: z.object({ role: z.enum(ROLES), name: nameSchema, language: z.enum(LANGUAGES) }),
  output: z.void(),
  errors: ["notInvited"],
});

export const changeContactContract = defineContract({
  name: "changeContact",
  access: ROLES,
  input: z.object({ contact: contactSchema, code: codeSchema }),
  output: z.void(),
  errors: [...CODE_ERRORS, "contactInUse"],
});

export const inviteTeacherContract = defineContract({
  name: "inviteTeacher",
  access: ["teacher"],
  input: z.object({ contact: contactSchema }),
  output: z.void(),
  errors: ["contactInUse", "smsUnavailable"],
});

export const cancelInvitationContract = defineContract({
  name: "cancelInvitation",
  access: ["teacher"],
  input: z.object({ invitationId: idSchema }),
  output: z.void(),
  errors: [],
});
