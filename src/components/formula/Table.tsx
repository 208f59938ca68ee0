import { range } from "es-toolkit/math/range";
import { View } from "react-native";
import { createStyles, radii, spacing } from "../../theme";
import { Paragraph, type Appearance } from "./Paragraph";
import type { Span } from "./parseBlocks";
import { SideScroller } from "./SideScroller";
import { typesetFormula } from "./typesetFormula";

const CHARACTER_WIDTH_EM = 0.55;
const MAX_TEXT_WIDTH_EM = 12;

function estimateWidthEm(spans: Span[]): number {
  const formulaWidths = spans.map((span) =>
    span.kind === "formula" ? (typesetFormula(span.tex, false)?.widthEm ?? MAX_TEXT_WIDTH_EM) : 0,
  );
  const text = spans.map((span) => (span.kind === "text" ? span.text : "")).join("");
  const textWidth = Math.min(text.length * CHARACTER_WIDTH_EM, MAX_TEXT_WIDTH_EM);
  return formulaWidths.reduce((total, width) => total + width, textWidth + 1);
}

/** React Native has no table layout, so each column gets the estimated width of its widest cell. */
export function Table({ rows, appearance }: { rows: Span[][][]; appearance: Appearance }) {
  const styles = useStyles();
  const columnWidths = range(Math.max(0, ...rows.map((cells) => cells.length))).map((column) => {
    const widthEm = Math.max(...rows.map((cells) => estimateWidthEm(cells[column] ?? [])));
    return widthEm * appearance.emSize + 2 * spacing.sm;
  });
  return (
    <SideScroller>
      <View role="table" style={styles.table}>
        {rows.map((cells, rowIndex) => (
          <View key={rowIndex} role="row" style={[styles.row, rowIndex > 0 && styles.laterRow]}>
            {columnWidths.map((width, column) => (
              <View
                key={column}
                role="cell"
                style={[styles.cell, column > 0 && styles.laterCell, { width }]}
              >
                <Paragraph spans={cells[column] ?? []} appearance={appearance} />
              </View>
            ))}
          </View>
        ))}
      </View>
    </SideScroller>
  );
}

const useStyles = createStyles((colors) => ({
  table: { borderWidth: 1, borderRadius: radii.sm, borderColor: colors.border },
  row: { flexDirection: "row", borderColor: colors.border },
  laterRow: { borderTopWidth: 1 },
  cell: {
    padding: spacing.sm,
    alignItems: "center",
    justifyContent: "center",
    borderColor: colors.border,
  },
  laterCell: { borderLeftWidth: 1 },
}));
