import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { useColors, type ColorName } from "../../theme";

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  strokeWidth: number;
  color?: ColorName;
  trackColor?: ColorName;
}

/** Drawn behind its siblings. Its parent centres it and has the accessibility label. */
export function ProgressRing(props: ProgressRingProps) {
  const { fraction, size, strokeWidth, color = "accent", trackColor = "border" } = props;
  const colors = useColors();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: "none" };
  return (
    <View style={styles.drawing}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors[trackColor]} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[Math.min(fraction, 1) * circumference, circumference]}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // An SVG circle starts at three o'clock.
  drawing: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
