import type { Assignment, Submission } from "@tarang/domain/assignments";
import { addDuration, joinIds } from "@tarang/domain/common";
import { BATCH, STUDENT } from "../factories";
import { buildAttachment } from "../files/factories";

/** An assignment of 20 marks that is due in two days. */
export function buildAssignment(fields: Partial<Assignment> = {}, batch = BATCH): Assignment {
  return {
    id: "assignment1",
    batchId: batch.id,
    teacherId: batch.teacherId,
    title: "Torque problem set",
    brief: "Solve problems 1 to 5, with a free-body diagram for each.",
    attachments: [],
    fileKeys: [],
    dueAt: addDuration(new Date(), { days: 2 }),
    maxMarks: 20,
    remindAt: null,
    hasGrades: false,
    createdAt: addDuration(new Date(), { days: -1 }),
    ...fields,
  };
}

export function buildSubmission(
  fields: Partial<Submission> = {},
  assignment = buildAssignment(),
  student = STUDENT,
): Submission {
  const attachments = fields.attachments ?? [buildAttachment({ fileKey: "page1" })];
  return {
    id: joinIds(assignment.id, student.id),
    assignmentId: assignment.id,
    assignmentTitle: assignment.title,
    dueAt: assignment.dueAt,
    maxMarks: assignment.maxMarks,
    batchId: assignment.batchId,
    batchName: BATCH.name,
    teacherId: assignment.teacherId,
    studentId: student.id,
    studentName: student.name,
    attachments,
    corrections: [],
    fileKeys: attachments.map(({ fileKey }) => fileKey),
    comment: "",
    submittedAt: addDuration(new Date(), { hours: -1 }),
    late: false,
    status: "submitted",
    marks: null,
    feedback: null,
    gradedAt: null,
    ...fields,
  };
}
