import { z } from "zod";
import { defineContract, idSchema } from "../common";

const MAX_LINK_LENGTH = 2000;

export const recordingLinkSchema = z.object({
  url: z
    .string()
    .trim()
    .min(1)
    .max(MAX_LINK_LENGTH)
    .pipe(
      z.url({ protocol: /^https$/, hostname: z.regexes.domain, error: "invalidRecordingLink" }),
    ),
});

/** Attaches a link to a video file or stream, in place of any earlier recording. */
export const attachRecordingContract = defineContract({
  name: "attachRecording",
  access: ["teacher"],
  input: recordingLinkSchema.extend({ sessionId: idSchema }),
  output: z.void(),
  errors: ["classNotEnded"],
  maxCallsPerHour: 200,
});

export const removeRecordingContract = defineContract({
  name: "removeRecording",
  access: ["teacher"],
  input: z.object({ sessionId: idSchema }),
  output: z.void(),
  errors: ["classNotEnded"],
});

/** A provider's URL expires, so the player asks again when it stops working. */
export const getPlaybackUrlContract = defineContract({
  name: "getPlaybackUrl",
  access: ["student", "teacher"],
  input: z.object({ sessionId: idSchema }),
  output: z.custom<{ url: string }>(),
  errors: ["notEnrolled", "noRecording"],
});
