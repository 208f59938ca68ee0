import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createStyles, MIN_TOUCH_SIZE, radii, spacing, type ColorName } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  variant?: "outlined" | "plain" | "filled";
  color?: ColorName;
  unreadCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "outlined",
  color = variant === "filled" ? "onPrimary" : "heading",
  unreadCount = 0,
  isDisabled = false,
}: IconButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      label={unreadCount > 0 ? `${label}, ${t("unreadCount", { count: unreadCount })}` : label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={color} size={22} />
      <View style={styles.badgePosition}>
        <CountBadge count={unreadCount} />
      </View>
    </Touchable>
  );
}

export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <Text variant="tab" weight="semibold" color="onAlert" numberOfLines={1}>
        {count > 9 ? "9+" : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  plain: {},
  filled: { backgroundColor: colors.primary, borderRadius: radii.lg },
  disabled: { opacity: 0.4 },
  badgePosition: { position: "absolute", top: -spacing.xs, right: -spacing.xs },
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.alert,
  },
}));
