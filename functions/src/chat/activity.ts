import {
  chatMessages,
  chatReadMarkers,
  chatThreads,
  getOtherChatRole,
  type ChatMessage,
  type ChatReadMarker,
  type ChatRole,
  type ChatThread,
} from "@tarang/domain/chat";
import { addDuration, isMessageDeleted, joinIds } from "@tarang/domain/common";
import { inboxItems } from "@tarang/domain/notifications";
import type { Transaction } from "firebase-admin/firestore";
import {
  getCollection,
  getDocument,
  listDocuments,
  runTransaction,
  writeInBatches,
  type Change,
  type Context,
} from "../core";
import { notifyUsers, type Notice } from "../notifications";
import { describeDeletedMessage, describeNewMessage } from "./notices";

const MAX_PREVIEW_LENGTH = 140;
const NOTICE_INTERVAL_MS = 15 * 60_000;
const MAX_NOTICE_DELAY = { days: 1 };
const NEVER_READ_AT = new Date(0);

function getAuthorRole({ authorId, parentId }: ChatMessage): ChatRole {
  return authorId === parentId ? "parent" : "teacher";
}

function getPreview(message: ChatMessage): string | null {
  if (isMessageDeleted(message)) return "";
  const { text } = message;
  const characters = Array.from(text ?? "");
  if (characters.length <= MAX_PREVIEW_LENGTH) return text;
  return `${characters.slice(0, MAX_PREVIEW_LENGTH).join("")}…`;
}

function getMarkerId(thread: ChatThread, role: ChatRole): string {
  return joinIds(thread.id, thread[`${role}Id`]);
}

function queryMessages(context: Context, thread: ChatThread) {
  return getCollection(context, chatMessages)
    .where("threadId", "==", thread.id)
    .orderBy("createdAt", "desc");
}

async function countUnreadMessages(
  context: Context,
  transaction: Transaction,
  thread: ChatThread,
  role: ChatRole,
): Promise<number> {
  const markerReference = getCollection(context, chatReadMarkers).doc(getMarkerId(thread, role));
  const marker = (await transaction.get(markerReference)).data();
  const query = queryMessages(context, thread)
    .where("authorId", "==", thread[`${getOtherChatRole(role)}Id`])
    .where("createdAt", ">", marker?.readAt ?? NEVER_READ_AT);
  return (await transaction.get(query.count())).data().count;
}

/** Derives the summary from the messages and markers, so the order of events does not matter. */
function summarizeThread(context: Context, threadId: string): Promise<ChatThread | undefined> {
  const reference = getCollection(context, chatThreads).doc(threadId);
  return runTransaction(context, async (transaction) => {
    const thread = (await transaction.get(reference)).data();
    if (!thread) return undefined;
    const latest = (await transaction.get(queryMessages(context, thread).limit(1))).docs[0]?.data();
    transaction.update(reference, {
      lastMessage: latest ? { authorRole: getAuthorRole(latest), text: getPreview(latest) } : null,
      lastMessageAt: latest?.createdAt ?? null,
      parentUnreadCount: await countUnreadMessages(context, transaction, thread, "parent"),
      teacherUnreadCount: await countUnreadMessages(context, transaction, thread, "teacher"),
    });
    return thread;
  });
}

/** A burst of unread messages gives one notice per interval, so that it does not flood the inbox. */
async function notifyRecipient(context: Context, thread: ChatThread, message: ChatMessage) {
  const authorRole = getAuthorRole(message);
  const recipientRole = getOtherChatRole(authorRole);
  const markerId = getMarkerId(thread, recipientRole);
  const readAt = (await getDocument(context, chatReadMarkers, markerId))?.readAt ?? NEVER_READ_AT;
  const isStale = addDuration(message.createdAt, MAX_NOTICE_DELAY) < context.getNow();
  if (isStale || message.createdAt <= readAt) return;

  const intervalIndex = Math.floor(message.createdAt.getTime() / NOTICE_INTERVAL_MS);
  const notice: Notice = {
    id: joinIds("chat", markerId, readAt.toISOString(), String(intervalIndex)),
    category: "chat",
    text: describeNewMessage(thread[`${authorRole}Name`], getPreview(message)),
    target: { name: "ChatRoom", params: { threadId: thread.id } },
    subjectUserId: message.authorId,
  };
  await notifyUsers(context, notice, () => [thread[`${recipientRole}Id`]]);
}

/** Takes a deleted message's text out of the recipient's inbox. */
async function redactNotices(context: Context, thread: ChatThread, original: ChatMessage) {
  const authorRole = getAuthorRole(original);
  const authorName = thread[`${authorRole}Name`];
  const query = getCollection(context, inboxItems)
    .where("userId", "==", thread[`${getOtherChatRole(authorRole)}Id`])
    .where("createdAt", ">=", original.createdAt)
    .where("createdAt", "<=", addDuration(original.createdAt, MAX_NOTICE_DELAY))
    .orderBy("createdAt", "desc");
  const { body } = describeNewMessage(authorName, getPreview(original)).en;
  const quotingItems = (await listDocuments(query)).filter(
    ({ category, subjectUserId, text }) =>
      category === "chat" && subjectUserId === original.authorId && text.en.body === body,
  );
  await writeInBatches(context, quotingItems, (batch, { id }) =>
    batch.update(getCollection(context, inboxItems).doc(id), {
      text: describeDeletedMessage(authorName),
    }),
  );
}

export async function handleMessageWrite(context: Context, change: Change<ChatMessage>) {
  // The event may be older than the message's deletion.
  const message = await getDocument(context, chatMessages, change.id);
  const thread = message && (await summarizeThread(context, message.threadId));
  if (!thread) return;
  if (!isMessageDeleted(message)) await notifyRecipient(context, thread, message);
  else if (change.before) await redactNotices(context, thread, change.before);
}

export async function handleReadMarkerWrite(context: Context, { after }: Change<ChatReadMarker>) {
  if (after) await summarizeThread(context, joinIds(after.parentId, after.teacherId));
}
