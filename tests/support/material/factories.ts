import { joinIds } from "@tarang/domain/common";
import { PDF_MIME } from "@tarang/domain/files";
import type { Material } from "@tarang/domain/material";
import { BATCH } from "../factories";

export function buildMaterial(fields: Partial<Material> = {}, batch = BATCH): Material {
  const fileKey = fields.fileKey ?? "file1";
  return {
    id: joinIds(batch.id, fileKey),
    batchId: batch.id,
    teacherId: batch.teacherId,
    chapter: "Rotational motion",
    title: "Rolling notes",
    fileKey,
    mime: PDF_MIME,
    sizeBytes: 1000,
    uploadId: "upload1",
    updatedAt: new Date(),
    ...fields,
  };
}
