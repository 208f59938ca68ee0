import type { ChatThread } from "@tarang/domain/chat";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Avatar, Column, CountBadge, Row, Text, Touchable } from "../../../components/ui";
import { formatTimeAgo, joinDetails } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import { useOutboxEntries } from "../../../lib/outbox";
import { useServerNow } from "../../../lib/serverClock";
import { spacing } from "../../../theme";
import { CHAT_OUTBOX_KIND } from "../hooks/messages";
import { useChatRole, useDescribeContact } from "../hooks/threads";

/** The last message, unless one of the user's own is still unsent. */
function usePreview({ id, lastMessage }: ChatThread) {
  const { t } = useTranslation(["chat", "messages"]);
  const role = useChatRole();
  const unsentEntries = useOutboxEntries<{ threadId: string }>(CHAT_OUTBOX_KIND).filter(
    ({ payload }) => payload.threadId === id,
  );
  const hasFailed = unsentEntries.some(({ errorCode }) => errorCode !== null);
  if (hasFailed) return { text: t("preview.failed"), hasFailed };
  if (unsentEntries.length > 0) return { text: t("preview.waiting"), hasFailed };
  if (lastMessage?.text === "") return { text: t("messages:deleted"), hasFailed };
  const text = lastMessage?.text ?? t("preview.photo");
  return { text: lastMessage?.authorRole === role ? t("preview.own", { text }) : text, hasFailed };
}

export function ThreadRow({ thread }: { thread: ChatThread }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useServerNow();
  const { name, relation } = useDescribeContact()(thread);
  const preview = usePreview(thread);
  const unreadCount = thread[`${useChatRole()}UnreadCount`];
  const isUnread = unreadCount > 0;
  const time = formatTimeAgo(thread.lastMessageAt ?? now);
  const previewColor = isUnread ? "heading" : "muted";
  return (
    <Touchable
      label={joinDetails(
        name,
        relation,
        preview.text,
        time,
        isUnread && t("unreadCount", { count: unreadCount }),
      )}
      onPress={() => navigation.navigate("ChatRoom", { threadId: thread.id })}
      style={styles.row}
    >
      <Avatar name={name} size={48} />
      <Column isFlexible>
        <Row>
          <Text isFlexible variant="subtitle" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" color={isUnread ? "accent" : "muted"}>
            {time}
          </Text>
        </Row>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {relation}
        </Text>
        <Row>
          <Text
            isFlexible
            numberOfLines={1}
            weight={isUnread ? "medium" : "regular"}
            color={preview.hasFailed ? "danger" : previewColor}
          >
            {preview.text}
          </Text>
          <CountBadge count={unreadCount} />
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
});
