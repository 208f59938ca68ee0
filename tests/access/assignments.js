import {
  assignments,
  getAssignmentProgressContract,
  gradeSubmissionContract,
  listMissingStudentsContract,
  listStudentAssignmentsContract,
  submissions,
  submitAssignmentContract,
} from "@tarang/domain/assignments";
import { fileRecords } from "@tarang/domain/files";
import { serverTimestamp } from "firebase/firestore";
import { ACTORS, BATCH_MEMBERS } from "../support/actors";
import { buildAssignment, buildSubmission } from "../support/assignments/factories";
import { STUDENT, TEACHER } from "../support/factories";
import { buildAttachment, buildFileRecord } from "../support/files/factories";

const assignment = buildAssignment();
const submission = buildSubmission({}, assignment);

function arrangeSubmitInput(uploader) {
  return async (driver) => {
    await driver.save(assignments, assignment);
    await driver.save(
      fileRecords,
      buildFileRecord({ id: "page1", ownerId: uploader.id, kind: "submission" }),
    );
    const attachments = [buildAttachment({ fileKey: "page1" })];
    return { assignmentId: assignment.id, attachments, comment: "" };
  };
}

function saveBrief(driver, fileKey) {
  return driver.save(assignments, { ...assignment, fileKeys: [fileKey] });
}

function saveSubmission(driver, fileKey) {
  return driver.save(submissions, { ...submission, fileKeys: [fileKey] });
}

/** @type {import("../support/FeatureAccess").FeatureAccess} */
export const access = {
  collections: [
    {
      collection: assignments,
      document: assignment,
      listBy: ["batchId"],
      create: (actor) => ({
        ...assignment,
        id: "created",
        teacherId: actor.id,
        attachments: [buildAttachment({ fileKey: "sheet" })],
        fileKeys: ["sheet"],
        createdAt: serverTimestamp(),
      }),
      counts: { create: (id) => ["assignment", id], update: (id) => ["assignment", id] },
      update: { title: "Torque, revised" },
      editableFields: [
        "title",
        "brief",
        "attachments",
        "fileKeys",
        "dueAt",
        "maxMarks",
        "remindAt",
      ],
      allowed: {
        get: BATCH_MEMBERS,
        list: BATCH_MEMBERS,
        create: ["teacher"],
        update: ["teacher"],
        delete: ["teacher"],
      },
    },
    {
      collection: submissions,
      document: submission,
      listBy: ["teacherId", "studentId"],
      update: { marks: 20 },
      allowed: { get: ["student", "parent", "teacher"], list: ["student", "parent", "teacher"] },
    },
  ],
  callables: [
    {
      contract: submitAssignmentContract,
      arrange: arrangeSubmitInput(STUDENT),
      allowed: ["student"],
    },
    {
      contract: submitAssignmentContract,
      arrange: arrangeSubmitInput(ACTORS.expired),
      allowed: [],
    },
    {
      contract: gradeSubmissionContract,
      async arrange(driver) {
        await driver.save(assignments, assignment);
        const { id, submittedAt } = await driver.save(submissions, submission);
        return { submissionId: id, submittedAt, marks: 15, feedback: "", corrections: [] };
      },
      allowed: ["teacher"],
    },
    {
      contract: listMissingStudentsContract,
      arrange: async (driver) => ({
        assignmentId: (await driver.save(assignments, assignment)).id,
      }),
      allowed: ["teacher"],
    },
    {
      contract: listStudentAssignmentsContract,
      arrange: () => ({ studentId: STUDENT.id, scope: "all" }),
      allowed: ["student", "parent"],
    },
    {
      contract: getAssignmentProgressContract,
      arrange: () => ({ studentId: STUDENT.id }),
      allowed: ["student", "parent", "teacher"],
    },
  ],
  files: [
    { kind: "assignmentBrief", owner: TEACHER, arrange: saveBrief, allowed: BATCH_MEMBERS },
    {
      kind: "assignmentBrief",
      title: "that another teacher quotes",
      owner: ACTORS.otherTeacher,
      arrange: saveBrief,
      allowed: ["otherTeacher"],
    },
    {
      kind: "submission",
      owner: STUDENT,
      arrange: saveSubmission,
      allowed: ["student", "teacher"],
    },
    {
      kind: "submission",
      title: "with the teacher's drawing",
      owner: TEACHER,
      arrange: saveSubmission,
      allowed: ["student", "teacher"],
    },
  ],
};
