import {
  assignments,
  createMarksSchema,
  submissions,
  type gradeSubmissionContract,
} from "@tarang/domain/assignments";
import { AppError } from "@tarang/domain/common";
import { isEqual, pick } from "es-toolkit";
import type { z } from "zod";
import { getCollection, requireInTransaction, runTransaction, type CallerContext } from "../core";
import { requireOwnedFiles } from "../files";

export async function gradeSubmission(
  context: CallerContext,
  input: z.output<typeof gradeSubmissionContract.input>,
): Promise<void> {
  const { submissionId, marks, corrections } = input;
  const grade = { marks, corrections, feedback: input.feedback || null };
  const correctionKeys = corrections.map(({ fileKey }) => fileKey);
  await requireOwnedFiles(context, correctionKeys, "submission");

  await runTransaction(context, async (transaction) => {
    const submission = await requireInTransaction(context, transaction, submissions, submissionId);
    if (submission.teacherId !== context.caller.id) throw new AppError("forbidden");
    if (!isEqual(submission.submittedAt, input.submittedAt)) {
      throw new AppError("submissionReplaced");
    }
    const originalKeys = submission.attachments.map(({ fileKey }) => fileKey);
    if (corrections.some(({ originalKey }) => !originalKeys.includes(originalKey))) {
      throw new AppError("invalidInput", { paths: "corrections" });
    }

    const { assignmentId } = submission;
    const { maxMarks, hasGrades } = await requireInTransaction(
      context,
      transaction,
      assignments,
      assignmentId,
    );
    if (!createMarksSchema(maxMarks).safeParse(marks).success) {
      throw new AppError("gradeOutOfRange", { maxMarks });
    }
    // A retry keeps `gradedAt`, so the student is not told twice.
    if (isEqual(grade, pick(submission, ["marks", "corrections", "feedback"]))) return;

    transaction.update(getCollection(context, submissions).doc(submissionId), {
      ...grade,
      maxMarks,
      fileKeys: [...originalKeys, ...correctionKeys],
      status: "graded",
      gradedAt: context.getNow(),
    });
    if (!hasGrades) {
      transaction.update(getCollection(context, assignments).doc(assignmentId), {
        hasGrades: true,
      });
    }
  });
}
