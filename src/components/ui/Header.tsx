import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppNavigation } from "../../lib/navigation";
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing } from "../../theme";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

interface HeaderProps {
  title: string;
  /** Text, or an element such as a status pill. */
  subtitle?: ReactNode;
  /** Usually one `IconButton`. */
  action?: ReactNode;
  onBack?: () => unknown;
}

export function Header({ title, subtitle, action, onBack }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Row style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={t("back")}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <Column isFlexible align="center">
        {title ? (
          <Text
            role="heading"
            variant="titleSmall"
            align="center"
            numberOfLines={subtitle ? 1 : 2}
            style={styles.title}
          >
            {title}
          </Text>
        ) : null}
        {typeof subtitle === "string" ? (
          <Text variant="caption" color="muted" numberOfLines={1} style={styles.title}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </Column>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

/** The header of a tab's root screen. */
export function TabHeader({ title, action }: Pick<HeaderProps, "title" | "action">) {
  return (
    <Row style={styles.header}>
      <Text isFlexible role="heading" variant="titleLarge" numberOfLines={1}>
        {title}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE + spacing.sm + spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  title: { maxWidth: "100%" },
  action: { minWidth: MIN_TOUCH_SIZE, flexDirection: "row", gap: spacing.sm },
});
