import {
  getAssignmentProgressContract,
  listStudentAssignmentsContract,
  submissions,
  submitAssignmentContract,
} from "@tarang/domain/assignments";
import type { Attachment } from "@tarang/domain/files";
import { mapQuery, useAction, useLiveDocument, useLiveList } from "../../../lib/query";
import { useServices } from "../../../services";
import { useAccount } from "../../auth";

const MAX_LISTED_SUBMISSION_COUNT = 400;

export function useSubmission(submissionId: string) {
  return useLiveDocument(submissions, submissionId);
}

/** The signed-in student's submission, or null. It is a list query, since absence is normal. */
export function useOwnSubmission(assignmentId: string) {
  const query = useLiveList({
    collection: submissions,
    where: [
      ["studentId", "==", useAccount().userId],
      ["assignmentId", "==", assignmentId],
    ],
  });
  return mapQuery(query, ([submission]) => submission ?? null);
}

/** The signed-in student's submissions in a batch: at most one per assignment. */
export function useOwnBatchSubmissions(batchId: string) {
  return useLiveList({
    collection: submissions,
    where: [
      ["studentId", "==", useAccount().userId],
      ["batchId", "==", batchId],
    ],
    orderBy: [["dueAt", "desc"]],
    limit: MAX_LISTED_SUBMISSION_COUNT,
  });
}

export function useSubmitAssignment(
  assignmentId: string,
  uploadFiles: () => Promise<Attachment[]>,
) {
  const { callFunction } = useServices();
  return useAction(
    async (comment: string) => {
      const attachments = await uploadFiles();
      return callFunction(submitAssignmentContract, { assignmentId, attachments, comment });
    },
    {
      invalidates: [listStudentAssignmentsContract, getAssignmentProgressContract],
      isErrorShownInline: true,
    },
  );
}
