import { useTranslation } from "react-i18next";
import { EmptyState, IconButton, QueryList, Screen, TabHeader } from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import { ThreadRow } from "../components/ThreadRow";
import { useChatRole, useThreads } from "../hooks/threads";

export function ChatListScreen() {
  const { t } = useTranslation(["chat", "common"]);
  const navigation = useAppNavigation();
  const role = useChatRole();
  const startChat = () => navigation.navigate("NewChat", {});
  return (
    <Screen
      header={
        <TabHeader
          title={t(role === "teacher" ? "common:tabs.chats" : "common:tabs.chat")}
          action={<IconButton icon="create-outline" label={t("newChat")} onPress={startChat} />}
        />
      }
    >
      <QueryList
        query={useThreads()}
        renderItem={(thread) => <ThreadRow thread={thread} />}
        empty={
          <EmptyState
            illustration="magnet"
            title={t("list.emptyTitle")}
            message={t(`list.${role}.message`)}
            action={{
              label: t(`list.${role}.action`),
              icon: "chatbubble-outline",
              onPress: startChat,
            }}
          />
        }
      />
    </Screen>
  );
}
