import { parentLinks } from "@tarang/domain/auth";
import { joinIds } from "@tarang/domain/common";
import {
  getCollection,
  getDocument,
  listDocuments,
  type CallerContext,
  type Context,
} from "../core";

export async function listParentIds(context: Context, studentId: string): Promise<string[]> {
  const query = getCollection(context, parentLinks).where("studentId", "==", studentId);
  return (await listDocuments(query)).map((link) => link.parentId);
}

/** Whether the caller is the student or one of the student's linked parents. */
export async function canActForStudent(context: CallerContext, studentId: string) {
  if (context.caller.id === studentId) return true;
  const link = await getDocument(context, parentLinks, joinIds(context.caller.id, studentId));
  return link !== null;
}
