import { ActivityIndicator, StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE, radii, spacing, useColors, type ColorName } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { background: "primary", content: "onPrimary" },
  secondary: { background: "primaryContainer", content: "primary" },
  ghost: { background: "transparent", content: "accent" },
  danger: { background: "dangerContainer", content: "danger" },
  highlight: { background: "highlight", content: "onHighlight" },
  hero: { background: "heroOverlay", content: "onHero" },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

const HEIGHTS = { small: 36, medium: 44, large: 52 };

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  /** For a label that needs its context when read aloud, such as one "Pay" among several. */
  spokenLabel?: string;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof HEIGHTS;
  icon?: IconName;
  /** Shows progress and ignores taps. */
  isLoading?: boolean;
  /** Say why, in the label or beside the button. */
  isDisabled?: boolean;
  /** Takes the remaining width of its row. */
  isFlexible?: boolean;
}

export function Button({
  label,
  onPress,
  spokenLabel = label,
  variant = "primary",
  size = "large",
  icon,
  isLoading = false,
  isDisabled = false,
  isFlexible,
}: ButtonProps) {
  const colors = useColors();
  const { background, content } = VARIANTS[variant];
  const isSmall = size === "small";
  return (
    <Touchable
      label={spokenLabel}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      hitSlop={Math.max(0, (MIN_TOUCH_SIZE - HEIGHTS[size]) / 2)}
      style={[
        styles.button,
        { minHeight: HEIGHTS[size], backgroundColor: colors[background] },
        isSmall && styles.small,
        isDisabled && styles.disabled,
        isFlexible && styles.flexible,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isLoading && icon && <Icon name={icon} color={content} size={isSmall ? 16 : 20} />}
      <Text variant={isSmall ? "label" : "subtitle"} color={content} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
  },
  small: { borderRadius: radii.pill, gap: spacing.xs },
  disabled: { opacity: 0.5 },
  flexible: { flex: 1, paddingHorizontal: spacing.sm },
});
