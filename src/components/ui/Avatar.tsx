import { sumBy } from "es-toolkit/math/sumBy";
import { View } from "react-native";
import { getInitials } from "../../lib/names";
import { radii, useColors, type Tone } from "../../theme";
import { Text } from "./Text";

const AVATAR_TONES: Tone[] = ["primary", "success", "review", "warning"];

/** A name's initials, on a colour that is the same wherever the name appears. */
export function Avatar({ name, size = 42 }: { name: string; size?: number }) {
  const colors = useColors();
  const toneIndex = sumBy(Array.from(name), (letter) => letter.charCodeAt(0)) % AVATAR_TONES.length;
  const tone = AVATAR_TONES[toneIndex] ?? "primary";
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: radii.pill,
        alignItems: "center",
        justifyContent: "center",
        backgroundColor: colors[`${tone}Container`],
      }}
    >
      <Text variant={size >= 56 ? "title" : "label"} color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
