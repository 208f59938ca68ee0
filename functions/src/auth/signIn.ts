import { getContactKind, invitations, users } from "@tarang/domain/auth";
import { AppError, type Language, type Role } from "@tarang/domain/common";
import {
  getCollection,
  listDocuments,
  runTransaction,
  type Context,
  type PublicContext,
} from "../core";
import { contactRecords, reserveUserId } from "./contacts";
import { isInvited } from "./invitations";
import { consumeCode } from "./signInCodes";

export async function verifyCode(
  context: Context,
  { contact, code }: { contact: string; code: string },
): Promise<{ token: string }> {
  await consumeCode(context, contact, code);
  const userId = await reserveUserId(context, contact);
  // The token carries no role: claims given here would override setCustomUserClaims for good.
  return { token: await context.auth.createCustomToken(userId) };
}

async function requireVerifiedContact(context: PublicContext) {
  if (context.userId === null) throw new AppError("unauthenticated");
  const query = getCollection(context, contactRecords).where("userId", "==", context.userId);
  const [record] = await listDocuments(query.limit(1));
  if (!record) throw new AppError("unauthenticated");
  return record;
}

export async function getSignUpStatus(context: PublicContext) {
  const { contact } = await requireVerifiedContact(context);
  return { isInvitedTeacher: await isInvited(context, contact) };
}

/** Creates the account. A repeated call keeps the first role, and repairs a missing claim. */
export async function completeSignUp(
  context: PublicContext,
  { role, name, language }: { role: Role; name: string; language: Language },
): Promise<void> {
  const { id: contactId, contact, userId } = await requireVerifiedContact(context);
  const reference = getCollection(context, users).doc(userId);
  const isInvitedTeacher = await isInvited(context, contact);

  const storedRole = await runTransaction(context, async (transaction) => {
    const existing = (await transaction.get(reference)).data();
    if (existing) return existing.role;
    if (role === "teacher" && !isInvitedTeacher) throw new AppError("notInvited");
    transaction.delete(getCollection(context, invitations).doc(contactId));
    transaction.update(getCollection(context, contactRecords).doc(contactId), { expiresAt: null });
    transaction.create(reference, {
      id: userId,
      role,
      status: "active",
      name,
      phone: getContactKind(contact) === "phone" ? contact : null,
      email: getContactKind(contact) === "email" ? contact : null,
      language,
      pushTokens: [],
      mutedCategories: [],
      createdAt: context.getNow(),
      deletionRequestedAt: null,
    });
    return role;
  });
  await context.auth.setCustomUserClaims(userId, { role: storedRole });
}
