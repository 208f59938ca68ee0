import { DateTime } from "luxon";
import type { ComponentProps, ReactElement, Ref } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { formatDay } from "../../lib/format";
import { radii, SCREEN_MARGIN, spacing } from "../../theme";
import { Column, Skeleton, Text } from "../ui";
import type { ListedMessage } from "./Message";
import { MessageBubble } from "./MessageBubble";

type BubbleActions = Pick<
  ComponentProps<typeof MessageBubble>,
  "getImageAction" | "onRetry" | "onDiscard"
>;

interface MessageListProps extends BubbleActions {
  ref: Ref<FlatList<ListedMessage>>;
  /** Newest first. */
  messages: ListedMessage[];
  userId: string;
  hasMore: boolean;
  onLoadMore: () => void;
  getMenuOpener: (message: ListedMessage) => (() => void) | undefined;
  /** Shown above the oldest message. */
  header?: ReactElement;
}

export function MessageSkeleton() {
  const { t } = useTranslation();
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t("loading")}
      gap="sm"
      style={styles.skeleton}
    >
      <Skeleton height={56} width="62%" radius={radii.lg} />
      <Column align="flex-end">
        <Skeleton height={72} width="74%" radius={radii.lg} />
      </Column>
    </Column>
  );
}

function isSameDay(first: Date, second: Date): boolean {
  return DateTime.fromJSDate(first).hasSame(DateTime.fromJSDate(second), "day");
}

/**
 * An inverted list, which FlashList 2.0 does not offer: the newest message stays in view when the
 * keyboard opens, an image loads or an older page arrives.
 */
export function MessageList(props: MessageListProps) {
  const { ref, messages, userId, hasMore, onLoadMore, getMenuOpener, header, ...actions } = props;

  function renderMessage({ item: message, index }: { item: ListedMessage; index: number }) {
    const previous = messages[index + 1];
    const startsDay = !previous || !isSameDay(previous.createdAt, message.createdAt);
    const startsGroup = startsDay || previous.authorId !== message.authorId;
    const isOwn = message.authorId === userId;
    return (
      <Column gap="sm" style={startsGroup ? styles.groupStart : styles.groupMember}>
        {startsDay && (
          <Text role="heading" variant="caption" weight="medium" color="muted" align="center">
            {formatDay(message.createdAt)}
          </Text>
        )}
        <MessageBubble
          {...actions}
          message={message}
          isOwn={isOwn}
          onOpenMenu={getMenuOpener(message)}
          hasAuthorName={startsGroup && !isOwn && Boolean(message.authorName)}
        />
      </Column>
    );
  }

  return (
    <FlatList
      ref={ref}
      inverted
      data={messages}
      keyExtractor={({ id }) => id}
      renderItem={renderMessage}
      ListFooterComponent={hasMore ? <MessageSkeleton /> : header}
      onEndReached={onLoadMore}
      onEndReachedThreshold={0.5}
      maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 120 }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The list is upside down: its end is the top of the screen.
  content: {
    flexGrow: 1,
    justifyContent: "flex-end",
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.md,
  },
  groupStart: { paddingTop: spacing.md },
  groupMember: { paddingTop: spacing.xs },
  skeleton: { paddingTop: spacing.md },
});
