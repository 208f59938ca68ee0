import { clamp } from "es-toolkit/math/clamp";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { LineChart } from "react-native-gifted-charts";
import { Text } from "../../../components/ui";
import { formatDate, formatDatePattern, formatPercent, joinDetails } from "../../../lib/format";
import { spacing, typography, useColors } from "../../../theme";

const CHART_HEIGHT = 130;
const AXIS_WIDTH = 28;
const EDGE_SPACING = 18;
const LABEL_WIDTH = 54;
/** Past this many tests, markers would hide the line. */
const MAX_MARKER_COUNT = 15;
const MAX_SPOKEN_POINT_COUNT = 6;

export interface TrendPoint {
  date: Date;
  percent: number;
  /** Null on a chart with a single line. */
  batchPercent: number | null;
}

function toChartValue(percent: number) {
  return { value: clamp(percent, 0, 100) };
}

/** Takes at least two points, oldest first. */
export function ScoreTrendChart({ points }: { points: TrendPoint[] }) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const plotWidth = width - AXIS_WIDTH;
  const pointSpacing = (plotWidth - 2 * EDGE_SPACING) / (points.length - 1);
  const batchPercents = points.flatMap(({ batchPercent }) => batchPercent ?? []);
  const description = points
    .slice(-MAX_SPOKEN_POINT_COUNT)
    .map(({ date, percent }) => `${formatDate(date)}: ${formatPercent(percent)}`);

  return (
    <View
      accessible
      role="img"
      aria-label={joinDetails(...description)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <>
          <LineChart
            // The library keeps its first layout and colours.
            key={`${width}${colors.accent}`}
            data={points.map(({ percent }) => toChartValue(percent))}
            data2={batchPercents.length > 0 ? batchPercents.map(toChartValue) : undefined}
            width={plotWidth}
            height={CHART_HEIGHT}
            spacing={pointSpacing}
            initialSpacing={EDGE_SPACING}
            endSpacing={0}
            disableScroll
            maxValue={100}
            noOfSections={2}
            rulesType="solid"
            rulesColor={colors.border}
            xAxisColor={colors.border}
            xAxisLabelsHeight={0}
            yAxisThickness={0}
            yAxisLabelWidth={AXIS_WIDTH}
            yAxisTextStyle={{ ...typography.tab, color: colors.muted }}
            areaChart1
            color1={colors.accent}
            thickness1={2.5}
            startFillColor1={colors.accent}
            endFillColor1={colors.accent}
            startOpacity1={0.18}
            endOpacity1={0.04}
            dataPointsColor1={colors.accent}
            dataPointsRadius1={4.5}
            hideDataPoints1={points.length > MAX_MARKER_COUNT}
            color2={colors.muted}
            thickness2={1.5}
            strokeDashArray2={[4, 4]}
            hideDataPoints2
          />
          <DateLabels points={points} pointSpacing={pointSpacing} />
        </>
      )}
    </View>
  );
}

/** Labels the latest test, and as many earlier ones as fit. */
function DateLabels({ points, pointSpacing }: { points: TrendPoint[]; pointSpacing: number }) {
  const step = Math.ceil((LABEL_WIDTH - spacing.xs) / pointSpacing);
  return points.map(
    ({ date }, index) =>
      (points.length - 1 - index) % step === 0 && (
        <Text
          key={index}
          variant="tab"
          color="muted"
          align="center"
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.label, { left: index * pointSpacing }]}
        >
          {formatDatePattern(date, "d MMM")}
        </Text>
      ),
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT + 36, pointerEvents: "none" },
  label: {
    position: "absolute",
    bottom: 0,
    width: LABEL_WIDTH,
    marginLeft: AXIS_WIDTH + EDGE_SPACING - LABEL_WIDTH / 2,
  },
});
