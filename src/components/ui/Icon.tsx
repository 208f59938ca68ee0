import Ionicons from "@expo/vector-icons/Ionicons";
import { View } from "react-native";
import { radii, useColors, type ColorName, type Tone } from "../../theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = "heading" }: IconProps) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ name, tone = "primary", size = 42 }: IconTileProps) {
  const colors = useColors();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radii.md,
        alignItems: "center",
        justifyContent: "center",
        backgroundColor: colors[`${tone}Container`],
      }}
    >
      <Icon name={name} color={tone} size={Math.round(size * 0.48)} />
    </View>
  );
}
