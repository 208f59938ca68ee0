import type { TextStyle } from "react-native";

/** Android does not synthesise weights, so each weight is its own family. */
export const fontFamilies = {
  regular: "Poppins_400Regular",
  medium: "Poppins_500Medium",
  semibold: "Poppins_600SemiBold",
  bold: "Poppins_700Bold",
} as const;
export type FontWeight = keyof typeof fontFamilies;

function defineTextStyle(fontSize: number, lineHeight: number, weight: FontWeight) {
  return { fontSize, lineHeight, fontFamily: fontFamilies[weight] } satisfies TextStyle;
}

export const typography = {
  display: defineTextStyle(32, 40, "bold"),
  titleLarge: defineTextStyle(24, 32, "bold"),
  title: defineTextStyle(20, 28, "bold"),
  titleSmall: defineTextStyle(17, 24, "semibold"),
  subtitle: defineTextStyle(15, 22, "semibold"),
  bodyLarge: defineTextStyle(16, 24, "regular"),
  body: defineTextStyle(14, 22, "regular"),
  label: defineTextStyle(13, 18, "semibold"),
  caption: defineTextStyle(12, 18, "regular"),
  tab: defineTextStyle(11, 14, "medium"),
};
export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 1.5;
