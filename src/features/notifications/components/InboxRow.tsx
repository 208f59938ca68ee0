import type { InboxItem } from "@tarang/domain/notifications";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Column, IconTile, Row, Text, Touchable } from "../../../components/ui";
import { getLanguage } from "../../../i18n";
import { formatTime, joinDetails } from "../../../lib/format";
import { createStyles, radii, spacing } from "../../../theme";
import { CATEGORY_ICONS } from "./categoryIcons";

export function InboxRow({ item, onPress }: { item: InboxItem; onPress: () => void }) {
  const { t } = useTranslation("notifications");
  const styles = useStyles();
  const { title, body } = item.text[getLanguage()];
  const { icon, tone } = CATEGORY_ICONS[item.category];
  const details = joinDetails(t(`categories.${item.category}.title`), formatTime(item.createdAt));
  // Any other target does not repeat the body, so the row shows all of it.
  const maxLineCount = item.target.name === "Announcement" ? 3 : undefined;
  return (
    <Touchable
      label={joinDetails(title, body, details, !item.isRead && t("inbox.unread"))}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile name={icon} tone={tone} />
      <Column isFlexible gap="xxs">
        <Row align="flex-start">
          <Text isFlexible variant="subtitle" weight={item.isRead ? "medium" : "semibold"}>
            {title}
          </Text>
          {!item.isRead && <View style={styles.unreadDot} />}
        </Row>
        <Text color={item.isRead ? "muted" : "text"} numberOfLines={maxLineCount}>
          {body}
        </Text>
        <Text variant="caption" color="muted">
          {details}
        </Text>
      </Column>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md, padding: spacing.md },
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
