import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Svg, { Path } from "react-native-svg";
import { radii, spacing, useColors } from "../../theme";

function createWavePath(amplitude: number): string {
  return `M0 60 q26 ${-2 * amplitude} 52 0 t52 0 t52 0 t52 0`;
}

interface HeroCardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The navy card that leads a screen. Its text uses `onHero` and `onHeroMuted`. */
export function HeroCard({ children, style }: HeroCardProps) {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
    >
      <View aria-hidden style={styles.waves}>
        <Svg width={208} height={120} fill="none" stroke={colors.onHero} strokeOpacity={0.11}>
          {[46, 28, 12].map((amplitude) => (
            <Path key={amplitude} d={createWavePath(amplitude)} strokeWidth={2} />
          ))}
        </Svg>
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md, borderRadius: radii.xl, overflow: "hidden" },
  waves: { position: "absolute", top: spacing.xs, right: -spacing.xs, pointerEvents: "none" },
});
