import {
  assignments,
  getExpectedFrom,
  submissions,
  type Assignment,
  type MissingStudent,
} from "@tarang/domain/assignments";
import { AppError } from "@tarang/domain/common";
import { sortBy } from "es-toolkit";
import { getCollection, requireDocument, type CallerContext, type Context } from "../core";
import { listActiveEnrollments } from "../courses";

export async function listSubmitterIds(
  context: Context,
  assignmentId: string,
): Promise<Set<string>> {
  const query = getCollection(context, submissions).where("assignmentId", "==", assignmentId);
  const { docs } = await query.select("studentId").get();
  return new Set(docs.map((document) => document.get("studentId") as string));
}

/** The active students who have not submitted, except those who joined after the due time. */
export async function findMissingStudents(
  context: Context,
  assignment: Assignment,
): Promise<MissingStudent[]> {
  const [enrolled, submitterIds] = await Promise.all([
    listActiveEnrollments(context, assignment.batchId),
    listSubmitterIds(context, assignment.id),
  ]);
  return enrolled
    .filter((enrollment) => getExpectedFrom(enrollment) <= assignment.dueAt)
    .filter(({ studentId }) => !submitterIds.has(studentId))
    .map(({ studentId, studentName }) => ({ id: studentId, name: studentName }));
}

export async function listMissingStudents(
  context: CallerContext,
  { assignmentId }: { assignmentId: string },
): Promise<MissingStudent[]> {
  const assignment = await requireDocument(context, assignments, assignmentId);
  if (assignment.teacherId !== context.caller.id) throw new AppError("forbidden");
  return sortBy(await findMissingStudents(context, assignment), ["name"]);
}
