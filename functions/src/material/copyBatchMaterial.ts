import { AppError, joinIds } from "@tarang/domain/common";
import { materials, MAX_MATERIAL_COUNT } from "@tarang/domain/material";
import { getCollection, listDocuments, writeInBatches, type CallerContext } from "../core";
import { requireOwnedBatch } from "../courses";

async function listOwnedMaterials(context: CallerContext, batchId: string) {
  await requireOwnedBatch(context, batchId);
  return listDocuments(getCollection(context, materials).where("batchId", "==", batchId));
}

/** A copy refers to the same stored file as its source. */
export async function copyBatchMaterial(
  context: CallerContext,
  { fromBatchId, toBatchId }: { fromBatchId: string; toBatchId: string },
) {
  const sources = await listOwnedMaterials(context, fromBatchId);
  const existing = await listOwnedMaterials(context, toBatchId);
  const copies = sources
    .map((source) => ({
      ...source,
      id: joinIds(toBatchId, source.fileKey),
      batchId: toBatchId,
      uploadId: null,
      updatedAt: context.getNow(),
    }))
    .filter(
      (copy) => !existing.some(({ id, fileKey }) => id === copy.id || fileKey === copy.fileKey),
    );
  if (existing.length + copies.length > MAX_MATERIAL_COUNT) {
    throw new AppError("materialLimitReached", { limit: MAX_MATERIAL_COUNT });
  }
  await writeInBatches(context, copies, (batch, copy) =>
    batch.set(getCollection(context, materials).doc(copy.id), copy),
  );
  return { copiedCount: copies.length };
}
