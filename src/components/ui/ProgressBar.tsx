import { clamp } from "es-toolkit/math/clamp";
import { View } from "react-native";
import { radii, useColors, type ColorName } from "../../theme";

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
  height?: number;
}

export function ProgressBar(props: ProgressBarProps) {
  const { label, fraction, color = "accent", trackColor = "border", height = 8 } = props;
  const colors = useColors();
  // The native `aria-valuenow` is an integer, so it cannot take the NaN of 0 / 0.
  const percent = Number.isNaN(fraction) ? 0 : Math.round(clamp(fraction, 0, 1) * 100);
  const bar = { height, borderRadius: radii.pill };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[bar, { backgroundColor: colors[trackColor] }]}
    >
      <View style={[bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}
