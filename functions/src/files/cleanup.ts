import { addDuration, AppError } from "@tarang/domain/common";
import { fileRecords, type FileRecord } from "@tarang/domain/files";
import {
  getCollection,
  getDocument,
  listDocuments,
  processEach,
  type CallerContext,
  type Change,
  type Context,
  type FilePolicies,
} from "../core";
import { pendingUploads } from "./uploads";

const MAX_FILES_PER_RUN = 100;
const GRACE_PERIOD = { days: 1 };
const RECHECK_INTERVAL = { days: 14 };
/** Longer than an upload URL lives, so no request can still be writing. */
const PARTIAL_UPLOAD_LIFETIME_HOURS = 2;

/** A kind without a policy counts as referenced, so that a missing policy loses no file. */
async function isFileReferenced(context: Context, policies: FilePolicies, file: FileRecord) {
  return (await policies[file.kind]?.isReferenced(context, file)) ?? true;
}

export async function removeFile(context: CallerContext, policies: FilePolicies, fileKey: string) {
  const file = await getDocument(context, fileRecords, fileKey);
  if (!file) return;
  if (file.ownerId !== context.caller.id) throw new AppError("forbidden");
  if (await isFileReferenced(context, policies, file)) return;
  await getCollection(context, fileRecords).doc(fileKey).delete();
}

/** Removes the bytes once neither a file record nor a pending upload has their key. */
export async function removeStoredBytes(context: Context, { id, after }: Change<object>) {
  if (after) return;
  // A completing upload moves from the first collection to the second, so this order misses none.
  const claim =
    (await getDocument(context, pendingUploads, id)) ??
    (await getDocument(context, fileRecords, id));
  if (!claim) await context.services.fileStorage.remove(id);
}

export async function removePartialUploads(context: Context): Promise<void> {
  const uploads = getCollection(context, pendingUploads);
  const cutoff = addDuration(context.getNow(), { hours: -PARTIAL_UPLOAD_LIFETIME_HOURS });
  const { docs } = await uploads.where("createdAt", "<=", cutoff).limit(MAX_FILES_PER_RUN).get();
  // The precondition spares an upload that was restarted after the query.
  await processEach(docs, ({ ref, updateTime }) => ref.delete({ lastUpdateTime: updateTime }));
}

/** Removes a file that two checks, a grace period apart, both found unreferenced. */
export async function removeUnreferencedFiles(context: Context, policies: FilePolicies) {
  const now = context.getNow();
  const records = getCollection(context, fileRecords);
  const due = await listDocuments(records.where("nextCheckAt", "<=", now).limit(MAX_FILES_PER_RUN));
  await processEach(due, async (file) => {
    const isUnreferenced = !(await isFileReferenced(context, policies, file));
    if (isUnreferenced && file.isUnreferenced) return records.doc(file.id).delete();
    const nextCheckAt = addDuration(now, isUnreferenced ? GRACE_PERIOD : RECHECK_INTERVAL);
    return records.doc(file.id).update({ isUnreferenced, nextCheckAt });
  });
}
