import { countBy } from "es-toolkit/array/countBy";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Column, Icon, Row, Text, Touchable } from "../../../components/ui";
import { createStyles, radii, spacing, useColors, type Colors } from "../../../theme";
import type { TileStyle } from "./tileStyles";

const COLUMN_COUNT = 6;

interface QuestionPaletteProps<State extends string> {
  /** One per question, in the order of the paper. */
  states: State[];
  tileStyles: Record<State, TileStyle>;
  getStateName: (state: State) => string;
  currentIndex: number;
  onSelect: (index: number) => void;
}

function getTileColors(colors: Colors, { background }: TileStyle) {
  const border = background === "card" ? "border" : background;
  return { backgroundColor: colors[background], borderColor: colors[border] };
}

/** A legend with counts, and a numbered tile for each question. */
export function QuestionPalette<State extends string>(props: QuestionPaletteProps<State>) {
  const { states, tileStyles, getStateName, currentIndex, onSelect } = props;
  const { t } = useTranslation("onlineTests");
  const colors = useColors();
  const styles = useStyles();
  const counts = countBy(states, (state) => state);
  const presentStates = (Object.keys(tileStyles) as State[]).filter((state) => state in counts);
  return (
    <Column gap="md">
      <View style={styles.legend}>
        {presentStates.map((state) => (
          <Row key={state} gap="xs">
            <View style={[styles.swatch, getTileColors(colors, tileStyles[state])]} />
            <Text variant="caption" color="muted">
              {`${counts[state]} ${getStateName(state)}`}
            </Text>
          </Row>
        ))}
      </View>
      <View style={styles.grid}>
        {states.map((state, index) => {
          const { content, icon } = tileStyles[state];
          const isCurrent = index === currentIndex;
          return (
            <Touchable
              key={index}
              label={`${t("question.number", { number: index + 1 })}, ${getStateName(state)}`}
              onPress={() => onSelect(index)}
              style={[styles.cell, isCurrent && styles.currentCell]}
            >
              <View style={[styles.tile, getTileColors(colors, tileStyles[state])]}>
                <Text variant="label" color={content}>
                  {index + 1}
                </Text>
                <View style={styles.mark}>
                  {icon && <Icon name={icon} size={12} color={content} />}
                </View>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  legend: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.sm, columnGap: spacing.lg },
  swatch: { width: 14, height: 14, borderWidth: 1, borderRadius: spacing.xs },
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -spacing.xs },
  cell: {
    // Rounded down, so that rounding to pixels cannot push the last column to the next row.
    width: `${Math.floor(1000 / COLUMN_COUNT) / 10}%`,
    padding: spacing.xxs,
    borderWidth: 2,
    borderRadius: radii.lg,
    borderColor: colors.transparent,
  },
  currentCell: { borderColor: colors.accent },
  tile: {
    minHeight: 48,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radii.md,
  },
  mark: { position: "absolute", top: spacing.xxs, right: spacing.xs },
}));
