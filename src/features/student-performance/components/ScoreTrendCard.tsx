import type { TakenTest } from "@tarang/domain/student-performance";
import { useTranslation } from "react-i18next";
import Svg, { Line } from "react-native-svg";
import { Card, PercentBar, Row, Text, Touchable } from "../../../components/ui";
import { useColors } from "../../../theme";
import type * as ChartModule from "./ScoreTrendChart";

export function toTrendPoints(tests: TakenTest[]): ChartModule.TrendPoint[] {
  return tests.map(({ closedAt, percent, batchPercent }) => ({
    date: closedAt,
    percent,
    batchPercent,
  }));
}

interface ScoreTrendCardProps {
  title: string;
  /** Whose scores the solid line shows. */
  seriesName: string;
  /** Oldest first. */
  points: ChartModule.TrendPoint[];
  onSeeAll?: () => void;
}

export function ScoreTrendCard({ title, seriesName, points, onSeeAll }: ScoreTrendCardProps) {
  const { t } = useTranslation(["studentPerformance", "common"]);
  // This card is loaded at launch through index.ts, and the chart library must not be.
  const { ScoreTrendChart } = require("./ScoreTrendChart") as typeof ChartModule;
  const [firstPoint] = points;
  if (!firstPoint) return null;
  const hasTrend = points.length > 1;
  const hasBatchLine = firstPoint.batchPercent !== null;
  const legend = hasTrend && hasBatchLine && (
    <Row gap="md" justify="center" style={{ flexShrink: 1 }}>
      <LegendEntry label={seriesName} />
      <LegendEntry label={t("batch")} isDashed />
    </Row>
  );
  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <Text role="heading" variant="subtitle">
          {title}
        </Text>
        {onSeeAll ? (
          <Touchable label={`${t("common:seeAll")}: ${title}`} onPress={onSeeAll} hitSlop={14}>
            <Text variant="label" color="accent">
              {t("common:seeAll")}
            </Text>
          </Touchable>
        ) : (
          legend
        )}
      </Row>
      {hasTrend ? (
        <ScoreTrendChart points={points} />
      ) : (
        <>
          <PercentBar label={seriesName} percent={firstPoint.percent} color="accent" />
          {firstPoint.batchPercent !== null && (
            <PercentBar label={t("batchAverage")} percent={firstPoint.batchPercent} color="muted" />
          )}
          <Text variant="caption" color="muted">
            {t("firstTestHint")}
          </Text>
        </>
      )}
      {onSeeAll && legend}
    </Card>
  );
}

function LegendEntry({ label, isDashed = false }: { label: string; isDashed?: boolean }) {
  const colors = useColors();
  return (
    <Row gap="xs" style={{ flexShrink: 1 }}>
      <Svg aria-hidden width={14} height={4}>
        <Line
          x2={14}
          y1={2}
          y2={2}
          stroke={isDashed ? colors.muted : colors.accent}
          strokeWidth={isDashed ? 1.5 : 2.5}
          strokeDasharray={isDashed ? "3 2.5" : undefined}
        />
      </Svg>
      <Text variant="caption" color="muted" numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}
