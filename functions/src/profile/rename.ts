import { users, type User } from "@tarang/domain/auth";
import {
  getDocument,
  processEach,
  updateAll,
  type Change,
  type Context,
  type UserDataLocation,
} from "../core";
import { queryUserDocuments } from "./userDocuments";

/** Brings every copy of a user's name up to date. */
export async function propagateName(
  context: Context,
  locations: UserDataLocation[],
  { id, before, after }: Change<User>,
): Promise<void> {
  if (!before || !after || before.name === after.name) return;
  const user = await getDocument(context, users, id);
  if (user?.status !== "active") return;
  await processEach(locations, async (location) => {
    if (!location.nameField) return;
    await updateAll(queryUserDocuments(context, location, id), { [location.nameField]: user.name });
  });
}
