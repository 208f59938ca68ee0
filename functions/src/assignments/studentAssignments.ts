import {
  assignments,
  getExpectedFrom,
  submissions,
  type Assignment,
  type AssignmentProgress,
  type listStudentAssignmentsContract,
  type StudentAssignment,
} from "@tarang/domain/assignments";
import { addDuration, AppError, joinIds } from "@tarang/domain/common";
import { enrollments, type Enrollment } from "@tarang/domain/courses";
import { keyBy, orderBy, pick, sum } from "es-toolkit";
import type { z } from "zod";
import { canActForStudent } from "../auth";
import {
  getCollection,
  getDocuments,
  listDocuments,
  type CallerContext,
  type Context,
} from "../core";

/** A missed assignment stays on the to-do list for this long. */
const OVERDUE_DAY_COUNT = 7;
const MAX_COUNT_PER_BATCH = 100;

/** The student's active enrollments that the caller may see. A teacher sees only their own. */
async function listVisibleEnrollments(context: CallerContext, studentId: string) {
  const { caller } = context;
  const all = await listDocuments(
    getCollection(context, enrollments).where("studentId", "==", studentId),
  );
  const isTeacher = caller.role === "teacher";
  const visible = isTeacher ? all.filter(({ teacherId }) => teacherId === caller.id) : all;
  const isAllowed = isTeacher ? visible.length > 0 : await canActForStudent(context, studentId);
  if (!isAllowed) throw new AppError("forbidden");
  return visible.filter(({ status }) => status === "active");
}

function queryAssignments(context: Context, batchId: string, dueFrom: Date) {
  return getCollection(context, assignments)
    .where("batchId", "==", batchId)
    .where("dueAt", ">=", dueFrom);
}

function listAssignments(
  context: Context,
  enrollment: Enrollment,
  scope: "pending" | "all",
): Promise<Assignment[]> {
  const isPending = scope === "pending";
  const expectedFrom = getExpectedFrom(enrollment);
  const pendingFrom = addDuration(context.getNow(), { days: -OVERDUE_DAY_COUNT });
  const dueFrom = isPending && pendingFrom > expectedFrom ? pendingFrom : expectedFrom;
  return listDocuments(
    queryAssignments(context, enrollment.batchId, dueFrom)
      .orderBy("dueAt", isPending ? "asc" : "desc")
      .limit(MAX_COUNT_PER_BATCH),
  );
}

export async function listStudentAssignments(
  context: CallerContext,
  { studentId, scope }: z.output<typeof listStudentAssignmentsContract.input>,
): Promise<StudentAssignment[]> {
  const active = await listVisibleEnrollments(context, studentId);
  const lists = await Promise.all(
    active.map((enrollment) => listAssignments(context, enrollment, scope)),
  );
  const submissionIds = lists.flat().map(({ id }) => joinIds(id, studentId));
  const submitted = keyBy(
    await getDocuments(context, submissions, submissionIds),
    ({ assignmentId }) => assignmentId,
  );
  const results = lists.flat().map((assignment) => {
    const submission = submitted[assignment.id];
    return {
      ...pick(assignment, ["id", "batchId", "title", "dueAt", "maxMarks"]),
      studentId,
      submission: submission ? pick(submission, ["status", "late", "marks"]) : null,
    };
  });
  if (scope === "all") return orderBy(results, ["dueAt"], ["desc"]);
  const pending = results.filter(({ submission }) => submission === null);
  return orderBy(pending, ["dueAt"], ["asc"]);
}

async function countProgress(context: Context, enrollment: Enrollment) {
  const [total, submitted] = await Promise.all([
    queryAssignments(context, enrollment.batchId, getExpectedFrom(enrollment)).count().get(),
    getCollection(context, submissions)
      .where("studentId", "==", enrollment.studentId)
      .where("batchId", "==", enrollment.batchId)
      .where("dueAt", ">=", getExpectedFrom(enrollment))
      .orderBy("dueAt", "desc")
      .count()
      .get(),
  ]);
  return { totalCount: total.data().count, submittedCount: submitted.data().count };
}

export async function getAssignmentProgress(
  context: CallerContext,
  { studentId }: { studentId: string },
): Promise<AssignmentProgress> {
  const active = await listVisibleEnrollments(context, studentId);
  const counts = await Promise.all(active.map((enrollment) => countProgress(context, enrollment)));
  return {
    submittedCount: sum(counts.map(({ submittedCount }) => submittedCount)),
    totalCount: sum(counts.map(({ totalCount }) => totalCount)),
  };
}
