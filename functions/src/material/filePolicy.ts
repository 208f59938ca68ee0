import { joinIds } from "@tarang/domain/common";
import { enrollments } from "@tarang/domain/courses";
import type { FileRecord } from "@tarang/domain/files";
import { materials } from "@tarang/domain/material";
import { getCollection, getDocuments, listDocuments, type Context, type FilePolicy } from "../core";

function queryReferences(context: Context, file: FileRecord) {
  return getCollection(context, materials)
    .where("fileKey", "==", file.id)
    .where("teacherId", "==", file.ownerId);
}

/** A material file is for the active students of any batch that has it. */
export const materialFilePolicy: FilePolicy = {
  async canRead(context, file) {
    const references = await listDocuments(queryReferences(context, file));
    const enrollmentIds = references.map(({ batchId }) => joinIds(batchId, context.caller.id));
    const callerEnrollments = await getDocuments(context, enrollments, enrollmentIds);
    return callerEnrollments.some(({ status }) => status === "active");
  },
  isReferenced: async (context, file) =>
    !(await queryReferences(context, file).limit(1).get()).empty,
};
