import { assignments } from "@tarang/domain/assignments";
import { attendanceSummaries } from "@tarang/domain/sessions";
import {
  attentionFlags,
  listAttentionReasons,
  RECENT_WORK_COUNT,
  type AttentionFlag,
  type MissedCounts,
  type PerformanceSummary,
} from "@tarang/domain/student-performance";
import { isEqual, pick } from "es-toolkit";
import { listSubmitterIds } from "../assignments";
import { getCollection, listDocuments, writeInBatches, type Context } from "../core";
import { loadBatchDocuments } from "./batchDocuments";

interface DueAssignment {
  dueAt: Date;
  submitterIds: Set<string>;
}

async function listDueAssignments(context: Context, batchId: string): Promise<DueAssignment[]> {
  const latest = await listDocuments(
    getCollection(context, assignments)
      .where("batchId", "==", batchId)
      .where("dueAt", "<=", context.getNow())
      .orderBy("dueAt", "desc")
      .limit(RECENT_WORK_COUNT),
  );
  return Promise.all(
    latest.map(async ({ id, dueAt }) => ({
      dueAt,
      submitterIds: await listSubmitterIds(context, id),
    })),
  );
}

function countMissing(dueAssignments: DueAssignment[], summary: PerformanceSummary): MissedCounts {
  const owed = dueAssignments.filter(({ dueAt }) => dueAt > summary.activatedAt);
  const missing = owed.filter(({ submitterIds }) => !submitterIds.has(summary.studentId));
  return { missedCount: missing.length, totalCount: owed.length };
}

export async function refreshAttentionFlags(
  context: Context,
  batchId: string,
  summaries: PerformanceSummary[],
): Promise<void> {
  const [stored, attendance, dueAssignments] = await Promise.all([
    loadBatchDocuments(context, attentionFlags, batchId),
    loadBatchDocuments(context, attendanceSummaries, batchId),
    listDueAssignments(context, batchId),
  ]);

  function buildFlag(summary: PerformanceSummary): AttentionFlag | undefined {
    const reasons = listAttentionReasons(
      summary,
      attendance.get(summary.id) ?? null,
      countMissing(dueAssignments, summary),
    );
    if (!summary.isActive || reasons.length === 0) return undefined;
    return {
      ...pick(summary, ["id", "batchId", "batchName", "teacherId", "studentId", "studentName"]),
      reasons,
      reasonCount: reasons.length,
    };
  }

  const changes = summaries
    .map((summary) => ({ id: summary.id, flag: buildFlag(summary) }))
    .filter(({ id, flag }) => !isEqual(flag, stored.get(id)));
  await writeInBatches(context, changes, (batch, { id, flag }) => {
    const reference = getCollection(context, attentionFlags).doc(id);
    if (flag) batch.set(reference, flag);
    else batch.delete(reference);
  });
}

/** Work goes missing when its due time passes, which no write announces. */
export async function findNextDueTime(context: Context, batchId: string, after: Date) {
  const [next] = await listDocuments(
    getCollection(context, assignments)
      .where("batchId", "==", batchId)
      .where("dueAt", ">", after)
      .orderBy("dueAt")
      .limit(1),
  );
  return next?.dueAt ?? null;
}
