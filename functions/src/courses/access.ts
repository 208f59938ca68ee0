import { AppError, joinIds } from "@tarang/domain/common";
import { batches, enrollments, type Batch, type Enrollment } from "@tarang/domain/courses";
import {
  getCollection,
  getDocument,
  listDocuments,
  requireDocument,
  type CallerContext,
  type Context,
} from "../core";

export async function requireOwnedBatch(context: CallerContext, batchId: string): Promise<Batch> {
  const batch = await requireDocument(context, batches, batchId);
  if (batch.teacherId !== context.caller.id) throw new AppError("forbidden");
  return batch;
}

export async function findActiveEnrollment(context: Context, batchId: string, studentId: string) {
  const enrollment = await getDocument(context, enrollments, joinIds(batchId, studentId));
  return enrollment?.status === "active" ? enrollment : null;
}

export async function requireActiveEnrollment(context: CallerContext, batchId: string) {
  const enrollment = await findActiveEnrollment(context, batchId, context.caller.id);
  if (enrollment === null) throw new AppError("notEnrolled");
  return enrollment;
}

export function listActiveEnrollments(context: Context, batchId: string): Promise<Enrollment[]> {
  return listDocuments(
    getCollection(context, enrollments)
      .where("batchId", "==", batchId)
      .where("status", "==", "active"),
  );
}

export async function listActiveStudentIds(context: Context, batchId: string): Promise<string[]> {
  return (await listActiveEnrollments(context, batchId)).map(({ studentId }) => studentId);
}
