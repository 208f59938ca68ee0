import {
  assignments,
  isLate,
  submissions,
  type submitAssignmentContract,
} from "@tarang/domain/assignments";
import { AppError, joinIds } from "@tarang/domain/common";
import { isEqual } from "es-toolkit";
import type { z } from "zod";
import { getCollection, requireInTransaction, runTransaction, type CallerContext } from "../core";
import { requireActiveEnrollment } from "../courses";
import { requireOwnedFiles } from "../files";

export async function submitAssignment(
  context: CallerContext,
  { assignmentId, attachments, comment }: z.output<typeof submitAssignmentContract.input>,
): Promise<{ late: boolean }> {
  const submittedAt = context.getNow();
  const { caller } = context;
  const fileKeys = attachments.map(({ fileKey }) => fileKey);
  const reference = getCollection(context, submissions).doc(joinIds(assignmentId, caller.id));
  return runTransaction(context, async (transaction) => {
    // Read in the transaction, so that a concurrent extension or deletion sees this submission.
    const assignment = await requireInTransaction(context, transaction, assignments, assignmentId);
    const enrollment = await requireActiveEnrollment(context, assignment.batchId);
    await requireOwnedFiles(context, fileKeys, "submission");

    const existing = (await transaction.get(reference)).data();
    // A retry changes nothing, so it cannot turn a submission that was on time into a late one.
    if (existing?.comment === comment && isEqual(existing.attachments, attachments)) {
      return { late: existing.late };
    }
    if (existing?.status === "graded") throw new AppError("submissionGraded");

    const late = isLate(submittedAt, assignment.dueAt);
    transaction.set(reference, {
      id: reference.id,
      assignmentId,
      assignmentTitle: assignment.title,
      dueAt: assignment.dueAt,
      maxMarks: assignment.maxMarks,
      batchId: assignment.batchId,
      batchName: enrollment.batchName,
      teacherId: assignment.teacherId,
      studentId: caller.id,
      studentName: caller.name,
      attachments,
      corrections: [],
      fileKeys,
      comment,
      submittedAt,
      late,
      status: "submitted",
      marks: null,
      feedback: null,
      gradedAt: null,
    });
    return { late };
  });
}
