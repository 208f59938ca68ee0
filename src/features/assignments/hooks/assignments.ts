import {
  assignments,
  getAssignmentReminderTime,
  submissions,
  type Assignment,
  type AssignmentDetails,
} from "@tarang/domain/assignments";
import type { Attachment } from "@tarang/domain/files";
import { isEqual } from "es-toolkit/predicate/isEqual";
import { serverTimestamp } from "firebase/firestore";
import { useCountedCommit } from "../../../lib/countedCommit";
import { useCreateOnce } from "../../../lib/createOnce";
import { useNewId } from "../../../lib/newId";
import { useAction, useLiveDocument, useLivePagedList } from "../../../lib/query";
import { getServerNow } from "../../../lib/serverClock";
import { deleteDocument, updateDocument, useServices } from "../../../services";
import { useAccount } from "../../auth";

export function useAssignment(assignmentId: string | null) {
  return useLiveDocument(assignments, assignmentId);
}

/** Latest due time first. */
export function useBatchAssignments(batchId: string) {
  return useLivePagedList({
    collection: assignments,
    where: [["batchId", "==", batchId]],
    orderBy: [["dueAt", "desc"]],
  });
}

/** Creates an assignment, or updates `existing`. A retry writes the same document. */
export function useSaveAssignment(
  existing: Assignment | null,
  uploadFiles: () => Promise<Attachment[]>,
) {
  const { userId } = useAccount();
  const createOnce = useCreateOnce("assignment");
  const commitCounted = useCountedCommit("assignment");
  const newId = useNewId();
  return useAction(
    async ({ batchId, ...details }: AssignmentDetails) => {
      const attachments = await uploadFiles();
      const content = {
        ...details,
        attachments,
        fileKeys: attachments.map((file) => file.fileKey),
      };
      const remindAt = getAssignmentReminderTime(details.dueAt, getServerNow());
      if (existing) {
        const patch = isEqual(existing.dueAt, details.dueAt) ? content : { ...content, remindAt };
        await commitCounted(existing.id, updateDocument(assignments, existing.id, patch));
        return { isRepetition: false };
      }
      const editableFields = { ...content, remindAt };
      const fixedFields = {
        batchId,
        teacherId: userId,
        hasGrades: false,
        createdAt: serverTimestamp(),
      };
      const isRepetition = await createOnce(
        assignments,
        newId,
        { ...editableFields, ...fixedFields },
        editableFields,
      );
      return { isRepetition };
    },
    { isErrorShownInline: true },
  );
}

export function useDeleteAssignment(onSuccess: () => void) {
  const { database } = useServices();
  return useAction(
    (assignmentId: string) => database.commit(deleteDocument(assignments, assignmentId)),
    { invalidates: [submissions], onSuccess },
  );
}
