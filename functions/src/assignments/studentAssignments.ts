import {
  assignments,
  getExpectedFrom,
  submissions,
  type Assignment,
  type AssignmentProgress,
  type listStudentAssignmentsContract,
  type StudentAssignment,
  type Submission,
} from "@tarang/domain/assignments";
import { addDuration, AppError, joinIds } from "@tarang/domain/common";
import { enrollments, type Enrollment } from "@tarang/domain/courses";
import { keyBy, orderBy, partition, pick, sum } from "es-toolkit";
import type { z } from "zod";
import { canActForStudent } from "../auth";
import {
  countDocuments,
  getCollection,
  getDocuments,
  listDocuments,
  type CallerContext,
  type Context,
} from "../core";

type ListInput = z.output<typeof listStudentAssignmentsContract.input>;
type Scope = ListInput["scope"];

/** A missed assignment stays on the to-do list for this long. */
const OVERDUE_DAY_COUNT = 7;
const MAX_COUNT_PER_BATCH = 100;

/** The student's enrollments that the caller may see. A teacher sees only their own. */
async function listVisibleEnrollments(context: CallerContext, studentId: string) {
  const { caller } = context;
  const all = await listDocuments(
    getCollection(context, enrollments).where("studentId", "==", studentId),
  );
  const isTeacher = caller.role === "teacher";
  const visible = isTeacher ? all.filter(({ teacherId }) => teacherId === caller.id) : all;
  const isAllowed = isTeacher ? visible.length > 0 : await canActForStudent(context, studentId);
  if (!isAllowed) throw new AppError("forbidden");
  return visible;
}

function isActive({ status }: Enrollment): boolean {
  return status === "active";
}

function querySubmissions(context: Context, { studentId, batchId }: Enrollment) {
  return getCollection(context, submissions)
    .where("studentId", "==", studentId)
    .where("batchId", "==", batchId)
    .orderBy("dueAt", "desc");
}

function queryAssignments(context: Context, batchId: string, dueFrom: Date) {
  return getCollection(context, assignments)
    .where("batchId", "==", batchId)
    .where("dueAt", ">=", dueFrom);
}

function listAssignments(
  context: Context,
  enrollment: Enrollment,
  scope: Scope,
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

function toResult(submission: Submission): StudentAssignment["submission"] {
  return pick(submission, ["status", "late", "marks"]);
}

async function listCurrentWork(
  context: Context,
  enrollment: Enrollment,
  scope: Scope,
): Promise<StudentAssignment[]> {
  const { studentId } = enrollment;
  const listed = await listAssignments(context, enrollment, scope);
  const submissionIds = listed.map(({ id }) => joinIds(id, studentId));
  const submitted = keyBy(
    await getDocuments(context, submissions, submissionIds),
    ({ assignmentId }) => assignmentId,
  );
  return listed.map((assignment) => {
    const submission = submitted[assignment.id];
    return {
      ...pick(assignment, ["id", "batchId", "title", "dueAt", "maxMarks"]),
      studentId,
      submission: submission ? toResult(submission) : null,
    };
  });
}

/** A former student keeps their own submissions, but no longer sees the batch's assignments. */
async function listSubmittedWork(
  context: Context,
  enrollment: Enrollment,
): Promise<StudentAssignment[]> {
  const submitted = await listDocuments(
    querySubmissions(context, enrollment).limit(MAX_COUNT_PER_BATCH),
  );
  return submitted.map((submission) => ({
    ...pick(submission, ["batchId", "studentId", "dueAt", "maxMarks"]),
    id: submission.assignmentId,
    title: submission.assignmentTitle,
    submission: toResult(submission),
  }));
}

export async function listStudentAssignments(
  context: CallerContext,
  { studentId, scope }: ListInput,
): Promise<StudentAssignment[]> {
  const [active, inactive] = partition(await listVisibleEnrollments(context, studentId), isActive);
  const lists = await Promise.all([
    ...active.map((enrollment) => listCurrentWork(context, enrollment, scope)),
    ...(scope === "all"
      ? inactive.map((enrollment) => listSubmittedWork(context, enrollment))
      : []),
  ]);
  if (scope === "all") return orderBy(lists.flat(), ["dueAt"], ["desc"]);
  const pending = lists.flat().filter(({ submission }) => submission === null);
  return orderBy(pending, ["dueAt"], ["asc"]);
}

async function countProgress(context: Context, enrollment: Enrollment) {
  const expectedFrom = getExpectedFrom(enrollment);
  const [totalCount, submittedCount] = await Promise.all([
    countDocuments(queryAssignments(context, enrollment.batchId, expectedFrom)),
    countDocuments(querySubmissions(context, enrollment).where("dueAt", ">=", expectedFrom)),
  ]);
  return { totalCount, submittedCount };
}

export async function getAssignmentProgress(
  context: CallerContext,
  { studentId }: { studentId: string },
): Promise<AssignmentProgress> {
  const active = (await listVisibleEnrollments(context, studentId)).filter(isActive);
  const counts = await Promise.all(active.map((enrollment) => countProgress(context, enrollment)));
  return {
    submittedCount: sum(counts.map(({ submittedCount }) => submittedCount)),
    totalCount: sum(counts.map(({ totalCount }) => totalCount)),
  };
}
