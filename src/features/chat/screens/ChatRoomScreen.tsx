import { chatMessages, type ChatThread } from "@tarang/domain/chat";
import { useTranslation } from "react-i18next";
import { Conversation, useMessageDrafts } from "../../../components/messages";
import { EmptyState, Header, QueryView, Screen } from "../../../components/ui";
import type { ScreenProps } from "../../../lib/navigation";
import { useAccount } from "../../auth";
import { useMarkTargetRead } from "../../notifications";
import { CHAT_OUTBOX_KIND, useMarkThreadRead, useMessages } from "../hooks/messages";
import { useChatRole, useDescribeContact, useThread } from "../hooks/threads";

function ThreadConversation({ thread }: { thread: ChatThread }) {
  const { t } = useTranslation("chat");
  const { userId } = useAccount();
  const role = useChatRole();
  const { name } = useDescribeContact()(thread);
  const history = useMessages(thread.id);
  const drafts = useMessageDrafts("chat");
  useMarkThreadRead(thread, history.data);
  useMarkTargetRead({ name: "ChatRoom", params: { threadId: thread.id } });
  return (
    <Conversation
      collection={chatMessages}
      history={history}
      outboxKind={CHAT_OUTBOX_KIND}
      threadId={thread.id}
      userId={userId}
      drafts={drafts}
      composerLabel={t("room.composer")}
      closedReason={thread.studentId ? undefined : t(`room.closed.${role}`)}
      empty={
        <EmptyState
          illustration="pendulum"
          title={t("room.emptyTitle")}
          message={t("room.emptyMessage", { name })}
        />
      }
    />
  );
}

export function ChatRoomScreen({ route }: ScreenProps<"ChatRoom">) {
  const query = useThread(route.params.threadId);
  const describeContact = useDescribeContact();
  const contact = query.data && describeContact(query.data);
  return (
    <Screen header={<Header title={contact?.name ?? ""} subtitle={contact?.relation} />}>
      <QueryView query={query}>{(thread) => <ThreadConversation thread={thread} />}</QueryView>
    </Screen>
  );
}
