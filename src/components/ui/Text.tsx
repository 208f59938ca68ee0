import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import {
  fontFamilies,
  MAX_FONT_SCALE,
  typography,
  useColors,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from "../../theme";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: "left" | "center" | "right";
  /** Takes the remaining width of its row. */
  isFlexible?: boolean;
}

const HEADING_VARIANTS: TextVariant[] = [
  "display",
  "titleLarge",
  "title",
  "titleSmall",
  "subtitle",
];

export function Text({
  variant = "body",
  color = HEADING_VARIANTS.includes(variant) ? "heading" : "text",
  weight,
  align,
  isFlexible,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        weight && { fontFamily: fontFamilies[weight] },
        isFlexible && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}
