import type { WriteKind } from "@tarang/domain/auth";
import type { Collection, Entity } from "@tarang/domain/common";
import type { Attachment, FileKind } from "@tarang/domain/files";
import { serverTimestamp, type FieldValue } from "firebase/firestore";
import { useCreateOnce } from "../../lib/createOnce";
import { useOutbox, useOutboxEntries, useOutboxSender } from "../../lib/outbox";
import { useAction } from "../../lib/query";
import { useServices, type Fields } from "../../services";
import { usePinnedFiles } from "../attachments/uploads";
import type { ListedMessage } from "./Message";

export interface MessageContent {
  text: string | null;
  attachments: Attachment[];
}

interface MessagePayload extends MessageContent {
  threadId: string;
}

/** The fields that every message document has, ready to be written. */
interface OutgoingMessage {
  threadId: string;
  text: string | null;
  imageKeys: string[];
  createdAt: FieldValue;
}

interface SenderOptions<T extends Entity> {
  fileKind: FileKind;
  writeKind: WriteKind;
  collection: Collection<T>;
  buildFields: (message: OutgoingMessage) => NoInfer<Fields<T>> | Promise<NoInfer<Fields<T>>>;
}

/** Uploads and writes the queued messages of `outboxKind`. Call it from a background component. */
export function useMessageSender<T extends Entity>(
  outboxKind: string,
  { fileKind, writeKind, collection, buildFields }: SenderOptions<T>,
): void {
  const { uploadPinnedFiles } = usePinnedFiles();
  const createOnce = useCreateOnce(writeKind);
  useOutboxSender<MessagePayload>(outboxKind, async ({ id, payload }) => {
    const { threadId, text, attachments } = payload;
    await uploadPinnedFiles(attachments, fileKind);
    const imageKeys = attachments.map(({ fileKey }) => fileKey);
    const fields = await buildFields({ threadId, text, imageKeys, createdAt: serverTimestamp() });
    await createOnce(collection, id, fields);
  });
}

/** One thread's unsent messages, newest first, and what can be done with them. */
export function useUnsentMessages(outboxKind: string, threadId: string, userId: string) {
  const { database } = useServices();
  const outbox = useOutbox();
  const { discardPinnedFiles } = usePinnedFiles();
  const entries = useOutboxEntries<MessagePayload>(outboxKind).filter(
    ({ payload }) => payload.threadId === threadId,
  );
  const retryAction = useAction((id: string) => outbox.retry(id));
  const discardAction = useAction(async (id: string) => {
    await outbox.remove(id);
    await discardPinnedFiles(entries.find((entry) => entry.id === id)?.payload.attachments ?? []);
  });
  const messages = entries.map(({ id, payload, createdAt, errorCode }): ListedMessage => ({
    id,
    authorId: userId,
    text: payload.text,
    imageKeys: payload.attachments.map(({ fileKey }) => fileKey),
    createdAt,
    unsent: { errorCode },
  }));
  return {
    messages: messages.reverse(),
    enqueue: (content: MessageContent) =>
      outbox.put(outboxKind, database.createId(), { ...content, threadId }),
    retry: retryAction.mutate,
    discard: discardAction.mutate,
  };
}
