import { postingSuspensions } from "@tarang/domain/auth";
import { joinIds, type Collection, type Entity } from "@tarang/domain/common";
import { defineTrigger, getCollection, type Trigger } from "../core";

const WINDOW_MS = 60 * 60_000;

/**
 * Limits the documents that one user creates in `collection` per fixed window of an hour. Rules
 * cannot count, so the limit takes effect once the trigger has run, and a burst can exceed it.
 */
export function definePostingLimit<Field extends string>(
  collection: Collection<Entity & { createdAt: Date } & Record<NoInfer<Field>, string>>,
  { authorIdField, maxCountPerHour }: { authorIdField: Field; maxCountPerHour: number },
): Trigger {
  return defineTrigger(collection, async (context, { before, after: post }) => {
    if (before || !post) return;
    const windowIndex = Math.floor(post.createdAt.getTime() / WINDOW_MS);
    const expiresAt = new Date((windowIndex + 1) * WINDOW_MS);
    if (expiresAt <= context.getNow()) return;

    const userId = post[authorIdField];
    const postsInWindow = getCollection(context, collection)
      .where(authorIdField, "==", userId)
      .where("createdAt", ">=", new Date(windowIndex * WINDOW_MS));
    const { count } = (await postsInWindow.count().get()).data();
    if (count < maxCountPerHour) return;
    const id = joinIds(collection.name, userId);
    await getCollection(context, postingSuspensions).doc(id).set({ id, userId, expiresAt });
  });
}
