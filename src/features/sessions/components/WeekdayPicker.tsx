import { xor } from "es-toolkit/array/xor";
import { range } from "es-toolkit/math/range";
import { DateTime } from "luxon";
import { Row, Text, Touchable } from "../../../components/ui";
import { formatDatePattern } from "../../../lib/format";
import { playHaptic } from "../../../lib/haptics";
import { createStyles, MIN_TOUCH_SIZE, radii, spacing } from "../../../theme";

function formatWeekday(weekday: number): string {
  const monday = DateTime.now().startOf("week");
  return formatDatePattern(monday.plus({ days: weekday - 1 }).toJSDate(), "ccc");
}

interface WeekdayPickerProps {
  /** ISO weekdays: 1 is Monday. */
  value: number[];
  onChange: (value: number[]) => void;
}

/** The week in seven equal columns. */
export function WeekdayPicker({ value, onChange }: WeekdayPickerProps) {
  const styles = useStyles();
  return (
    <Row gap="xs">
      {range(1, 8).map((weekday) => {
        const label = formatWeekday(weekday);
        const isSelected = value.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            label={label}
            aria-checked={isSelected}
            hitSlop={spacing.xxs}
            onPress={() => {
              playHaptic("selection");
              onChange(xor(value, [weekday]));
            }}
            style={[styles.day, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              color={isSelected ? "onPrimary" : "primary"}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  day: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md,
    backgroundColor: colors.primaryContainer,
  },
  selected: { backgroundColor: colors.primary },
}));
