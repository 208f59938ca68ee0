import { z } from "zod";
import { defineContract, idSchema } from "../common";
import { testContentSchema } from "../online-tests";

export const MAX_IMPORT_BYTES = 1024 * 1024;

/** Publishes `content` under the draft's id. It carries the content, so an unsent save cannot be missed. */
export const publishDraftContract = defineContract({
  name: "publishDraft",
  access: ["teacher"],
  input: z.object({ testId: idSchema, batchId: idSchema, content: testContentSchema }),
  /** If `wasPublished`, an earlier call succeeded and `content` was not applied. */
  output: z.custom<{ wasPublished: boolean }>(),
  errors: ["closingTimePassed", "paperTooLarge"],
  maxCallsPerHour: 60,
});

/** Copies every draft and uncancelled test as a draft. A test that was already copied is skipped. */
export const copyBatchTestsContract = defineContract({
  name: "copyBatchTests",
  access: ["teacher"],
  input: z
    .object({ fromBatchId: idSchema, toBatchId: idSchema })
    .refine(({ fromBatchId, toBatchId }) => fromBatchId !== toBatchId),
  output: z.custom<{ copiedCount: number }>(),
  errors: [],
  maxCallsPerHour: 60,
});

export interface Worksheet {
  name: string;
  rows: string[][];
}

/** Returns the cells of an .xlsx file as text. */
export const readWorkbookContract = defineContract({
  name: "readWorkbook",
  access: ["teacher"],
  input: z.object({
    bytes: z.custom<Uint8Array>(
      (value) => ArrayBuffer.isView(value) && value.byteLength <= MAX_IMPORT_BYTES,
    ),
  }),
  output: z.custom<Worksheet[]>(),
  errors: ["spreadsheetUnreadable"],
  maxCallsPerHour: 60,
});
