import { ScrollView } from "react-native";
import { playHaptic } from "../../lib/haptics";
import { createStyles, radii, spacing } from "../../theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value extends string> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Fills its width, and scrolls when the labels do not fit. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.track}
      contentContainerStyle={styles.segments}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => {
              playHaptic("selection");
              onChange(option.value);
            }}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              weight={isSelected ? "semibold" : "medium"}
              color={isSelected ? "heading" : "muted"}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexGrow: 0,
    flexShrink: 0,
    borderRadius: radii.md,
    backgroundColor: colors.primaryContainer,
  },
  segments: { flexGrow: 1, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    minHeight: 36,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
  },
  selected: { backgroundColor: colors.card },
}));
