import type { User } from "@tarang/domain/auth";
import { batches, type Batch } from "@tarang/domain/courses";
import {
  answerSheets,
  attempts,
  onlineTests,
  testPapers,
  testReports,
} from "@tarang/domain/online-tests";
import {
  defineUserData,
  deleteAll,
  getCollection,
  getDocument,
  updateAll,
  type Change,
  type Context,
} from "../core";

/** Hides a deleted student from the teacher's results at once. Their scores stay in the reports. */
export async function removeDeletedStudent(context: Context, { id, after }: Change<User>) {
  if (after?.status !== "deleted" || after.role !== "student") return;
  await deleteAll(getCollection(context, attempts).where("studentId", "==", id));
  await deleteAll(getCollection(context, answerSheets).where("studentId", "==", id));
}

export async function copyBatchName(context: Context, { id, before, after }: Change<Batch>) {
  if (!before || before.name === after?.name) return;
  const batch = await getDocument(context, batches, id);
  if (batch === null) return;
  await updateAll(getCollection(context, onlineTests).where("batchId", "==", id), {
    batchName: batch.name,
  });
}

/** A purged teacher's tests stay, so that the students' results remain readable. */
const TEACHER_CONTENT = { idField: "teacherId", onPurge: "anonymize" } as const;

export const userData = [
  defineUserData({
    collection: attempts,
    idField: "studentId",
    nameField: "studentName",
    isExported: true,
    onPurge: "delete",
  }),
  defineUserData({
    collection: answerSheets,
    idField: "studentId",
    isExported: true,
    onPurge: "delete",
  }),
  defineUserData({ ...TEACHER_CONTENT, collection: attempts, isExported: false }),
  defineUserData({ ...TEACHER_CONTENT, collection: onlineTests, isExported: true }),
  defineUserData({ ...TEACHER_CONTENT, collection: testPapers, isExported: true }),
  defineUserData({ ...TEACHER_CONTENT, collection: testReports, isExported: true }),
];
