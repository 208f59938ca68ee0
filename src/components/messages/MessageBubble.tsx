import { AppError, isMessageDeleted } from "@tarang/domain/common";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { describeError } from "../../i18n";
import { formatTime } from "../../lib/format";
import { useIsOnline } from "../../lib/network";
import { createStyles, MIN_TOUCH_SIZE, radii, spacing } from "../../theme";
import { RemoteImage } from "../attachments";
import { FormulaText } from "../formula";
import { Button, Column, Icon, Row, Text, Touchable } from "../ui";
import type { GetImageAction, ListedMessage } from "./Message";

const MAX_IMAGE_HEIGHT = 260;
const MENU_ICON_SIZE = 18;

interface MessageBubbleProps {
  message: ListedMessage;
  isOwn: boolean;
  hasAuthorName: boolean;
  getImageAction?: GetImageAction;
  onRetry: (messageId: string) => void;
  onDiscard: (messageId: string) => void;
  /** Present for a message that the user can delete. */
  onOpenMenu?: () => void;
}

function DeliveryStatus({ message, isOwn }: Pick<MessageBubbleProps, "message" | "isOwn">) {
  const { t } = useTranslation("messages");
  const isOnline = useIsOnline();
  const time = formatTime(message.createdAt);
  if (message.unsent?.errorCode) return null;
  const text = message.unsent ? t(isOnline ? "sending" : "waitingForConnection") : time;
  return (
    <Row
      accessible
      role="group"
      aria-label={isOwn && !message.unsent ? t("sentAt", { time }) : text}
      gap="xs"
      style={{ flexShrink: 1 }}
    >
      <Text variant="caption" color="muted">
        {text}
      </Text>
      {isOwn && (
        <Icon name={message.unsent ? "time-outline" : "checkmark"} size={14} color="muted" />
      )}
    </Row>
  );
}

export function MessageBubble(props: MessageBubbleProps) {
  const { message, isOwn, hasAuthorName, getImageAction, onRetry, onDiscard, onOpenMenu } = props;
  const { t } = useTranslation(["messages", "common"]);
  const styles = useStyles();
  const { id, imageKeys, text } = message;
  const errorCode = message.unsent?.errorCode;
  return (
    <Column gap="xs" align={isOwn ? "flex-end" : "flex-start"}>
      <View
        style={[
          styles.bubble,
          isOwn ? styles.own : styles.received,
          imageKeys.length > 0 && styles.withImages,
          errorCode && styles.failed,
        ]}
      >
        {hasAuthorName && (
          <Text variant="label" color="accent" numberOfLines={1}>
            {message.authorName}
          </Text>
        )}
        {imageKeys.map((fileKey, index) => {
          const label = t("photo", { number: index + 1 });
          const action = getImageAction?.(fileKey, message);
          return (
            <Column key={fileKey} gap="sm" style={styles.image}>
              <RemoteImage fileKey={fileKey} label={label} maxHeight={MAX_IMAGE_HEIGHT} />
              {action && <Button size="small" variant="secondary" {...action} />}
            </Column>
          );
        })}
        {text ? <FormulaText text={text} /> : null}
        {isMessageDeleted(message) && (
          <Row gap="xs">
            <Icon name="ban-outline" size={16} color="muted" />
            <Text color="muted">{t("deleted")}</Text>
          </Row>
        )}
        <Row gap="xs" justify="flex-end">
          <DeliveryStatus message={message} isOwn={isOwn} />
          {onOpenMenu && (
            <Touchable
              label={t(isOwn ? "actions.open" : "actions.openReceived", {
                time: formatTime(message.createdAt),
              })}
              hitSlop={(MIN_TOUCH_SIZE - MENU_ICON_SIZE) / 2}
              onPress={onOpenMenu}
            >
              <Icon name="chevron-down" size={MENU_ICON_SIZE} color="muted" />
            </Touchable>
          )}
        </Row>
      </View>
      {errorCode && (
        <>
          <Text role="alert" variant="caption" color="danger" align="right">
            {t("notSent", { reason: describeError(new AppError(errorCode)) })}
          </Text>
          <Row>
            <Button
              size="small"
              variant="ghost"
              label={t("common:delete")}
              onPress={() => onDiscard(id)}
            />
            <Button
              size="small"
              variant="secondary"
              icon="refresh"
              label={t("common:retry")}
              onPress={() => onRetry(id)}
            />
          </Row>
        </>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  bubble: {
    maxWidth: "82%",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: 10,
    paddingBottom: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.lg,
  },
  own: {
    backgroundColor: colors.primaryContainer,
    borderColor: colors.primaryContainer,
    borderBottomRightRadius: spacing.xs,
  },
  received: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderBottomLeftRadius: spacing.xs,
  },
  image: { marginBottom: spacing.xs },
  withImages: { width: "82%" },
  failed: { borderColor: colors.danger },
}));
