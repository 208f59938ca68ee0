import { parentLinks, users, type User } from "@tarang/domain/auth";
import type { ChatContact } from "@tarang/domain/chat";
import { AppError } from "@tarang/domain/common";
import { enrollments } from "@tarang/domain/courses";
import { uniq } from "es-toolkit";
import { canActForStudent, listParentIds } from "../auth";
import {
  getCollection,
  getDocuments,
  listDocuments,
  type CallerContext,
  type Context,
} from "../core";

/** Any enrollment counts: an unpaid, finished or removed one is also a reason to talk. */
async function listTeacherIds(context: Context, studentId: string): Promise<string[]> {
  const query = getCollection(context, enrollments).where("studentId", "==", studentId);
  return uniq((await listDocuments(query)).map(({ teacherId }) => teacherId).filter(Boolean));
}

/** The first linked ward of the parent whom the teacher teaches. */
export async function findSharedWard(context: Context, parentId: string, teacherId: string) {
  const links = await listDocuments(
    getCollection(context, parentLinks).where("parentId", "==", parentId).orderBy("createdAt"),
  );
  for (const link of links) {
    if ((await listTeacherIds(context, link.studentId)).includes(teacherId)) return link;
  }
  return null;
}

/** The active users with whom the caller may chat about the student. */
export async function listContactUsers(context: CallerContext, studentId: string): Promise<User[]> {
  const { caller } = context;
  const teacherIds = await listTeacherIds(context, studentId);
  const isTeacher = caller.role === "teacher";
  const isAllowed = isTeacher
    ? teacherIds.includes(caller.id)
    : await canActForStudent(context, studentId);
  if (!isAllowed) throw new AppError("forbidden");
  const contactIds = isTeacher ? await listParentIds(context, studentId) : teacherIds;
  const contacts = await getDocuments(context, users, contactIds);
  return contacts.filter(({ status }) => status === "active");
}

export async function listChatContacts(
  context: CallerContext,
  { studentId }: { studentId: string },
): Promise<ChatContact[]> {
  return (await listContactUsers(context, studentId)).map(({ id, name }) => ({ id, name }));
}
