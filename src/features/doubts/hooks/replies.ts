import { doubtReplies } from "@tarang/domain/doubts";
import { useMessageSender } from "../../../components/messages/messageOutbox";
import { useLivePagedList } from "../../../lib/query";
import { useAccount, useAuthorName } from "../../auth";

export const REPLY_OUTBOX_KIND = "doubtReply";

/** Newest first. */
export function useDoubtReplies(doubtId: string) {
  return useLivePagedList({
    collection: doubtReplies,
    where: [["doubtId", "==", doubtId]],
    orderBy: [["createdAt", "desc"]],
  });
}

export function useReplySender(): void {
  const { userId } = useAccount();
  const getAuthorName = useAuthorName();
  useMessageSender(REPLY_OUTBOX_KIND, {
    fileKind: "doubt",
    writeKind: "doubtReply",
    collection: doubtReplies,
    buildFields: ({ threadId, ...message }) => ({
      ...message,
      doubtId: threadId,
      authorId: userId,
      authorName: getAuthorName(),
    }),
  });
}
