import { AppError } from "@tarang/domain/common";
import { fileRecords, type FileKind, type FileRecord } from "@tarang/domain/files";
import { getDocuments, requireDocument, type CallerContext, type FilePolicies } from "../core";

/**
 * Returns the records of `fileKeys`, in order. Throws `forbidden` unless each is a complete upload
 * of `kind` by the caller.
 */
export async function requireOwnedFiles(
  context: CallerContext,
  fileKeys: string[],
  kind: FileKind,
): Promise<FileRecord[]> {
  const records = await getDocuments(context, fileRecords, fileKeys);
  const owned = records.filter((file) => file.ownerId === context.caller.id && file.kind === kind);
  if (owned.length !== fileKeys.length) throw new AppError("forbidden");
  return owned;
}

export async function getFileUrl(context: CallerContext, policies: FilePolicies, fileKey: string) {
  const file = await requireDocument(context, fileRecords, fileKey);
  const canRead =
    file.ownerId === context.caller.id || (await policies[file.kind]?.canRead(context, file));
  if (!canRead) throw new AppError("forbidden");
  const { mime, sizeBytes } = file;
  return {
    url: await context.services.fileStorage.createDownloadUrl({ fileKey, mime, sizeBytes }),
  };
}
