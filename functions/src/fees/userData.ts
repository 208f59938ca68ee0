import type { User } from "@tarang/domain/auth";
import { enrollments } from "@tarang/domain/courses";
import { batchInvitations, feeDues, payments, receipts, upiAccounts } from "@tarang/domain/fees";
import {
  defineUserData,
  deleteAll,
  getCollection,
  processEach,
  updateAll,
  type Change,
  type Context,
} from "../core";
import { queryInvitationsTo } from "./batchInvitations";

const STUDENT_FIELDS = {
  idField: "studentId",
  nameField: "studentName",
  isExported: true,
} as const;
const TEACHER_FIELDS = { idField: "teacherId", isExported: false, onPurge: "anonymize" } as const;

/** Amounts outlast an account, with nothing that identifies it; see also `erasePayerReferences`. */
export const feesUserData = [
  defineUserData({ collection: enrollments, ...STUDENT_FIELDS, onPurge: "delete" }),
  defineUserData({ collection: enrollments, ...TEACHER_FIELDS, nameField: "teacherName" }),
  defineUserData({
    collection: feeDues,
    ...STUDENT_FIELDS,
    onPurge: "anonymize",
    personalFields: ["claimedReference"],
  }),
  defineUserData({ collection: feeDues, ...TEACHER_FIELDS, personalFields: ["settledBy"] }),
  defineUserData({
    collection: receipts,
    ...STUDENT_FIELDS,
    onPurge: "anonymize",
    personalFields: ["reference"],
  }),
  defineUserData({ collection: receipts, ...TEACHER_FIELDS, nameField: "teacherName" }),
  defineUserData({
    collection: payments,
    ...STUDENT_FIELDS,
    isExported: false,
    onPurge: "anonymize",
  }),
  defineUserData({
    collection: payments,
    idField: "payerId",
    isExported: true,
    onPurge: "anonymize",
  }),
  defineUserData({ collection: payments, ...TEACHER_FIELDS }),
  defineUserData({ collection: batchInvitations, ...TEACHER_FIELDS, onPurge: "delete" }),
  defineUserData({
    collection: upiAccounts,
    idField: "teacherId",
    nameField: "teacherName",
    isExported: true,
    onPurge: "delete",
  }),
];

const CLOSED_DUE = { isOpen: false, remindAt: null };

async function hideStudent(context: Context, studentId: string): Promise<void> {
  await deleteAll(getCollection(context, enrollments).where("studentId", "==", studentId));
  await updateAll(getCollection(context, feeDues).where("studentId", "==", studentId), {
    ...CLOSED_DUE,
    studentName: "",
  });
  await updateAll(getCollection(context, receipts).where("studentId", "==", studentId), {
    studentName: "",
  });
  await updateAll(getCollection(context, payments).where("studentId", "==", studentId), {
    studentName: "",
  });
}

async function stopCollecting(context: Context, teacherId: string): Promise<void> {
  await getCollection(context, upiAccounts).doc(teacherId).delete();
  await deleteAll(getCollection(context, batchInvitations).where("teacherId", "==", teacherId));
  await updateAll(
    getCollection(context, feeDues).where("teacherId", "==", teacherId).where("isOpen", "==", true),
    CLOSED_DUE,
  );
}

export async function hideDeletedAccount(
  context: Context,
  { id, before, after }: Change<User>,
): Promise<void> {
  if (before?.status !== "active" || after?.status !== "deleted") return;
  if (after.role === "student") await hideStudent(context, id);
  if (after.role === "teacher") await stopCollecting(context, id);
  // A student's invitations are already accepted; another role's would keep the contact on record.
  if (after.role !== "student") await processEach(queryInvitationsTo(context, before), deleteAll);
}
