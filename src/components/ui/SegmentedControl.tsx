import { useEffect, useRef, useState } from "react";
import { ScrollView } from "react-native";
import { playHaptic } from "../../lib/haptics";
import { createStyles, radii, spacing } from "../../theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** More segments than this overflow a phone, and are spaced so that one shows cut off. */
const MAX_FITTING_COUNT = 4;
/** How much of the segments before the selected one stays in view. */
const SCROLL_LEAD = 130;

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
  const track = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<Value, number>>>({});
  const selectedOffset = offsets[value] ?? 0;
  useEffect(() => {
    track.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_LEAD) });
  }, [selectedOffset]);
  return (
    <ScrollView
      ref={track}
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
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsets((previous) => ({ ...previous, [option.value]: layout.x }))
            }
            style={[
              styles.segment,
              options.length > MAX_FITTING_COUNT && styles.wideSegment,
              isSelected && styles.selected,
            ]}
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
  wideSegment: { paddingHorizontal: spacing.md },
  selected: { backgroundColor: colors.card },
}));
