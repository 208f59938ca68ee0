import { joinIds } from "@tarang/domain/common";
import { batches, enrollments } from "@tarang/domain/courses";
import {
  attentionFlags,
  batchInsights,
  buildBatchInsight,
  buildSummaries,
  countsInBatch,
  leaderboardEntries,
  peerGroupMembers,
  peerGroups,
  performanceSummaries,
  toBatchEntry,
  type BatchMember,
  type PerformanceSummary,
} from "@tarang/domain/student-performance";
import { chunk, isEqual } from "es-toolkit";
import { deleteAll, getCollection, getDocument, writeInBatches, type Context } from "../core";
import { findNextDueTime, refreshAttentionFlags } from "./attentionFlags";
import { loadBatchDocuments } from "./batchDocuments";
import { listRankedTests, refreshTestScores } from "./testScores";

/** Keeps a commit of the largest summaries under Firestore's 10 MiB. */
const SUMMARIES_PER_COMMIT = 100;

type SummariesById = Map<string, PerformanceSummary>;

async function listMembers(context: Context, batchId: string, stored: SummariesById) {
  const [batchEnrollments, groups, memberships] = await Promise.all([
    loadBatchDocuments(context, enrollments, batchId),
    loadBatchDocuments(context, peerGroups, batchId),
    loadBatchDocuments(context, peerGroupMembers, batchId),
  ]);
  return [...batchEnrollments.values()].filter(countsInBatch).map((enrollment): BatchMember => {
    const groupId = memberships.get(enrollment.id)?.groupId;
    const results = stored.get(enrollment.id)?.results ?? [];
    return {
      enrollment,
      group: (groupId && groups.get(groupId)) || null,
      scoresByTestId: new Map(results.map((result) => [result.testId, result])),
    };
  });
}

/** The summary goes last, so that an interrupted removal is found and repeated. */
export async function removeStudentFigures(context: Context, batchId: string, studentId: string) {
  const id = joinIds(batchId, studentId);
  await deleteAll(
    getCollection(context, leaderboardEntries)
      .where("batchId", "==", batchId)
      .where("studentId", "==", studentId),
  );
  await getCollection(context, attentionFlags).doc(id).delete();
  await getCollection(context, performanceSummaries).doc(id).delete();
}

/** Writes each changed summary in one commit with its row of the batch's leaderboard. */
async function saveSummaries(
  context: Context,
  summaries: PerformanceSummary[],
  stored: SummariesById,
): Promise<void> {
  const changed = summaries.filter((summary) => !isEqual(summary, stored.get(summary.id)));
  for (const page of chunk(changed, SUMMARIES_PER_COMMIT)) {
    await writeInBatches(context, page, (batch, summary) => {
      batch.set(getCollection(context, performanceSummaries).doc(summary.id), summary);
      const storedSummary = stored.get(summary.id);
      const entry = toBatchEntry(summary);
      if (isEqual(entry, storedSummary ? toBatchEntry(storedSummary) : null)) return;
      const entryReference = getCollection(context, leaderboardEntries).doc(summary.id);
      if (entry) batch.set(entryReference, entry);
      else batch.delete(entryReference);
    });
  }
}

/**
 * Brings every figure of the batch in line with its sources. It can be interrupted and repeated
 * at any point. Resolves to the next time at which the figures change by themselves, if any.
 */
export async function refreshBatch(context: Context, batchId: string): Promise<Date | null> {
  const batch = await getDocument(context, batches, batchId);
  if (batch === null) return null;
  const startedAt = context.getNow();
  const [tests, stored] = await Promise.all([
    listRankedTests(context, batchId),
    loadBatchDocuments(context, performanceSummaries, batchId),
  ]);
  const members = await listMembers(context, batchId, stored);

  const memberIds = new Set(members.map(({ enrollment }) => enrollment.id));
  for (const { id, studentId } of stored.values()) {
    if (!memberIds.has(id)) await removeStudentFigures(context, batchId, studentId);
  }
  for (const test of tests) await refreshTestScores(context, test, members);

  const insight = buildBatchInsight(batch, tests, members, startedAt);
  const summaries = buildSummaries(insight, members);
  await saveSummaries(context, summaries, stored);
  await refreshAttentionFlags(context, batchId, summaries);
  await getCollection(context, batchInsights).doc(batchId).set(insight);
  return findNextDueTime(context, batchId, startedAt);
}
