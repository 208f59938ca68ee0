import { PixelRatio, Platform, StyleSheet, View } from "react-native";
import { useColors, type ColorName, type TextVariant } from "../../theme";
import { Text } from "../ui";
import { FormulaSvg } from "./FormulaSvg";
import type { Span } from "./parseBlocks";
import type { FormulaToken } from "./tokenize";
import { typesetFormula } from "./typesetFormula";

export interface Appearance {
  variant: TextVariant;
  color: ColorName;
  /** The size of one em of a formula, in points. */
  emSize: number;
}

/** From this API level on, Android enlarges small sizes only, and leaves a formula's nearly as is. */
const NONLINEAR_SCALING_API_LEVEL = 34;

/** Android multiplies the size of a view in a text by the font scale, which `emSize` already has. */
function getInlineViewScale(): number {
  if (Platform.OS !== "android") return 1;
  const fontScale = PixelRatio.getFontScale();
  return Platform.Version < NONLINEAR_SCALING_API_LEVEL ? fontScale : Math.min(fontScale, 1);
}

function InlineFormula({ formula, appearance }: { formula: FormulaToken; appearance: Appearance }) {
  const colors = useColors();
  const { emSize, color } = appearance;
  const drawing = typesetFormula(formula.tex, false);
  if (!drawing) return formula.source;
  // A view in a text stands on the baseline, so it is as tall as the ascent and the depth overflows.
  const boxEmSize = emSize / getInlineViewScale();
  const size = {
    width: drawing.widthEm * boxEmSize,
    height: Math.max(drawing.ascentEm, 0) * boxEmSize,
  };
  return (
    <View role="img" aria-label={formula.tex} style={size}>
      <View style={[styles.drawing, { bottom: -drawing.depthEm * emSize }]}>
        <FormulaSvg drawing={drawing} emSize={emSize} color={colors[color]} />
      </View>
    </View>
  );
}

interface ParagraphProps {
  spans: Span[];
  appearance: Appearance;
  numberOfLines?: number;
}

export function Paragraph({ spans, appearance, numberOfLines }: ParagraphProps) {
  const { variant, color } = appearance;
  const hasFormula = spans.some((span) => span.kind === "formula");
  const style = hasFormula && [
    styles.growingLines,
    numberOfLines === undefined && styles.unclipped,
  ];
  const textProps = { variant, color, style };
  // A phone's screen reader skips the views inside a text.
  const spokenText = spans.map((span) => (span.kind === "text" ? span.text : span.tex)).join("");
  return (
    <Text {...textProps} aria-label={spokenText} numberOfLines={numberOfLines}>
      {spans.map((span, index) => {
        if (span.kind === "formula") {
          return <InlineFormula key={index} formula={span} appearance={appearance} />;
        }
        if (!span.isEmphasized) return span.text;
        return (
          <Text key={index} {...textProps} weight="semibold">
            {span.text}
          </Text>
        );
      })}
    </Text>
  );
}

const styles = StyleSheet.create({
  drawing: { position: "absolute", left: 0 },
  // With a fixed line height, a phone lets a tall formula overlap the line above.
  growingLines: { lineHeight: undefined },
  // A text clips by default, which on iOS cuts off the depth of a formula in the last line.
  unclipped: { overflow: "visible" },
});
