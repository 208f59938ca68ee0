import { assignments } from "@tarang/domain/assignments";
import { AppError, type Collection, type Entity } from "@tarang/domain/common";
import { batches, courses, enrollments } from "@tarang/domain/courses";
import { batchInvitations, feeDues, feePlans } from "@tarang/domain/fees";
import { materials } from "@tarang/domain/material";
import { onlineTests } from "@tarang/domain/online-tests";
import { sessions } from "@tarang/domain/sessions";
import { testDrafts } from "@tarang/domain/test-builder";
import { getCollection, requireDocument, runTransaction, type CallerContext } from "../core";
import { requireOwnedBatch } from "./access";

/** A batch with a document in any of these is closed by its end date, and never deleted. */
const BATCH_CONTENT: Collection<Entity>[] = [
  enrollments,
  batchInvitations,
  feeDues,
  sessions,
  materials,
  onlineTests,
  testDrafts,
  assignments,
];

export async function deleteBatch(context: CallerContext, { batchId }: { batchId: string }) {
  await requireOwnedBatch(context, batchId);
  await runTransaction(context, async (transaction) => {
    const snapshots = await Promise.all(
      BATCH_CONTENT.map((collection) =>
        transaction.get(
          getCollection(context, collection).where("batchId", "==", batchId).limit(1),
        ),
      ),
    );
    if (snapshots.some((snapshot) => !snapshot.empty)) throw new AppError("batchNotEmpty");
    transaction.delete(getCollection(context, feePlans).doc(batchId));
    transaction.delete(getCollection(context, batches).doc(batchId));
  });
}

export async function deleteCourse(context: CallerContext, { courseId }: { courseId: string }) {
  const course = await requireDocument(context, courses, courseId);
  if (course.teacherId !== context.caller.id) throw new AppError("forbidden");
  await runTransaction(context, async (transaction) => {
    const query = getCollection(context, batches).where("courseId", "==", courseId).limit(1);
    if (!(await transaction.get(query)).empty) throw new AppError("courseHasBatches");
    transaction.delete(getCollection(context, courses).doc(courseId));
  });
}
