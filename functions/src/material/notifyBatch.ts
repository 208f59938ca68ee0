import { addDuration, joinIds } from "@tarang/domain/common";
import { materials, type Material } from "@tarang/domain/material";
import { getCollection, listDocuments, type Change, type Context } from "../core";
import { listActiveStudentIds } from "../courses";
import { notifyUsers } from "../notifications";
import { describeNewMaterial, describeReplacedMaterial } from "./notices";

const MAX_NOTICE_AGE_HOURS = 24;

/** The files of one upload arrive in one commit, and share one notice. */
export async function notifyBatch(context: Context, { before, after }: Change<Material>) {
  if (!after?.uploadId || after.uploadId === before?.uploadId) return;
  const { batchId, uploadId, updatedAt } = after;
  if (updatedAt < addDuration(context.getNow(), { hours: -MAX_NOTICE_AGE_HOURS })) return;

  const uploaded = await listDocuments(
    getCollection(context, materials)
      .where("batchId", "==", batchId)
      .where("uploadId", "==", uploadId),
  );
  const [first] = uploaded;
  if (!first) return;
  await notifyUsers(
    context,
    {
      id: joinIds("material", batchId, uploadId),
      category: "material",
      text: before ? describeReplacedMaterial(first) : describeNewMaterial(first, uploaded.length),
      target:
        uploaded.length > 1
          ? { name: "Batch", params: { batchId, tab: "material" } }
          : { name: "Material", params: { materialId: first.id } },
    },
    () => listActiveStudentIds(context, batchId),
  );
}
