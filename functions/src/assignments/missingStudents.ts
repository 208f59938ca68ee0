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

/** The active students who have not submitted, except those who joined after the due time. */
export async function findMissingStudents(
  context: Context,
  assignment: Assignment,
): Promise<MissingStudent[]> {
  const [enrolled, { docs }] = await Promise.all([
    listActiveEnrollments(context, assignment.batchId),
    getCollection(context, submissions)
      .where("assignmentId", "==", assignment.id)
      .select("studentId")
      .get(),
  ]);
  const submitterIds = new Set(docs.map((document) => document.get("studentId") as string));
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
