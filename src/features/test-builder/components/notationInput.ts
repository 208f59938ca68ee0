import { Platform, type TextInputProps } from "react-native";

/** For `3e8`, `1/3` or `10^-4`. Neither decimal pad has "e", "/" or "^", nor that of iOS a minus. */
export const NOTATION_INPUT_PROPS = {
  keyboardType: Platform.select({ ios: "numbers-and-punctuation", default: "visible-password" }),
  autoCapitalize: "none",
  autoCorrect: false,
} satisfies TextInputProps;
