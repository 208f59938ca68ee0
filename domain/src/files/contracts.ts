import { z } from "zod";
import { defineContract, idSchema } from "../common";
import { FILE_KINDS } from "./fileRecord";

const ALL_ROLES = ["student", "parent", "teacher"] as const;
const fileKeyInput = z.object({ fileKey: idSchema });

/**
 * The app picks a random `fileKey`, so a retry resumes the same upload.
 * `uploadUrl` is null if the bytes have already arrived.
 */
export const startUploadContract = defineContract({
  name: "startUpload",
  access: ALL_ROLES,
  input: fileKeyInput.extend({
    kind: z.enum(FILE_KINDS),
    mime: z.string().max(100),
    sizeBytes: z.int().min(0),
  }),
  output: z.custom<{ uploadUrl: string | null }>(),
  errors: ["imageTooLarge", "pdfTooLarge", "fileEmpty", "fileTypeUnsupported"],
});

/** Checks the stored bytes, and creates the file record. */
export const completeUploadContract = defineContract({
  name: "completeUpload",
  access: ALL_ROLES,
  input: fileKeyInput,
  output: z.void(),
  errors: ["uploadIncomplete", "notAPdf", "imageUnreadable"],
});

export const getFileUrlContract = defineContract({
  name: "getFileUrl",
  access: ALL_ROLES,
  input: fileKeyInput,
  output: z.custom<{ url: string }>(),
  errors: [],
});

/** Removes the caller's file, unless a document still refers to it. */
export const removeFileContract = defineContract({
  name: "removeFile",
  access: ALL_ROLES,
  input: fileKeyInput,
  output: z.void(),
  errors: [],
});
