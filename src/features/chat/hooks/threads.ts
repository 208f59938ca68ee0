import {
  chatThreads,
  getOtherChatRole,
  listChatContactsContract,
  openChatThreadContract,
  type ChatRole,
  type ChatThread,
} from "@tarang/domain/chat";
import { joinIds } from "@tarang/domain/common";
import { sumBy } from "es-toolkit/math/sumBy";
import { useTranslation } from "react-i18next";
import {
  useAction,
  useCallableQuery,
  useLiveDocument,
  useLiveList,
  useLivePagedList,
} from "../../../lib/query";
import { isConnectionError } from "../../../lib/reportError";
import { useServices } from "../../../services";
import { useAccount } from "../../auth";

/** The badge shows "9+" from here on. */
const MAX_COUNTED_THREADS = 10;

export function useChatRole(): ChatRole {
  return useAccount().role === "teacher" ? "teacher" : "parent";
}

/** The user's threads that have a message, the most recent first. */
export function useThreads() {
  const { userId } = useAccount();
  return useLivePagedList({
    collection: chatThreads,
    where: [
      [`${useChatRole()}Id`, "==", userId],
      ["lastMessageAt", ">", new Date(0)],
    ],
    orderBy: [["lastMessageAt", "desc"]],
  });
}

export function useThread(threadId: string) {
  return useLiveDocument(chatThreads, threadId);
}

export function useUnreadChatCount(): number {
  const { userId } = useAccount();
  const role = useChatRole();
  const { data = [] } = useLiveList({
    collection: chatThreads,
    where: [
      [`${role}Id`, "==", userId],
      [`${role}UnreadCount`, ">", 0],
    ],
    limit: MAX_COUNTED_THREADS,
  });
  return sumBy(data, (thread) => thread[`${role}UnreadCount`]);
}

/** Returns the function that gives the other member's name and their relation to the ward. */
export function useDescribeContact() {
  const { t } = useTranslation("chat");
  const contactRole = getOtherChatRole(useChatRole());
  return (thread: ChatThread) => ({
    name: thread[`${contactRole}Name`],
    relation: thread.studentName
      ? t(`relation.${contactRole}`, { name: thread.studentName })
      : t("relation.none"),
  });
}

export function useChatContacts(studentId: string) {
  return useCallableQuery(listChatContactsContract, { studentId });
}

/** Resolves to the id of the pair's thread. Without a connection, its saved copy can still open. */
export function useOpenThread() {
  const { callFunction } = useServices();
  const { userId } = useAccount();
  const isParent = useChatRole() === "parent";
  return useAction(async (input: { studentId: string; contactId: string }) => {
    try {
      return (await callFunction(openChatThreadContract, input)).threadId;
    } catch (error) {
      if (!isConnectionError(error)) throw error;
      return isParent ? joinIds(userId, input.contactId) : joinIds(input.contactId, userId);
    }
  });
}
