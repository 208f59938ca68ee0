import { chatMessages, getThreadMembers } from "@tarang/domain/chat";
import { useMessageSender } from "../../../components/messages/messageOutbox";
import { useAccount } from "../../auth";
import { CHAT_OUTBOX_KIND } from "../hooks/messages";

/** Sends the chat messages in the outbox, whichever screen is open. */
export function ChatSync() {
  const { userId } = useAccount();
  useMessageSender(CHAT_OUTBOX_KIND, {
    fileKind: "chat",
    writeKind: "chatMessage",
    collection: chatMessages,
    buildFields: (message) => ({
      ...message,
      ...getThreadMembers(message.threadId),
      authorId: userId,
    }),
  });
  return null;
}
