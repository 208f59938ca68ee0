import type { User } from "@tarang/domain/auth";
import { inboxItems } from "@tarang/domain/notifications";
import type { BackendDriver } from "../../../dev/BackendDriver";

/** The English titles in the inbox of `user`, in alphabetical order. */
export async function listInboxTitles(backend: BackendDriver, user: User): Promise<string[]> {
  const items = await backend.list(inboxItems, { userId: user.id });
  return items.map(({ text }) => text.en.title).sort();
}
