import { assignments, submissions } from "@tarang/domain/assignments";
import type { FileRecord } from "@tarang/domain/files";
import { getCollection, listDocuments, type Context, type FilePolicies } from "../core";
import { findActiveEnrollment } from "../courses";

async function listAssignmentsWithFile(context: Context, file: FileRecord) {
  const query = getCollection(context, assignments).where("fileKeys", "array-contains", file.id);
  return (await listDocuments(query)).filter(({ teacherId }) => teacherId === file.ownerId);
}

/** The handlers that write `fileKeys` have checked each file's owner. */
function listSubmissionsWithFile(context: Context, file: FileRecord) {
  return listDocuments(
    getCollection(context, submissions).where("fileKeys", "array-contains", file.id),
  );
}

export const assignmentFilePolicies: FilePolicies = {
  assignmentBrief: {
    async canRead(context, file) {
      const matches = await listAssignmentsWithFile(context, file);
      const enrollments = await Promise.all(
        matches.map(({ batchId }) => findActiveEnrollment(context, batchId, context.caller.id)),
      );
      return enrollments.some((enrollment) => enrollment !== null);
    },
    isReferenced: async (context, file) =>
      (await listAssignmentsWithFile(context, file)).length > 0,
  },
  submission: {
    canRead: async (context, file) =>
      (await listSubmissionsWithFile(context, file)).some(({ studentId, teacherId }) =>
        [studentId, teacherId].includes(context.caller.id),
      ),
    isReferenced: async (context, file) =>
      (await listSubmissionsWithFile(context, file)).length > 0,
  },
};
