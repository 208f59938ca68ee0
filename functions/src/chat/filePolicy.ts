import { chatMessages, chatThreads } from "@tarang/domain/chat";
import type { FileRecord } from "@tarang/domain/files";
import { getCollection, getDocument, listDocuments, type Context, type FilePolicy } from "../core";

async function listOwnerMessages(context: Context, file: FileRecord) {
  const query = getCollection(context, chatMessages).where("imageKeys", "array-contains", file.id);
  return (await listDocuments(query)).filter(({ authorId }) => authorId === file.ownerId);
}

export const chatFilePolicy: FilePolicy = {
  async canRead(context, file) {
    const message = (await listOwnerMessages(context, file)).find(({ parentId, teacherId }) =>
      [parentId, teacherId].includes(context.caller.id),
    );
    if (!message) return false;
    return (await getDocument(context, chatThreads, message.threadId)) !== null;
  },
  isReferenced: async (context, file) => (await listOwnerMessages(context, file)).length > 0,
};
