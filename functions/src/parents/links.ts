import { parentLinks, users, type ParentLink, type User } from "@tarang/domain/auth";
import { addDuration, AppError, joinIds } from "@tarang/domain/common";
import { MAX_PARENT_COUNT, MAX_WARD_COUNT } from "@tarang/domain/parents";
import type { Transaction } from "firebase-admin/firestore";
import {
  consumeRateLimit,
  deleteAll,
  getCollection,
  getDocument,
  runTransaction,
  type CallerContext,
  type Change,
  type Context,
  type RateLimit,
} from "../core";
import { notifyUsers, type Notice } from "../notifications";
import { findLinkCode, linkCodes } from "./linkCodes";
import { describeNewLink } from "./notices";

const GUESS_LIMITS: RateLimit[] = [
  { name: "linkWardHourly", maxCount: 10, windowMin: 60 },
  { name: "linkWardDaily", maxCount: 30, windowMin: 24 * 60 },
];
const MAX_NOTICE_DELAY = { days: 7 };

function queryLinks(context: Context, field: "parentId" | "studentId", userId: string) {
  return getCollection(context, parentLinks).where(field, "==", userId);
}

async function requireStudentByCode(context: Context, transaction: Transaction, code: string) {
  const linkCode = await findLinkCode(context, transaction, code);
  if (linkCode === null) throw new AppError("wrongLinkCode");
  const reference = getCollection(context, users).doc(linkCode.studentId);
  const student = (await transaction.get(reference)).data();
  if (student?.status !== "active") throw new AppError("wrongLinkCode");
  return student;
}

export async function linkWard(context: CallerContext, { code }: { code: string }) {
  const { caller: parent } = context;
  for (const limit of GUESS_LIMITS) await consumeRateLimit(context, limit, parent.id);

  return runTransaction(context, async (transaction): Promise<ParentLink> => {
    const student = await requireStudentByCode(context, transaction, code);
    const studentLinks = await transaction.get(queryLinks(context, "studentId", student.id));
    const wardLinks = await transaction.get(queryLinks(context, "parentId", parent.id));
    const id = joinIds(parent.id, student.id);
    const existing = studentLinks.docs.find((document) => document.id === id);
    if (existing) return existing.data();
    if (studentLinks.size >= MAX_PARENT_COUNT) {
      throw new AppError("tooManyParents", { limit: MAX_PARENT_COUNT });
    }
    if (wardLinks.size >= MAX_WARD_COUNT) {
      throw new AppError("tooManyWards", { limit: MAX_WARD_COUNT });
    }

    const link = {
      id,
      parentId: parent.id,
      parentName: parent.name,
      studentId: student.id,
      studentName: student.name,
      createdAt: context.getNow(),
    };
    transaction.create(getCollection(context, parentLinks).doc(id), link);
    // Concurrent links to one student all write this document, so they run one after another.
    transaction.update(getCollection(context, linkCodes).doc(student.id), {
      updatedAt: link.createdAt,
    });
    return link;
  });
}

export async function unlinkParent(
  context: CallerContext,
  { parentId, studentId }: Pick<ParentLink, "parentId" | "studentId">,
): Promise<void> {
  if (![parentId, studentId].includes(context.caller.id)) throw new AppError("forbidden");
  await getCollection(context, parentLinks).doc(joinIds(parentId, studentId)).delete();
}

export async function notifyStudentOfLink(context: Context, change: Change<ParentLink>) {
  if (change.before !== null) return;
  const link = await getDocument(context, parentLinks, change.id);
  if (link === null || addDuration(link.createdAt, MAX_NOTICE_DELAY) < context.getNow()) return;
  const notice: Notice = {
    id: joinIds("parentLinked", link.id, link.createdAt.toISOString()),
    category: "account",
    text: describeNewLink(link.parentName),
    target: { name: "LinkedParents", params: {} },
    subjectUserId: link.parentId,
  };
  await notifyUsers(context, notice, () => [link.studentId]);
}

export async function removeLinksOfDeletedUser(context: Context, { after: user }: Change<User>) {
  if (user?.status !== "deleted") return;
  await deleteAll(queryLinks(context, user.role === "parent" ? "parentId" : "studentId", user.id));
}
