import Svg, { Circle, Path, Rect } from "react-native-svg";
import { useColors } from "../../theme";

export function Logo({ size = 72 }: { size?: number }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 72 72">
      <Rect width={72} height={72} rx={20} fill={colors.heroStart} />
      <Path
        d="M12 38 C19 12 27 12 35 36 S51 60 57 42"
        fill="none"
        stroke={colors.onHero}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Circle cx={59.5} cy={29} r={5} fill={colors.highlight} />
    </Svg>
  );
}
