import {
  announcements,
  type Announcement,
  type AnnouncementContent,
} from "@tarang/domain/announcements";
import { joinIds } from "@tarang/domain/common";
import { serverTimestamp } from "firebase/firestore";
import { useCountedCommit } from "../../../lib/countedCommit";
import { useCreateOnce } from "../../../lib/createOnce";
import { useNewId } from "../../../lib/newId";
import { useAction } from "../../../lib/query";
import { deleteDocument, updateDocument, useServices, type Database } from "../../../services";
import { useAccount } from "../../auth";

interface NewPost extends AnnouncementContent, Pick<Announcement, "isForAllBatches" | "link"> {
  batchIds: string[];
}

/** The post's id stays the same across retries, so that no batch gets it twice. */
export function useCreatePost() {
  const { userId } = useAccount();
  const createOnce = useCreateOnce("announcement");
  const commitCounted = useCountedCommit("announcement");
  const postId = useNewId();
  return useAction(async ({ batchIds, isForAllBatches, link, ...content }: NewPost) => {
    const post = { ...content, isForAllBatches, link, postId, teacherId: userId };
    const repetitions = await Promise.all(
      batchIds.map(async (batchId) => {
        const id = joinIds(postId, batchId);
        const fields = { ...post, batchId, createdAt: serverTimestamp() };
        const isRepetition = await createOnce(announcements, id, fields);
        // The rules count an edit under the post's id, and a creation under the document's.
        if (isRepetition) await commitCounted(postId, updateDocument(announcements, id, content));
        return isRepetition;
      }),
    );
    return { isRepetition: repetitions.includes(true) };
  });
}

function listPostCopies(database: Database, { teacherId, postId }: Announcement) {
  return database.getList({
    collection: announcements,
    where: [
      ["teacherId", "==", teacherId],
      ["postId", "==", postId],
    ],
  });
}

export function useUpdatePost(announcement: Announcement) {
  const { database } = useServices();
  const commitCounted = useCountedCommit("announcement");
  return useAction(async (content: AnnouncementContent) => {
    const copies = await listPostCopies(database, announcement);
    const writes = copies.map(({ id }) => updateDocument(announcements, id, content));
    await commitCounted(announcement.postId, ...writes);
  });
}

export function useDeletePost(onSuccess: () => void) {
  const { database } = useServices();
  return useAction(
    async (announcement: Announcement) => {
      const copies = await listPostCopies(database, announcement);
      await database.commit(...copies.map(({ id }) => deleteDocument(announcements, id)));
    },
    { onSuccess },
  );
}
