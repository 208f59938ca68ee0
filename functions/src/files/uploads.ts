import {
  addDuration,
  AppError,
  defineCollection,
  type ErrorCode,
  type Role,
} from "@tarang/domain/common";
import {
  assertUploadAllowed,
  fileRecords,
  isPdf,
  type FileKind,
  type FileRecord,
  type startUploadContract,
} from "@tarang/domain/files";
import { filetypemime } from "magic-bytes.js";
import type { z } from "zod";
import {
  consumeRateLimit,
  getCollection,
  getDocument,
  runTransaction,
  type CallerContext,
} from "../core";
import type { FileMetadata } from "../services/FileStorage";

/** An upload that has started and is not yet verified. The id is the `fileKey`. */
type PendingUpload = Omit<FileRecord, "nextCheckAt" | "isUnreferenced">;

export const pendingUploads = defineCollection<PendingUpload>("pendingUploads");

const UPLOADER_ROLES: Record<FileKind, Role[]> = {
  material: ["teacher"],
  assignmentBrief: ["teacher"],
  question: ["teacher"],
  submission: ["student", "teacher"],
  doubt: ["student", "teacher"],
  chat: ["parent", "teacher"],
};
const IMAGE_ONLY_KINDS: FileKind[] = ["question", "doubt", "chat"];
const MAX_DAILY_UPLOAD_COUNTS: Record<Role, number> = { student: 150, parent: 100, teacher: 2000 };

type StartUploadInput = z.output<typeof startUploadContract.input>;

/** Claims `fileKey` for the caller. Resolves to false if the upload is already complete. */
function claimFileKey(context: CallerContext, { fileKey, ...file }: StartUploadInput) {
  const recordReference = getCollection(context, fileRecords).doc(fileKey);
  const pendingReference = getCollection(context, pendingUploads).doc(fileKey);
  const ownerId = context.caller.id;
  return runTransaction(context, async (transaction) => {
    const record = (await transaction.get(recordReference)).data();
    const claim = record ?? (await transaction.get(pendingReference)).data();
    if (claim && claim.ownerId !== ownerId) throw new AppError("forbidden");
    if (claim && (claim.mime !== file.mime || claim.sizeBytes !== file.sizeBytes)) {
      throw new AppError("invalidInput", { paths: "mime, sizeBytes" });
    }
    if (record) return false;
    transaction.set(pendingReference, {
      ...file,
      id: fileKey,
      ownerId,
      createdAt: context.getNow(),
    });
    return true;
  });
}

export async function startUpload(context: CallerContext, input: StartUploadInput) {
  const { caller, services } = context;
  if (!UPLOADER_ROLES[input.kind].includes(caller.role)) throw new AppError("forbidden");
  assertUploadAllowed(input);
  if (isPdf(input) && IMAGE_ONLY_KINDS.includes(input.kind)) {
    throw new AppError("fileTypeUnsupported");
  }
  const maxCount = MAX_DAILY_UPLOAD_COUNTS[caller.role];
  await consumeRateLimit(context, { name: "upload", maxCount, windowMin: 24 * 60 }, caller.id);

  const isPending = await claimFileKey(context, input);
  if (!isPending || (await services.fileStorage.readMetadata(input.fileKey))) {
    return { uploadUrl: null };
  }
  return { uploadUrl: await services.fileStorage.createUploadUrl(input) };
}

/** The error code for stored bytes that differ from what was declared, or null if they match. */
function findMismatch(declared: PendingUpload, stored: FileMetadata): ErrorCode | null {
  if (stored.sizeBytes !== declared.sizeBytes) return "uploadIncomplete";
  if (filetypemime([...stored.header]).includes(declared.mime)) return null;
  return isPdf(declared) ? "notAPdf" : "imageUnreadable";
}

export async function completeUpload(context: CallerContext, { fileKey }: { fileKey: string }) {
  const pending = await getDocument(context, pendingUploads, fileKey);
  const claim = pending ?? (await getDocument(context, fileRecords, fileKey));
  if (claim?.ownerId !== context.caller.id) throw new AppError("notFound");
  if (!pending) return;

  const { fileStorage } = context.services;
  const stored = await fileStorage.readMetadata(fileKey);
  if (!stored) throw new AppError("uploadIncomplete");
  const mismatchCode = findMismatch(pending, stored);
  if (mismatchCode) {
    await fileStorage.remove(fileKey);
    throw new AppError(mismatchCode);
  }

  await context.firestore
    .batch()
    .set(getCollection(context, fileRecords).doc(fileKey), {
      ...pending,
      nextCheckAt: addDuration(context.getNow(), { days: 1 }),
      isUnreferenced: false,
    })
    .delete(getCollection(context, pendingUploads).doc(fileKey))
    .commit();
}
