import { sumBy } from "es-toolkit/math/sumBy";
import { View } from "react-native";
import { radii, useColors, type Tone } from "../../theme";
import { Text } from "./Text";

const AVATAR_TONES: Tone[] = ["primary", "success", "review", "warning"];

export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map((word = "") => Array.from(word)[0]?.toUpperCase() ?? "").join("");
}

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
