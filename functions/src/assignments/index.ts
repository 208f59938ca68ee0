import {
  assignments,
  getAssignmentProgressContract,
  gradeSubmissionContract,
  listMissingStudentsContract,
  listStudentAssignmentsContract,
  submissions,
  submitAssignmentContract,
} from "@tarang/domain/assignments";
import { users } from "@tarang/domain/auth";
import { defineCallable, defineTrigger, defineUserData, type Feature } from "../core";
import { assignmentFilePolicies } from "./filePolicies";
import { gradeSubmission } from "./grade";
import { listMissingStudents } from "./missingStudents";
import { sendAssignmentReminders } from "./reminders";
import { getAssignmentProgress, listStudentAssignments } from "./studentAssignments";
import { submitAssignment } from "./submit";
import { announceGrade, followAssignmentChange, removeDeletedStudent } from "./triggers";

export { listSubmitterIds } from "./missingStudents";

export const assignmentsFeature: Feature = {
  callables: [
    defineCallable(submitAssignmentContract, submitAssignment),
    defineCallable(gradeSubmissionContract, gradeSubmission),
    defineCallable(listMissingStudentsContract, listMissingStudents),
    defineCallable(listStudentAssignmentsContract, listStudentAssignments),
    defineCallable(getAssignmentProgressContract, getAssignmentProgress),
  ],
  triggers: [
    defineTrigger(assignments, followAssignmentChange),
    defineTrigger(submissions, announceGrade),
    defineTrigger(users, removeDeletedStudent),
  ],
  jobs: { sendAssignmentReminders },
  filePolicies: assignmentFilePolicies,
  userData: [
    defineUserData({
      collection: assignments,
      idField: "teacherId",
      isExported: true,
      onPurge: "anonymize",
    }),
    defineUserData({
      collection: submissions,
      idField: "studentId",
      nameField: "studentName",
      isExported: true,
      onPurge: "delete",
    }),
    defineUserData({
      collection: submissions,
      idField: "teacherId",
      isExported: false,
      onPurge: "anonymize",
    }),
  ],
};
