import { AppError, joinIds } from "@tarang/domain/common";
import { enrollments } from "@tarang/domain/courses";
import {
  leaderboardEntries,
  MAX_GROUP_COUNT,
  peerGroupMembers,
  peerGroups,
  splitEvenly,
  type deletePeerGroupContract,
  type PeerGroup,
  type savePeerGroupContract,
  type splitBatchContract,
} from "@tarang/domain/student-performance";
import { sortBy, uniq } from "es-toolkit";
import type { z } from "zod";
import {
  deleteAll,
  getCollection,
  getDocument,
  getDocuments,
  listDocuments,
  writeInBatches,
  type CallerContext,
  type Context,
} from "../core";
import { listActiveEnrollments, requireOwnedBatch } from "../courses";
import { loadBatchDocuments } from "./batchDocuments";
import { requestRefresh } from "./refreshQueue";

function queryMembers(context: Context, groupId: string) {
  return getCollection(context, peerGroupMembers).where("groupId", "==", groupId);
}

/** Throws `forbidden` if `groupId` names a group of another batch. */
async function findBatchGroup(context: Context, batchId: string, groupId: string) {
  const group = await getDocument(context, peerGroups, groupId);
  if (group && group.batchId !== batchId) throw new AppError("forbidden");
  return group;
}

async function saveGroup(context: Context, group: PeerGroup, studentIds: string[]): Promise<void> {
  const members = getCollection(context, peerGroupMembers);
  const { id: groupId, batchId } = group;
  const keptIds = new Set(studentIds);
  const formerMembers = (await listDocuments(queryMembers(context, groupId))).filter(
    ({ studentId }) => !keptIds.has(studentId),
  );
  await getCollection(context, peerGroups).doc(groupId).set(group);
  await writeInBatches(context, formerMembers, (batch, { id }) => batch.delete(members.doc(id)));
  await writeInBatches(context, studentIds, (batch, studentId) => {
    const id = joinIds(batchId, studentId);
    batch.set(members.doc(id), { id, batchId, groupId, studentId });
  });
}

async function deleteGroup(context: Context, groupId: string): Promise<void> {
  await deleteAll(queryMembers(context, groupId));
  await getCollection(context, peerGroups).doc(groupId).delete();
}

async function getNextPosition(context: Context, batchId: string): Promise<number> {
  const groups = [...(await loadBatchDocuments(context, peerGroups, batchId)).values()];
  if (groups.length >= MAX_GROUP_COUNT) {
    throw new AppError("tooManyGroups", { limit: MAX_GROUP_COUNT });
  }
  return Math.max(-1, ...groups.map(({ position }) => position)) + 1;
}

export async function savePeerGroup(
  context: CallerContext,
  { batchId, groupId, name, studentIds }: z.output<typeof savePeerGroupContract.input>,
) {
  await requireOwnedBatch(context, batchId);
  const existing = await findBatchGroup(context, batchId, groupId);
  const position = existing?.position ?? (await getNextPosition(context, batchId));
  const enrollmentIds = uniq(studentIds).map((studentId) => joinIds(batchId, studentId));
  const activeIds = (await getDocuments(context, enrollments, enrollmentIds))
    .filter(({ status }) => status === "active")
    .map(({ studentId }) => studentId);
  if (activeIds.length === 0) throw new AppError("groupEmpty");

  await saveGroup(context, { id: groupId, batchId, name, position }, activeIds);
  await requestRefresh(context, batchId);
}

export async function deletePeerGroup(
  context: CallerContext,
  { batchId, groupId }: z.output<typeof deletePeerGroupContract.input>,
) {
  await requireOwnedBatch(context, batchId);
  if (await findBatchGroup(context, batchId, groupId)) await deleteGroup(context, groupId);
  await requestRefresh(context, batchId);
}

async function listStudentIdsByRank(context: Context, batchId: string): Promise<string[]> {
  const students = await listActiveEnrollments(context, batchId);
  const ids = students.map(({ id }) => id);
  const entries = await getDocuments(context, leaderboardEntries, ids);
  const ranks = new Map(entries.map(({ id, rank }) => [id, rank]));
  return sortBy(students, [({ id }) => ranks.get(id) ?? Infinity, "id"]).map(
    ({ studentId }) => studentId,
  );
}

export async function splitBatch(
  context: CallerContext,
  { batchId, names }: z.output<typeof splitBatchContract.input>,
) {
  await requireOwnedBatch(context, batchId);
  const studentIds = await listStudentIdsByRank(context, batchId);
  if (studentIds.length < names.length) throw new AppError("tooFewStudents");

  const previousGroups = await loadBatchDocuments(context, peerGroups, batchId);
  for (const groupId of previousGroups.keys()) await deleteGroup(context, groupId);
  const memberIds = splitEvenly(studentIds, names.length);
  for (const [position, name] of names.entries()) {
    // Deterministic ids make a repeated request produce the same groups.
    const id = joinIds(batchId, `group${position}`);
    await saveGroup(context, { id, batchId, name, position }, memberIds[position] ?? []);
  }
  await requestRefresh(context, batchId);
}
