import { joinDetails } from "../../lib/format";
import { playHaptic } from "../../lib/haptics";
import { createStyles, radii, spacing } from "../../theme";
import { Icon, IconTile, type IconName } from "./Icon";
import { Column } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChoiceCardProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
}

/** One of a few exclusive choices. Group them in a view with the `radiogroup` role. */
export function ChoiceCard({ title, subtitle, icon, isSelected, onPress }: ChoiceCardProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={joinDetails(title, subtitle)}
      aria-checked={isSelected}
      onPress={() => {
        playHaptic("selection");
        onPress();
      }}
      style={[styles.card, isSelected && styles.selected]}
    >
      {icon && <IconTile name={icon} />}
      <Column isFlexible>
        <Text variant="subtitle">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Icon
        name={isSelected ? "radio-button-on" : "radio-button-off"}
        size={22}
        color={isSelected ? "accent" : "muted"}
      />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 56,
    padding: spacing.md,
    borderWidth: 1.5,
    borderRadius: radii.lg,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
}));
