import type { ClassMessage } from "@tarang/domain/live-class";
import type { Session } from "@tarang/domain/sessions";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { Text, Touchable } from "../../../components/ui";
import { describeError } from "../../../i18n";
import { abbreviateName } from "../../../lib/names";
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing } from "../../../theme";
import { useClassMessages } from "../hooks/chat";

function MessageText({
  message,
  isFromTeacher,
}: {
  message: ClassMessage;
  isFromTeacher: boolean;
}) {
  return (
    <Text>
      <Text weight="semibold" color={isFromTeacher ? "highlight" : "primary"}>
        {isFromTeacher ? message.authorName : abbreviateName(message.authorName)}
      </Text>
      {"  "}
      {message.text}
    </Text>
  );
}

interface ChatStripProps {
  session: Session;
  /** Makes each message tappable, for moderation. */
  onSelect?: (message: ClassMessage) => void;
}

export function ChatStrip({ session, onSelect }: ChatStripProps) {
  const { t } = useTranslation("liveClass");
  const { data, error } = useClassMessages(session);
  if (!data?.length) {
    return (
      <View style={[styles.strip, styles.content, styles.empty]}>
        <Text color="muted">{error ? describeError(error) : data && t("chat.empty")}</Text>
      </View>
    );
  }

  function renderMessage({ item }: { item: ClassMessage }) {
    const text = <MessageText message={item} isFromTeacher={item.authorId === session.teacherId} />;
    if (!onSelect) return <View style={styles.message}>{text}</View>;
    return (
      <Touchable
        label={`${item.authorName}: ${item.text}`}
        onPress={() => onSelect(item)}
        style={styles.selectableMessage}
      >
        {text}
      </Touchable>
    );
  }

  return (
    <FlatList
      inverted
      data={data}
      renderItem={renderMessage}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, minHeight: MIN_TOUCH_SIZE },
  content: { paddingHorizontal: SCREEN_MARGIN },
  empty: { justifyContent: "flex-end" },
  message: { paddingVertical: spacing.xs },
  selectableMessage: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
});
