import { assignments, submissions, type Submission } from "@tarang/domain/assignments";
import { users, type User } from "@tarang/domain/auth";
import { joinIds, type Collection, type Entity } from "@tarang/domain/common";
import { enrollments } from "@tarang/domain/courses";
import { onlineTests } from "@tarang/domain/online-tests";
import { attendanceSummaries } from "@tarang/domain/sessions";
import {
  attentionFlags,
  countsInBatch,
  performanceSummaries,
} from "@tarang/domain/student-performance";
import { isEqual } from "es-toolkit";
import {
  defineTrigger,
  getCollection,
  getDocument,
  listDocuments,
  processEach,
  type Change,
  type Context,
} from "../core";
import { removeStudentFigures } from "./refreshBatch";
import { requestRefresh } from "./refreshQueue";

/** Requests a refresh when `selectInputs` changes. It returns null for a document that plays no part. */
function defineSourceTrigger<T extends Entity & { batchId: string }>(
  collection: Collection<T>,
  selectInputs: (document: T) => unknown,
) {
  return defineTrigger(collection, async (context, { before, after }) => {
    const batchId = (after ?? before)?.batchId;
    const hasChanged = !isEqual(before && selectInputs(before), after && selectInputs(after));
    if (batchId && hasChanged) await requestRefresh(context, batchId);
  });
}

/** Only a late submission by a flagged student can change a flag. */
async function refreshAfterLateSubmission(context: Context, { before, after }: Change<Submission>) {
  if (before !== null || !after?.late) return;
  const flag = await getDocument(context, attentionFlags, joinIds(after.batchId, after.studentId));
  if (flag) await requestRefresh(context, after.batchId);
}

/** A deleted account leaves the leaderboards at once, without waiting for the job. */
async function removeDeletedStudent(context: Context, { id, before, after }: Change<User>) {
  if (after?.status !== "deleted" || before?.status === "deleted") return;
  const summaries = await listDocuments(
    getCollection(context, performanceSummaries).where("studentId", "==", id),
  );
  await processEach(summaries, async ({ batchId }) => {
    await requestRefresh(context, batchId);
    await removeStudentFigures(context, batchId, id);
  });
}

export const triggers = [
  defineSourceTrigger(onlineTests, ({ status, rankingCount, title }) =>
    status === "ranked" ? [rankingCount, title] : null,
  ),
  defineSourceTrigger(enrollments, (enrollment) =>
    countsInBatch(enrollment)
      ? [enrollment.status, enrollment.batchName, enrollment.studentName]
      : null,
  ),
  defineSourceTrigger(attendanceSummaries, (summary) => [
    summary.sessionCount,
    summary.presentCount,
  ]),
  defineSourceTrigger(assignments, ({ dueAt }) => dueAt),
  defineTrigger(submissions, refreshAfterLateSubmission),
  defineTrigger(users, removeDeletedStudent),
];
