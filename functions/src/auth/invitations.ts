import { invitations, users } from "@tarang/domain/auth";
import { addDuration, AppError } from "@tarang/domain/common";
import {
  consumeRateLimit,
  getCollection,
  getDocument,
  type CallerContext,
  type Context,
} from "../core";
import { findUserIdByContact, getContactId } from "./contacts";
import { assertContactReachable, createInvitationMessage, trySendMessage } from "./messages";

const INVITATION_LIFETIME_DAYS = 30;
const INVITATIONS_PER_TEACHER = { name: "invitation", maxCount: 30, windowMin: 24 * 60 };

export async function isInvited(context: Context, contact: string): Promise<boolean> {
  const invitation = await getDocument(context, invitations, getContactId(contact));
  return invitation !== null && invitation.expiresAt > context.getNow();
}

/** Lets `contact` sign up as a teacher. An existing account keeps its role, so it is refused. */
export async function createInvitation(
  context: Pick<Context, "firestore" | "getNow">,
  contact: string,
  inviterId?: string,
): Promise<void> {
  const userId = await findUserIdByContact(context, contact);
  if (userId && (await getDocument(context, users, userId))) throw new AppError("contactInUse");
  const id = getContactId(contact);
  const expiresAt = addDuration(context.getNow(), { days: INVITATION_LIFETIME_DAYS });
  await getCollection(context, invitations)
    .doc(id)
    .set({ id, expiresAt, ...(inviterId && { inviterId, contact }) });
}

export async function inviteTeacher(context: CallerContext, { contact }: { contact: string }) {
  const { caller } = context;
  assertContactReachable(context, contact);
  await consumeRateLimit(context, INVITATIONS_PER_TEACHER, caller.id);
  await createInvitation(context, contact, caller.id);
  // The invitation works without its message.
  await trySendMessage(context, contact, createInvitationMessage(caller.name)[caller.language]);
}

export async function cancelInvitation(
  context: CallerContext,
  { invitationId }: { invitationId: string },
): Promise<void> {
  const invitation = await getDocument(context, invitations, invitationId);
  if (invitation === null) return;
  if (invitation.inviterId !== context.caller.id) throw new AppError("forbidden");
  await getCollection(context, invitations).doc(invitationId).delete();
}
