import { z } from "zod";
import { defineContract, idSchema } from "../common";
import {
  meetingLinkFormSchema,
  seriesScopeSchema,
  sessionDetailsSchema,
  sessionPlanSchema,
} from "./schedule";

export const sessionInputSchema = z.object({ sessionId: idSchema });

const SCHEDULE_ERRORS = ["sessionInPast", "sessionAfterBatchEnd", "meetingLinkRequired"] as const;

/** `meetingUrl` is null for a class that runs in the app. */
const entrySchema = z.custom<{ meetingUrl: string | null }>();

export const scheduleSessionsContract = defineContract({
  name: "scheduleSessions",
  access: ["teacher"],
  /** A repeated `requestId` creates nothing more. */
  input: sessionPlanSchema.extend({ requestId: z.string().regex(/^[A-Za-z0-9]{1,40}$/) }),
  output: z.custom<{ sessionIds: string[]; isRepetition: boolean }>(),
  errors: [...SCHEDULE_ERRORS, "seriesEmpty", "seriesTooLong"],
});

export const updateSessionContract = defineContract({
  name: "updateSession",
  access: ["teacher"],
  input: sessionDetailsSchema.extend({ sessionId: idSchema, scope: seriesScopeSchema }),
  output: z.void(),
  errors: [...SCHEDULE_ERRORS, "sessionAlreadyStarted"],
  maxCallsPerHour: 200,
});

export const changeMeetingLinkContract = defineContract({
  name: "changeMeetingLink",
  access: ["teacher"],
  input: meetingLinkFormSchema.extend({ sessionId: idSchema }),
  output: z.void(),
  errors: ["sessionNotLive"],
  maxCallsPerHour: 200,
});

export const cancelSessionContract = defineContract({
  name: "cancelSession",
  access: ["teacher"],
  input: sessionInputSchema.extend({ scope: seriesScopeSchema }),
  output: z.void(),
  errors: ["sessionAlreadyStarted"],
  maxCallsPerHour: 200,
});

export const startSessionContract = defineContract({
  name: "startSession",
  access: ["teacher"],
  input: sessionInputSchema,
  output: entrySchema,
  errors: ["sessionNotOpen", "sessionOver"],
});

export const endSessionContract = defineContract({
  name: "endSession",
  access: ["teacher"],
  input: sessionInputSchema,
  output: z.void(),
  errors: ["sessionNotLive"],
});

export const joinSessionContract = defineContract({
  name: "joinSession",
  access: ["student"],
  input: sessionInputSchema,
  output: entrySchema,
  errors: ["notEnrolled", "sessionNotOpen", "sessionOver"],
});

export const correctAttendanceContract = defineContract({
  name: "correctAttendance",
  access: ["teacher"],
  input: sessionInputSchema.extend({ studentId: idSchema, isPresent: z.boolean() }),
  output: z.void(),
  errors: [],
});

export const confirmAttendanceContract = defineContract({
  name: "confirmAttendance",
  access: ["teacher"],
  input: sessionInputSchema,
  output: z.void(),
  errors: [],
  maxCallsPerHour: 200,
});
