import { AppError, joinIds } from "@tarang/domain/common";
import {
  materials,
  MAX_MATERIAL_COUNT,
  type addMaterialsContract,
  type Material,
} from "@tarang/domain/material";
import { zipWith } from "es-toolkit";
import type { z } from "zod";
import { getCollection, listDocuments, runTransaction, type CallerContext } from "../core";
import { requireOwnedBatch } from "../courses";
import { requireOwnedFiles } from "../files";

type MaterialContent = Omit<Material, "id" | "batchId" | "teacherId" | "updatedAt">;

function queryMaterials(context: CallerContext, batchId: string) {
  return getCollection(context, materials).where("batchId", "==", batchId);
}

/** Adds all of `contents` that the batch lacks, or none if they do not fit. Resolves to their count. */
async function addMissingMaterials(
  context: CallerContext,
  batchId: string,
  contents: MaterialContent[],
): Promise<number> {
  const { teacherId } = await requireOwnedBatch(context, batchId);
  const candidates = contents.map((content) => ({
    ...content,
    id: joinIds(batchId, content.fileKey),
    batchId,
    teacherId,
    updatedAt: context.getNow(),
  }));
  return runTransaction(context, async (transaction) => {
    const { docs } = await transaction.get(queryMaterials(context, batchId));
    const existing = docs.map((document) => document.data());
    const missing = candidates.filter(
      (added) => !existing.some(({ id, fileKey }) => id === added.id || fileKey === added.fileKey),
    );
    if (existing.length + missing.length > MAX_MATERIAL_COUNT) {
      throw new AppError("materialLimitReached", { limit: MAX_MATERIAL_COUNT });
    }
    for (const material of missing) {
      transaction.set(getCollection(context, materials).doc(material.id), material);
    }
    return missing.length;
  });
}

export async function addMaterials(
  context: CallerContext,
  { batchId, uploadId, chapter, files }: z.output<typeof addMaterialsContract.input>,
): Promise<void> {
  const fileKeys = files.map(({ fileKey }) => fileKey);
  const records = await requireOwnedFiles(context, fileKeys, "material");
  const contents = zipWith(files, records, (file, { mime, sizeBytes }) => ({
    ...file,
    mime,
    sizeBytes,
    chapter,
    uploadId,
  }));
  await addMissingMaterials(context, batchId, contents);
}

/** A copy refers to the same stored file as its source. */
export async function copyBatchMaterial(
  context: CallerContext,
  { fromBatchId, toBatchId }: { fromBatchId: string; toBatchId: string },
) {
  await requireOwnedBatch(context, fromBatchId);
  const sources = await listDocuments(queryMaterials(context, fromBatchId));
  const copies = sources.map((source) => ({ ...source, uploadId: null }));
  return { copiedCount: await addMissingMaterials(context, toBatchId, copies) };
}
