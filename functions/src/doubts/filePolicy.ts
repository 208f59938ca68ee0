import { doubtReplies, doubts, type Doubt } from "@tarang/domain/doubts";
import type { FileRecord } from "@tarang/domain/files";
import { getCollection, getDocuments, listDocuments, type Context, type FilePolicy } from "../core";

/** The doubts in which the file's owner has posted it, as the question or in a reply. */
async function listDoubtsWithFile(context: Context, file: FileRecord): Promise<Doubt[]> {
  const [questions, replies] = await Promise.all([
    listDocuments(getCollection(context, doubts).where("imageKeys", "array-contains", file.id)),
    listDocuments(
      getCollection(context, doubtReplies).where("imageKeys", "array-contains", file.id),
    ),
  ]);
  const repliedIds = replies
    .filter((reply) => reply.authorId === file.ownerId)
    .map((reply) => reply.doubtId);
  return [
    ...questions.filter((doubt) => doubt.studentId === file.ownerId),
    ...(await getDocuments(context, doubts, repliedIds)),
  ];
}

export const doubtFilePolicy: FilePolicy = {
  canRead: async (context, file) =>
    (await listDoubtsWithFile(context, file)).some((doubt) =>
      [doubt.studentId, doubt.teacherId].includes(context.caller.id),
    ),
  isReferenced: async (context, file) => (await listDoubtsWithFile(context, file)).length > 0,
};
