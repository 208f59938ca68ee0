import { users, type User } from "@tarang/domain/auth";
import type { InboxItem } from "@tarang/domain/notifications";
import { chunk, intersection } from "es-toolkit";
import { FieldValue } from "firebase-admin/firestore";
import { warn } from "firebase-functions/logger";
import { getCollection, writeInBatches, type Context } from "../core";
import { MAX_PUSH_BATCH_SIZE, type PushMessage } from "../services/PushSender";

/** Keeps a payload under the providers' 4 KB at four bytes a character. */
const MAX_PUSH_TEXT_LENGTH = 240;

export interface Delivery {
  user: User;
  item: InboxItem;
}

function shortenText(text: string): string {
  const characters = Array.from(text);
  if (characters.length <= MAX_PUSH_TEXT_LENGTH) return text;
  return `${characters.slice(0, MAX_PUSH_TEXT_LENGTH - 1).join("")}…`;
}

function buildMessages({ user, item }: Delivery): PushMessage[] {
  if (user.mutedCategories.includes(item.category)) return [];
  const { title, body } = item.text[user.language];
  return user.pushTokens.map((token) => ({
    token,
    title: shortenText(title),
    body: shortenText(body),
    data: { inboxItemId: item.id, target: item.target },
  }));
}

function removeDeadTokens(context: Context, deliveries: Delivery[], deadTokens: string[]) {
  const removals = deliveries
    .map(({ user }) => ({ userId: user.id, tokens: intersection(user.pushTokens, deadTokens) }))
    .filter(({ tokens }) => tokens.length > 0);
  return writeInBatches(context, removals, (batch, { userId, tokens }) =>
    batch.update(getCollection(context, users).doc(userId), {
      pushTokens: FieldValue.arrayRemove(...tokens),
    }),
  );
}

/** Never rejects: the inbox already holds the items, and a retry could push them twice. */
export async function sendPushes(context: Context, deliveries: Delivery[]): Promise<void> {
  const { pushSender } = context.services;
  if (!pushSender) return;
  for (const messages of chunk(deliveries.flatMap(buildMessages), MAX_PUSH_BATCH_SIZE)) {
    try {
      const { deadTokens } = await pushSender.send(messages);
      await removeDeadTokens(context, deliveries, deadTokens);
    } catch (error) {
      warn(`Sending ${messages.length} push message(s) failed`, error);
    }
  }
}
