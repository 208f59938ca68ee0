import { users, type User } from "@tarang/domain/auth";
import { addDuration, AppError, joinIds } from "@tarang/domain/common";
import { hasBatchEnded } from "@tarang/domain/courses";
import { batchInvitations, type BatchInvitation } from "@tarang/domain/fees";
import { compact, uniq } from "es-toolkit";
import type { Query } from "firebase-admin/firestore";
import { findUserIdByContact, getContactId } from "../auth";
import {
  consumeRateLimit,
  getCollection,
  getDocument,
  listDocuments,
  processEach,
  writeInBatches,
  type CallerContext,
  type Change,
  type Context,
} from "../core";
import { requireOwnedBatch } from "../courses";
import { collectOfflinePayment } from "./dueAdjustments";
import { openLedger } from "./enrolling";
import { findLedger, readDocument, runInTransaction, saveLedger } from "./ledger";
import { notifyRosterChange } from "./notifying";

const INVITATION_LIFETIME = { days: 90 };
const LISTS_PER_TEACHER = { name: "contactList", maxCount: 30, windowMin: 24 * 60 };

export async function inviteStudents(
  context: CallerContext,
  { batchId, contacts, isPaid }: { batchId: string; contacts: string[]; isPaid: boolean },
): Promise<void> {
  const batch = await requireOwnedBatch(context, batchId);
  if (hasBatchEnded(batch, context.getNow())) throw new AppError("enrollmentClosed");
  await consumeRateLimit(context, LISTS_PER_TEACHER, context.caller.id);
  const expiresAt = addDuration(context.getNow(), INVITATION_LIFETIME);
  await writeInBatches(context, uniq(contacts), (writeBatch, contact) => {
    const id = joinIds(batchId, getContactId(contact));
    const invitation = { id, batchId, teacherId: batch.teacherId, contact, isPaid, expiresAt };
    writeBatch.set(getCollection(context, batchInvitations).doc(id), invitation);
  });
}

export async function cancelBatchInvitation(
  context: CallerContext,
  { invitationId }: { invitationId: string },
) {
  const invitation = await getDocument(context, batchInvitations, invitationId);
  if (invitation === null) return;
  if (invitation.teacherId !== context.caller.id) throw new AppError("forbidden");
  await getCollection(context, batchInvitations).doc(invitationId).delete();
}

/** A student who has paid before, or was removed, is left as they are. */
async function acceptInvitation(
  context: Context,
  invitationId: string,
  student: User,
): Promise<void> {
  const joinedBatch = await runInTransaction(context, async (transactionContext) => {
    const invitation = await readDocument(transactionContext, batchInvitations, invitationId);
    if (invitation === null || invitation.expiresAt <= context.getNow()) return null;
    const { batchId, isPaid } = invitation;
    const existing = await findLedger(transactionContext, { batchId, studentId: student.id });
    const ledger = existing ?? (await openLedger(transactionContext, batchId, student));
    transactionContext.transaction.delete(
      getCollection(context, batchInvitations).doc(invitationId),
    );
    if (!ledger || (existing && existing.enrollment.status !== "pending_payment")) return null;
    for (const due of isPaid ? ledger.dues : []) {
      collectOfflinePayment(transactionContext, ledger, due, { method: "prepaid", reference: "" });
    }
    saveLedger(transactionContext, ledger);
    return existing ? null : ledger.batch;
  });
  if (joinedBatch) await notifyRosterChange(context, "added", joinedBatch, student.id);
}

function isActiveStudent(user: User | null): user is User {
  return user?.role === "student" && user.status === "active";
}

export function queryInvitationsTo(
  context: Context,
  { phone, email }: User,
): Query<BatchInvitation>[] {
  return compact([phone, email]).map((contact) =>
    getCollection(context, batchInvitations).where("contact", "==", contact),
  );
}

export async function acceptForExistingAccount(
  context: Context,
  { id, after }: Change<BatchInvitation>,
) {
  const userId = after && (await findUserIdByContact(context, after.contact));
  const user = userId ? await getDocument(context, users, userId) : null;
  if (isActiveStudent(user)) await acceptInvitation(context, id, user);
}

/** Runs when a student signs up, or confirms another contact. */
export async function acceptForNewContact(context: Context, { id, before, after }: Change<User>) {
  if (!isActiveStudent(after) || (before?.phone === after.phone && before.email === after.email))
    return;
  const student = await getDocument(context, users, id);
  if (!isActiveStudent(student)) return;
  const invitations = (
    await Promise.all(queryInvitationsTo(context, student).map(listDocuments))
  ).flat();
  await processEach(invitations, (invitation) => acceptInvitation(context, invitation.id, student));
}
