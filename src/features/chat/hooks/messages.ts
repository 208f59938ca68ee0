import { useIsFocused } from "@react-navigation/native";
import {
  chatMessages,
  chatReadMarkers,
  type ChatMessage,
  type ChatThread,
} from "@tarang/domain/chat";
import { joinIds } from "@tarang/domain/common";
import { serverTimestamp } from "firebase/firestore";
import { useEffect } from "react";
import { useCountedCommit } from "../../../lib/countedCommit";
import { useIsInForeground, useIsOnline } from "../../../lib/network";
import { useLivePagedList } from "../../../lib/query";
import { reportError } from "../../../lib/reportError";
import { setDocument } from "../../../services";
import { useAccount } from "../../auth";
import { useChatRole } from "./threads";

export const CHAT_OUTBOX_KIND = "chatMessage";

/** Newest first. */
export function useMessages(threadId: string) {
  return useLivePagedList({
    collection: chatMessages,
    where: [["threadId", "==", threadId]],
    orderBy: [["createdAt", "desc"]],
  });
}

/** Moves the user's read marker forward while `messages` are in front of them. */
export function useMarkThreadRead(thread: ChatThread, messages: ChatMessage[] | undefined): void {
  const commitCounted = useCountedCommit("chatReadMarker");
  const { userId } = useAccount();
  const role = useChatRole();
  const isInForeground = useIsInForeground();
  const isScreenFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { id: threadId, parentId, teacherId, lastMessageAt } = thread;

  const received = messages?.find(({ authorId }) => authorId !== userId);
  const receivedId = received?.id;
  // A message arrives a moment before the server has counted it as unread.
  const isUncounted = received && (lastMessageAt === null || received.createdAt > lastMessageAt);
  const hasUnread = messages !== undefined && (thread[`${role}UnreadCount`] > 0 || isUncounted);
  const isDue = isInForeground && isScreenFocused && isOnline && hasUnread;

  useEffect(() => {
    if (!isDue) return;
    const marker = { parentId, teacherId, readAt: serverTimestamp() };
    const write = setDocument(chatReadMarkers, joinIds(threadId, userId), marker);
    commitCounted(userId, write).catch(reportError);
  }, [isDue, receivedId, commitCounted, threadId, parentId, teacherId, userId]);
}
