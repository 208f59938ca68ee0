import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { playHaptic } from "../../lib/haptics";
import { createStyles, radii, SCREEN_MARGIN, spacing } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => unknown;
  /** Leave it out for a chip that is an action and not a choice. */
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({ label, onPress, isSelected, icon }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? "onPrimary" : "primary";
  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-checked={isSelected}
      hitSlop={spacing.xs}
      onPress={() => {
        playHaptic("selection");
        onPress();
      }}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Scrolls sideways to the screen's edges. Place it inside the screen margin. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minHeight: 36,
    maxWidth: 260,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  selected: { backgroundColor: colors.primary },
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SCREEN_MARGIN,
    marginVertical: -spacing.xs,
  },
  rowContent: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.xs },
}));
