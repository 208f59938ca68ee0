import { AppError, defineCollection } from "@tarang/domain/common";
import { FieldValue } from "firebase-admin/firestore";
import type { Context } from "./context";
import { getCollection, requireDocument } from "./firestore";
import { signMessage } from "./signature";

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMin: number;
}

const rateLimitCounters = defineCollection<{ id: string; count: number; expiresAt: Date }>(
  "rateLimitCounters",
);

/**
 * Counts one use of `limit` by `subject` in the current fixed window, and throws `rateLimited`
 * past the limit. It increments without a transaction, so a classroom does not queue on one lock.
 */
export async function consumeRateLimit(context: Context, limit: RateLimit, subject: string) {
  const windowMs = limit.windowMin * 60_000;
  const windowIndex = Math.floor(context.getNow().getTime() / windowMs);
  const id = signMessage(context.signingSecret, `${limit.name}:${subject}:${windowIndex}`);
  const expiresAt = new Date((windowIndex + 1) * windowMs);
  await getCollection(context, rateLimitCounters)
    .doc(id)
    .set({ count: FieldValue.increment(1), expiresAt }, { merge: true });
  const { count } = await requireDocument(context, rateLimitCounters, id);
  if (count > limit.maxCount) throw new AppError("rateLimited");
}
