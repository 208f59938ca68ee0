import { memo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import {
  MAX_FONT_SCALE,
  spacing,
  typography,
  useColors,
  type ColorName,
  type TextVariant,
} from "../../theme";
import { Text } from "../ui";
import { FormulaSvg } from "./FormulaSvg";
import { Paragraph, type Appearance } from "./Paragraph";
import { hasFormatting, parseBlocks, type Block } from "./parseBlocks";
import { SideScroller } from "./SideScroller";
import { Table } from "./Table";
import type { FormulaToken } from "./tokenize";
import { typesetFormula } from "./typesetFormula";

/** Brings the x-height of the TeX font close to that of Poppins. */
const FORMULA_SCALE = 1.12;
/** The most that margins, padding and an option's letter take from the window's width. */
const MAX_HORIZONTAL_INSET = 128;
/** A deeper formula would overlap the next line. */
const MAX_INLINE_DEPTH_EM = 0.75;

interface BlockFormulaProps {
  formula: FormulaToken;
  punctuation: string;
  appearance: Appearance;
}

function BlockFormula({ formula, punctuation, appearance }: BlockFormulaProps) {
  const colors = useColors();
  const drawing = typesetFormula(formula.tex, formula.isDisplay);
  if (!drawing) return null;
  return (
    <SideScroller isCentered={formula.isDisplay}>
      <View accessible role="img" aria-label={formula.tex}>
        <FormulaSvg drawing={drawing} emSize={appearance.emSize} color={colors[appearance.color]} />
      </View>
      <Text variant={appearance.variant} color={appearance.color}>
        {punctuation}
      </Text>
    </SideScroller>
  );
}

function BlockView({ block, appearance }: { block: Block; appearance: Appearance }) {
  if (block.kind === "paragraph") return <Paragraph spans={block.spans} appearance={appearance} />;
  if (block.kind === "table") return <Table rows={block.rows} appearance={appearance} />;
  return <BlockFormula {...block} appearance={appearance} />;
}

interface FormulaTextProps {
  text: string;
  variant?: TextVariant;
  color?: ColorName;
  /** Shows only the start of the first paragraph, for a row of a list. */
  numberOfLines?: number;
}

/** Text with TeX formulas (`$…$`, `\(…\)`, `$$…$$`, `\[…\]`), `\textbf` and `tabular` tables. */
export const FormulaText = memo(function FormulaText(props: FormulaTextProps) {
  const { text, variant = "body", color = "text", numberOfLines } = props;
  const { width, fontScale } = useWindowDimensions();
  if (!hasFormatting(text)) {
    return (
      <Text variant={variant} color={color} numberOfLines={numberOfLines}>
        {text}
      </Text>
    );
  }

  const emSize = typography[variant].fontSize * Math.min(fontScale, MAX_FONT_SCALE) * FORMULA_SCALE;
  const appearance = { variant, color, emSize };
  if (numberOfLines !== undefined) {
    const paragraph = parseBlocks(text, () => false).find((block) => block.kind === "paragraph");
    const spans = paragraph?.spans ?? [];
    return <Paragraph spans={spans} appearance={appearance} numberOfLines={numberOfLines} />;
  }

  function needsOwnLine({ tex, isDisplay }: FormulaToken): boolean {
    const drawing = typesetFormula(tex, isDisplay);
    if (!drawing) return false;
    const isWide = drawing.widthEm * emSize > width - MAX_HORIZONTAL_INSET;
    return isDisplay || isWide || drawing.depthEm > MAX_INLINE_DEPTH_EM;
  }
  return (
    <View style={styles.blocks}>
      {parseBlocks(text, needsOwnLine).map((block, index) => (
        <BlockView key={index} block={block} appearance={appearance} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  blocks: { flexShrink: 1, gap: spacing.sm },
});
