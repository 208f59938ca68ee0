import { getContactKind, users } from "@tarang/domain/auth";
import { addDuration, AppError, defineCollection } from "@tarang/domain/common";
import {
  deleteAll,
  getCollection,
  getDocument,
  hashText,
  runTransaction,
  type CallerContext,
  type Context,
} from "../core";
import { consumeCode } from "./signInCodes";

/** Maps one verified contact to its account. The id is the contact's hash. */
interface ContactRecord {
  id: string;
  contact: string;
  userId: string;
  /** Set until sign-up completes, so that a TTL policy removes an abandoned one. */
  expiresAt: Date | null;
}

export const contactRecords = defineCollection<ContactRecord>("contacts");

const SIGN_UP_LIFETIME_DAYS = 7;

export function getContactId(contact: string): string {
  return hashText(contact);
}

/** The id may belong to someone who verified `contact` and has not completed sign-up. */
export async function findUserIdByContact(context: Pick<Context, "firestore">, contact: string) {
  const record = await getDocument(context, contactRecords, getContactId(contact));
  return record?.userId ?? null;
}

/** Returns the id of the account that owns `contact`, reserving a random one if there is none. */
export function reserveUserId(context: Context, contact: string): Promise<string> {
  const reference = getCollection(context, contactRecords).doc(getContactId(contact));
  return runTransaction(context, async (transaction) => {
    const existing = (await transaction.get(reference)).data();
    if (existing) return existing.userId;
    const userId = getCollection(context, users).doc().id;
    const expiresAt = addDuration(context.getNow(), { days: SIGN_UP_LIFETIME_DAYS });
    transaction.create(reference, { id: reference.id, contact, userId, expiresAt });
    return userId;
  });
}

/** Frees the contacts of `userId`, so that each can sign up again as a new account. */
export function releaseContacts(context: Context, userId: string): Promise<void> {
  return deleteAll(getCollection(context, contactRecords).where("userId", "==", userId));
}

export async function changeContact(
  context: CallerContext,
  { contact, code }: { contact: string; code: string },
): Promise<void> {
  await consumeCode(context, contact, code);
  const records = getCollection(context, contactRecords);
  const accounts = getCollection(context, users);
  const userId = context.caller.id;
  const kind = getContactKind(contact);

  await runTransaction(context, async (transaction) => {
    const id = getContactId(contact);
    const ownerId = (await transaction.get(records.doc(id))).data()?.userId;
    if (ownerId === userId) return;
    if (ownerId && (await transaction.get(accounts.doc(ownerId))).exists) {
      throw new AppError("contactInUse");
    }
    const previousContact = (await transaction.get(accounts.doc(userId))).data()?.[kind];
    if (previousContact) transaction.delete(records.doc(getContactId(previousContact)));
    transaction.set(records.doc(id), { id, contact, userId, expiresAt: null });
    transaction.update(accounts.doc(userId), { [kind]: contact });
  });
}
