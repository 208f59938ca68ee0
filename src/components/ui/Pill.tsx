import { StyleSheet, View } from "react-native";
import { radii, spacing, useColors, type ColorName, type Tone } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type PillTone = Tone | "hero" | "alert";

function getPillColors(tone: PillTone): { background: ColorName; content: ColorName } {
  if (tone === "hero") return { background: "heroOverlay", content: "onHero" };
  if (tone === "alert") return { background: "alert", content: "onAlert" };
  return { background: `${tone}Container`, content: tone };
}

interface PillProps {
  label: string;
  tone?: PillTone;
  icon?: IconName;
}

/** A status. In a column, wrap it in a `Row` so that it keeps its own width. */
export function Pill({ label, tone = "primary", icon }: PillProps) {
  const colors = useColors();
  const { background, content } = getPillColors(tone);
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={content} />}
      <Text variant="caption" weight="semibold" color={content} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
});
