import { AppError, SYLLABUS_CHAPTERS } from "@tarang/domain/common";
import {
  addMaterialsContract,
  materials,
  MAX_MATERIAL_COUNT,
  type Material,
  type MaterialDestination,
  type MaterialDetails,
} from "@tarang/domain/material";
import { difference } from "es-toolkit/array/difference";
import { uniq } from "es-toolkit/array/uniq";
import { serverTimestamp } from "firebase/firestore";
import type { AttachmentDrafts } from "../../../components/attachments";
import { useCountedCommit } from "../../../lib/countedCommit";
import { useNewId } from "../../../lib/newId";
import { useAction, useLiveDocument, useLiveList } from "../../../lib/query";
import { reportError } from "../../../lib/reportError";
import { deleteDocument, updateDocument, useServices, type ListQuery } from "../../../services";

function queryBatchMaterials(batchId: string): ListQuery<Material> {
  return { collection: materials, where: [["batchId", "==", batchId]], limit: MAX_MATERIAL_COUNT };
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

/** `titles` follow the order of the drafts. A retry adds no file twice. */
export function useUploadMaterials(drafts: AttachmentDrafts) {
  const { database, callFunction } = useServices();
  const uploadId = useNewId();

  return useAction(async (upload: MaterialDestination & { titles: string[] }) => {
    const { batchIds, chapter, titles } = upload;
    // The server checks this too, but only after the files have been uploaded.
    const counts = await Promise.all(
      batchIds.map((id) => database.getCount(queryBatchMaterials(id))),
    );
    if (Math.max(...counts) + titles.length > MAX_MATERIAL_COUNT) {
      throw new AppError("materialLimitReached", { limit: MAX_MATERIAL_COUNT });
    }
    const files = (await drafts.uploadAll()).map(({ fileKey, name }, index) => ({
      fileKey,
      title: titles[index] ?? name,
    }));
    for (const batchId of batchIds) {
      await callFunction(addMaterialsContract, { batchId, uploadId, chapter, files });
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
  const { mediaStore } = useServices();
  const commitCounted = useCountedCommit("materialFile");
  return useAction(async () => {
    const [file] = await drafts.uploadAll();
    if (!file) throw new AppError("fileMissing");
    const { fileKey, mime, sizeBytes } = file;
    const fields = { fileKey, mime, sizeBytes, uploadId: fileKey, updatedAt: serverTimestamp() };
    await commitCounted(material.id, updateDocument(materials, material.id, fields));
    // If this fails, the cleanup job removes the old file later.
    mediaStore.remove(material.fileKey).catch(reportError);
  });
}

/** `onSuccess` runs even if the removal has already unmounted the caller. */
export function useRemoveMaterial(onSuccess: () => void) {
  const { database, mediaStore } = useServices();
  return useAction(
    async (material: Material) => {
      await database.commit(deleteDocument(materials, material.id));
      mediaStore.remove(material.fileKey).catch(reportError);
    },
    { onSuccess },
  );
}
