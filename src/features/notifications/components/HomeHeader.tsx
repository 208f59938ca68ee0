import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Avatar, Column, IconButton, Row, Skeleton, Text } from "../../../components/ui";
import { formatDatePattern } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import { useServerNow } from "../../../lib/serverClock";
import { SCREEN_MARGIN, spacing } from "../../../theme";
import { useAccount, useUser } from "../../auth";
import { useUnreadCount } from "../hooks/inbox";

function getDayPeriod(now: Date) {
  const hour = now.getHours();
  if (hour >= 4 && hour < 12) return "morning";
  return hour >= 12 && hour < 17 ? "afternoon" : "evening";
}

function Greeting() {
  const { t } = useTranslation("notifications");
  const { role } = useAccount();
  const now = useServerNow();
  return (
    <Text variant="caption" color="muted" numberOfLines={1}>
      {role === "teacher"
        ? formatDatePattern(now, "cccc, d MMMM")
        : t(`greeting.${getDayPeriod(now)}`)}
    </Text>
  );
}

/** The `header` of each role's first tab. */
export function HomeHeader() {
  const { t } = useTranslation("notifications");
  const navigation = useAppNavigation();
  const name = useUser().data?.name;
  const unreadCount = useUnreadCount();
  return (
    <Row gap="md" style={styles.header}>
      <Avatar name={name ?? ""} size={44} />
      <Column isFlexible>
        <Greeting />
        {name ? (
          <Text role="heading" variant="titleSmall" numberOfLines={1}>
            {name}
          </Text>
        ) : (
          <Skeleton height={20} width={140} />
        )}
      </Column>
      <IconButton
        icon="notifications-outline"
        label={t("inbox.title")}
        unreadCount={unreadCount}
        onPress={() => navigation.navigate("Inbox", {})}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
