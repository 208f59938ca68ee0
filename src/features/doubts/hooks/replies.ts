import { AppError } from "@tarang/domain/common";
import { doubtReplies } from "@tarang/domain/doubts";
import { useMessageSender } from "../../../components/messages/messageOutbox";
import { useLivePagedList } from "../../../lib/query";
import { useAccount, useUser } from "../../auth";

export const REPLY_OUTBOX_KIND = "doubtReply";

/** Newest first. */
export function useDoubtReplies(doubtId: string) {
  return useLivePagedList({
    collection: doubtReplies,
    where: [["doubtId", "==", doubtId]],
    orderBy: [["createdAt", "desc"]],
  });
}

/** The returned function throws `unreachable`, which is retried, until the account has loaded. */
export function useAuthorName(): () => string {
  const name = useUser().data?.name;
  return () => {
    if (name === undefined) throw new AppError("unreachable");
    return name;
  };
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
