import { z } from "zod";
import { defineContract, idSchema } from "../common";
import { sessionInputSchema } from "../sessions";
import { pollDraftSchema } from "./poll";

/** What a provider's client needs to connect one participant to one call. */
export interface CallCredentials {
  serverUrl: string;
  token: string;
}

/** An action of the owning teacher during a live class. */
function defineModerationContract<Input extends z.ZodType>(name: string, input: Input) {
  return defineContract({
    name,
    access: ["teacher"],
    input,
    output: z.void(),
    errors: ["sessionNotLive", "handNotRaised"],
    maxCallsPerHour: 600,
  });
}

export const getCallCredentialsContract = defineContract({
  name: "getCallCredentials",
  access: ["student", "teacher"],
  input: sessionInputSchema,
  output: z.custom<CallCredentials>(),
  errors: ["notEnrolled", "sessionNotLive", "callsUnavailable"],
});

export const admitHandContract = defineModerationContract(
  "admitHand",
  sessionInputSchema.extend({ studentId: idSchema }),
);

export const muteAllContract = defineModerationContract("muteAll", sessionInputSchema);

export const lowerAllHandsContract = defineModerationContract("lowerAllHands", sessionInputSchema);

export const setClassChatOpenContract = defineModerationContract(
  "setClassChatOpen",
  sessionInputSchema.extend({ isOpen: z.boolean() }),
);

export const deleteClassMessageContract = defineModerationContract(
  "deleteClassMessage",
  sessionInputSchema.extend({ messageId: idSchema }),
);

export const silenceStudentContract = defineModerationContract(
  "silenceStudent",
  sessionInputSchema.extend({ studentId: idSchema, isSilenced: z.boolean() }),
);

export const openPollContract = defineModerationContract(
  "openPoll",
  pollDraftSchema.extend({ sessionId: idSchema, pollId: z.string().regex(/^[A-Za-z0-9]{1,40}$/) }),
);

export const closePollContract = defineModerationContract(
  "closePoll",
  sessionInputSchema.extend({ pollId: idSchema }),
);
