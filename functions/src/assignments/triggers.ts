import {
  assignments,
  isLate,
  submissions,
  type Assignment,
  type Submission,
} from "@tarang/domain/assignments";
import type { User } from "@tarang/domain/auth";
import { addDuration } from "@tarang/domain/common";
import { isEqual, pick } from "es-toolkit";
import {
  deleteAll,
  getCollection,
  getDocument,
  iteratePages,
  writeInBatches,
  type Change,
  type Context,
} from "../core";
import { listActiveStudentIds } from "../courses";
import { notifyUsers } from "../notifications";
import { buildAssignmentNotice, buildGradeNotice } from "./notices";

const COPIED_FIELDS = ["title", "dueAt", "maxMarks"] as const;

function querySubmissions(context: Context, assignmentId: string) {
  return getCollection(context, submissions).where("assignmentId", "==", assignmentId);
}

async function copyDetailsToSubmissions(context: Context, assignment: Assignment): Promise<void> {
  const { title, dueAt, maxMarks } = assignment;
  for await (const page of iteratePages(querySubmissions(context, assignment.id))) {
    await writeInBatches(context, page, (batch, { id, submittedAt }) =>
      batch.update(getCollection(context, submissions).doc(id), {
        assignmentTitle: title,
        dueAt,
        maxMarks,
        // An extension clears `late`; an earlier due time never makes past work late.
        ...(isLate(submittedAt, dueAt) ? {} : { late: false }),
      }),
    );
  }
}

export async function followAssignmentChange(
  context: Context,
  { id, before, after }: Change<Assignment>,
) {
  const assignment = await getDocument(context, assignments, id);
  if (assignment === null) return deleteAll(querySubmissions(context, id));
  if (after === null) return;

  if (before && !isEqual(pick(before, COPIED_FIELDS), pick(after, COPIED_FIELDS))) {
    await copyDetailsToSubmissions(context, assignment);
  }
  if (assignment.dueAt <= context.getNow() || isEqual(before?.dueAt, after.dueAt)) return;
  const notice = buildAssignmentNotice(
    before ? "assignmentMoved" : "assignmentCreated",
    assignment,
  );
  await notifyUsers(context, notice, () => listActiveStudentIds(context, assignment.batchId));
}

export async function announceGrade(context: Context, { id, before, after }: Change<Submission>) {
  if (!after?.gradedAt || isEqual(before?.gradedAt, after.gradedAt)) return;
  const submission = await getDocument(context, submissions, id);
  const gradedAt = submission?.gradedAt;
  if (!gradedAt || gradedAt < addDuration(context.getNow(), { days: -1 })) return;
  await notifyUsers(context, buildGradeNotice(submission, gradedAt), () => [submission.studentId]);
}

/** A deleted account leaves the grading queue at once, ahead of the purge. */
export async function removeDeletedStudent(context: Context, { id, after }: Change<User>) {
  if (after?.status !== "deleted") return;
  await deleteAll(getCollection(context, submissions).where("studentId", "==", id));
}
