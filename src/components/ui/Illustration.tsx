import type { ReactNode } from "react";
import Svg, { Circle, Ellipse, G, Path } from "react-native-svg";
import { useColors, type Colors } from "../../theme";

const DASHES = "3 5";

const DRAWINGS = {
  pendulum: (colors) => (
    <>
      <Path d="M32 26h76M70 26l28 62" />
      <Path
        d="M70 26L42 88M38 104q32 20 64 0"
        stroke={colors.muted}
        strokeDasharray={DASHES}
        strokeWidth={1.5}
      />
      <Circle cx={40} cy={94} r={12} fill={colors.muted} fillOpacity={0.3} stroke="none" />
      <Circle cx={100} cy={94} r={12} fill={colors.highlight} stroke="none" />
    </>
  ),
  prism: (colors) => (
    <>
      <Path d="M88 66l38-4" stroke={colors.danger} />
      <Path d="M89 69l37 7" stroke={colors.highlight} />
      <Path d="M90 72l33 18" stroke={colors.accent} />
      <Path d="M66 32l36 66H30z" />
      <Path d="M14 80l35-16" />
      <Path d="M49 64l37 4" stroke={colors.muted} strokeDasharray={DASHES} strokeWidth={1.5} />
    </>
  ),
  orbit: (colors) => (
    <>
      <G transform="rotate(-28 70 70)">
        <Ellipse cx={70} cy={70} rx={52} ry={26} />
        <Circle cx={107} cy={52} r={7} fill={colors.primary} />
      </G>
      <Circle
        cx={70}
        cy={70}
        r={42}
        stroke={colors.muted}
        strokeDasharray={DASHES}
        strokeWidth={1.5}
      />
      <Circle cx={70} cy={70} r={14} fill={colors.highlight} stroke="none" />
    </>
  ),
  magnet: (colors) => (
    <>
      <Path d="M40 58h18v14H40zM82 58h18v14H82z" fill={colors.highlight} />
      <Path d="M40 72v12a30 30 0 0 0 60 0V72M58 72v12a12 12 0 0 0 24 0V72" />
      <Path
        d="M52 50q18-22 36 0M44 48q26-48 52 0"
        stroke={colors.muted}
        strokeDasharray={DASHES}
        strokeWidth={1.5}
      />
    </>
  ),
} satisfies Record<string, (colors: Colors) => ReactNode>;

export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({ name, size = 140 }: { name: IllustrationName; size?: number }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 140 140">
      <Circle cx={70} cy={70} r={70} fill={colors.primaryContainer} />
      <G
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {DRAWINGS[name](colors)}
      </G>
    </Svg>
  );
}
