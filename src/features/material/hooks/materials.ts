import { AppError, joinIds, SYLLABUS_CHAPTERS } from "@tarang/domain/common";
import type { Attachment } from "@tarang/domain/files";
import {
  materials,
  MAX_MATERIAL_COUNT,
  type Material,
  type MaterialDestination,
  type MaterialDetails,
} from "@tarang/domain/material";
import { difference, uniq } from "es-toolkit";
import { serverTimestamp } from "firebase/firestore";
import { useState } from "react";
import type { AttachmentDrafts } from "../../../components/attachments";
import { useAction, useLiveDocument, useLiveList } from "../../../lib/query";
import { reportError } from "../../../lib/reportError";
import {
  deleteDocument,
  setDocument,
  updateDocument,
  useServices,
  type ListQuery,
} from "../../../services";
import { useAccount } from "../../auth";

function queryBatchMaterials(batchId: string): ListQuery<Material> {
  return { collection: materials, where: [["batchId", "==", batchId]], limit: MAX_MATERIAL_COUNT };
}

function toFileFields({ fileKey, mime, sizeBytes }: Attachment, uploadId: string) {
  return { fileKey, mime, sizeBytes, uploadId, updatedAt: serverTimestamp() };
}

export function useMaterials(batchId: string | null) {
  return useLiveList(batchId === null ? null : queryBatchMaterials(batchId));
}

export function useMaterial(materialId: string) {
  return useLiveDocument(materials, materialId);
}

/** The batch's chapters that are not in the syllabus. */
export function useOwnChapters(batchId: string | null): string[] {
  const chapters = (useMaterials(batchId).data ?? []).map(({ chapter }) => chapter);
  return difference(uniq(chapters), SYLLABUS_CHAPTERS);
}

/** `titles` follow the order of the drafts. A retry writes the same documents again. */
export function useUploadMaterials(drafts: AttachmentDrafts) {
  const { database } = useServices();
  const { userId } = useAccount();
  const [uploadId] = useState(() => database.createId());

  return useAction(async (upload: MaterialDestination & { titles: string[] }) => {
    const { batchIds, chapter, titles } = upload;
    const counts = await Promise.all(
      batchIds.map((id) => database.getCount(queryBatchMaterials(id))),
    );
    if (Math.max(...counts) + titles.length > MAX_MATERIAL_COUNT) {
      throw new AppError("materialLimitReached", { limit: MAX_MATERIAL_COUNT });
    }
    const files = await drafts.uploadAll();
    // One commit per batch stays within the rules' limit on lookups.
    for (const batchId of batchIds) {
      const writes = files.map((file, index) =>
        setDocument(materials, joinIds(batchId, file.fileKey), {
          ...toFileFields(file, uploadId),
          batchId,
          teacherId: userId,
          chapter,
          title: titles[index] ?? file.name,
        }),
      );
      await database.commit(...writes);
    }
  });
}

export function useUpdateMaterial(materialId: string) {
  const { database } = useServices();
  return useAction((details: MaterialDetails) =>
    database.commit(updateDocument(materials, materialId, details)),
  );
}

export function useReplaceMaterialFile(material: Material, drafts: AttachmentDrafts) {
  const { database, mediaStore } = useServices();
  return useAction(async () => {
    const [file] = await drafts.uploadAll();
    if (!file) throw new AppError("fileMissing");
    await database.commit(updateDocument(materials, material.id, toFileFields(file, file.fileKey)));
    // If this fails, the cleanup job removes the old file later.
    mediaStore.remove(material.fileKey).catch(reportError);
  });
}

/** `onRemoved` runs even if the removal has already unmounted the caller. */
export function useRemoveMaterial(onRemoved: () => void) {
  const { database, mediaStore } = useServices();
  return useAction(async (material: Material) => {
    await database.commit(deleteDocument(materials, material.id));
    mediaStore.remove(material.fileKey).catch(reportError);
    onRemoved();
  });
}
