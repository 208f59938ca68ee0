import { users, type ContactKind, type User } from "@tarang/domain/auth";
import { addDuration, AppError } from "@tarang/domain/common";
import { PURGE_DELAY_DAYS } from "@tarang/domain/profile";
import { compact } from "es-toolkit";
import { consumeCode, releaseContacts } from "../auth";
import {
  deleteAll,
  getCollection,
  iteratePages,
  listDocuments,
  processEach,
  writeInBatches,
  type CallerContext,
  type Change,
  type Context,
  type UserDataLocation,
} from "../core";
import { queryUserDocuments } from "./userDocuments";

/** Ends the account's access. Each feature's trigger on `users` then hides it from others. */
export async function requestDeletion(
  context: CallerContext,
  { contactKind, code }: { contactKind: ContactKind; code: string },
): Promise<void> {
  const { caller } = context;
  const contact = caller[contactKind];
  if (contact === null) throw new AppError("invalidInput", { paths: "contactKind" });
  await consumeCode(context, contact, code);
  await getCollection(context, users)
    .doc(caller.id)
    .update({ status: "deleted", deletionRequestedAt: context.getNow(), pushTokens: [] });
  await releaseContacts(context, caller.id);
}

/** A trigger, so that it is retried if `requestDeletion` stops after its first write. */
export async function releaseDeletedAccount(context: Context, { id, after }: Change<User>) {
  if (after?.status === "deleted") await releaseContacts(context, id);
}

function getBlankValue(value: unknown) {
  if (Array.isArray(value)) return [];
  return typeof value === "string" ? "" : null;
}

async function anonymizeDocuments(context: Context, location: UserDataLocation, userId: string) {
  const fields = compact([
    location.idField,
    location.nameField,
    ...(location.personalFields ?? []),
  ]);
  for await (const page of iteratePages(queryUserDocuments(context, location, userId))) {
    await writeInBatches(context, page, (batch, document) => {
      const patch = Object.fromEntries(
        fields.map((field) => [field, getBlankValue(document[field])]),
      );
      batch.update(getCollection(context, location.collection).doc(document.id), patch);
    });
  }
}

/** The user document goes last, so that an interrupted purge is found and run again. */
async function purgeAccount(context: Context, locations: UserDataLocation[], userId: string) {
  for (const location of locations) {
    if (location.onPurge === "delete")
      await deleteAll(queryUserDocuments(context, location, userId));
    else await anonymizeDocuments(context, location, userId);
  }
  // Unlike deleteUser, it accepts a user that an earlier run already deleted.
  const { errors } = await context.auth.deleteUsers([userId]);
  if (errors[0]) throw new Error(`Deleting an Auth user failed: ${errors[0].error.code}`);
  await getCollection(context, users).doc(userId).delete();
}

/** The delay lets payments in flight and the features' triggers settle first. */
export async function purgeDeletedAccounts(context: Context, locations: UserDataLocation[]) {
  const cutoff = addDuration(context.getNow(), { days: -PURGE_DELAY_DAYS });
  const dueUsers = await listDocuments(
    getCollection(context, users).where("deletionRequestedAt", "<=", cutoff),
  );
  await processEach(dueUsers, (user) => purgeAccount(context, locations, user.id));
}
