import { isMessageDeleted, type Collection } from "@tarang/domain/common";
import { uniqBy } from "es-toolkit/array/uniqBy";
import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View, type FlatList } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import type { PagedQueryState } from "../../lib/query";
import { createStyles, SCREEN_MARGIN, spacing } from "../../theme";
import type { AttachmentDrafts } from "../attachments";
import { ActionSheet, QueryView, Text, useScreenLayout } from "../ui";
import type { GetImageAction, ListedMessage, Message } from "./Message";
import { useMessageActions } from "./messageActions";
import { MessageComposer } from "./MessageComposer";
import { MessageList, MessageSkeleton } from "./MessageList";
import { useUnsentMessages, type MessageContent } from "./messageOutbox";

interface ConversationProps {
  collection: Collection<Message>;
  /** The stored messages, newest first. */
  history: PagedQueryState<Message>;
  /** The kind that the feature's `useMessageSender` sends. */
  outboxKind: string;
  threadId: string;
  userId: string;
  drafts: AttachmentDrafts;
  composerLabel: string;
  /** Replaces the composer, and says why no more messages can be sent. */
  closedReason?: string;
  /** Precedes the history, as a doubt precedes its replies. */
  firstMessage?: Message;
  /** Shown above the oldest message. */
  header?: ReactElement;
  /** Shown between the list and the composer. */
  accessory?: ReactNode;
  empty?: ReactNode;
  getImageAction?: GetImageAction;
}

/** A thread's messages above its composer. Make it a direct child of `Screen`. */
export function Conversation(props: ConversationProps) {
  const { history, userId, firstMessage, closedReason, accessory } = props;
  const { t } = useTranslation("messages");
  const styles = useStyles();
  const { bottomInset } = useScreenLayout();
  const listRef = useRef<FlatList<ListedMessage>>(null);
  const unsent = useUnsentMessages(props.outboxKind, props.threadId, userId);
  // The message outlasts `isOpen`, so that the sheet keeps its rows while it closes.
  const [menu, setMenu] = useState<{ message: Message; isOpen: boolean } | null>(null);
  const isDeletable = (message: Message) =>
    message.authorId === userId && message.id !== firstMessage?.id && !isMessageDeleted(message);
  const menuActions = useMessageActions(
    props.collection,
    menu?.message ?? null,
    menu !== null && isDeletable(menu.message),
  );
  const leadingMessages = firstMessage && !history.hasMore ? [firstMessage] : [];
  // Messages written offline stay visible even if the history was never loaded.
  const data = history.data ?? (unsent.messages.length > 0 ? [] : undefined);

  async function sendMessage(content: MessageContent) {
    await unsent.enqueue(content);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  function getMenuOpener(message: ListedMessage) {
    const hasActions = !message.unsent && (Boolean(message.text) || isDeletable(message));
    return hasActions ? () => setMenu({ message, isOpen: true }) : undefined;
  }

  function renderMessages(stored: Message[]) {
    // The listener reports a message before the server confirms it, so the outbox's copy wins.
    const messages = uniqBy([...unsent.messages, ...stored, ...leadingMessages], ({ id }) => id);
    if (messages.length === 0 && !props.header) {
      return <ScrollView contentContainerStyle={styles.empty}>{props.empty}</ScrollView>;
    }
    return (
      <MessageList
        ref={listRef}
        messages={messages}
        userId={userId}
        hasMore={history.hasMore}
        onLoadMore={history.loadMore}
        getMenuOpener={getMenuOpener}
        header={props.header}
        getImageAction={props.getImageAction}
        onRetry={unsent.retry}
        onDiscard={unsent.discard}
      />
    );
  }

  const skeleton = (
    <View style={styles.margin}>
      <MessageSkeleton />
    </View>
  );
  return (
    // The open keyboard covers the safe area that the composer is padded for.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.fill}
    >
      <View style={styles.fill}>
        <QueryView query={{ ...history, data }} skeleton={skeleton}>
          {renderMessages}
        </QueryView>
      </View>
      {accessory ? <View style={[styles.margin, styles.accessory]}>{accessory}</View> : null}
      <View style={[styles.margin, styles.composer, { paddingBottom: bottomInset + spacing.md }]}>
        {closedReason ? (
          <Text color="muted" align="center">
            {closedReason}
          </Text>
        ) : (
          <MessageComposer drafts={props.drafts} label={props.composerLabel} onSend={sendMessage} />
        )}
      </View>
      <ActionSheet
        title={t("actions.title")}
        actions={menuActions}
        isOpen={menu?.isOpen ?? false}
        onClose={() => setMenu(menu && { ...menu, isOpen: false })}
      />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  empty: { flexGrow: 1 },
  margin: { paddingHorizontal: SCREEN_MARGIN },
  accessory: { paddingBottom: spacing.md },
  composer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
