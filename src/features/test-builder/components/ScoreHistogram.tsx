import { formatMarks, type HistogramBin } from "@tarang/domain/online-tests";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card, Column, Row, Text } from "../../../components/ui";
import { createStyles, spacing } from "../../../theme";

const MAX_BAR_HEIGHT = 88;

export function ScoreHistogram({ bins }: { bins: HistogramBin[] }) {
  const { t } = useTranslation("testBuilder");
  const styles = useStyles();
  const maxCount = Math.max(1, ...bins.map(({ count }) => count));
  const maxScore = bins.at(-1)?.toScore ?? 0;
  return (
    <Card>
      <Text role="heading" variant="subtitle">
        {t("report.histogram")}
      </Text>
      <Column gap="xs">
        <Row gap="xs" align="flex-end">
          {bins.map(({ fromScore, toScore, count }) => (
            <Column
              key={fromScore}
              isFlexible
              accessible
              role="img"
              aria-label={t("report.bin", {
                count,
                from: formatMarks(fromScore),
                to: formatMarks(toScore),
              })}
            >
              <Text
                variant="tab"
                color="muted"
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {count || ""}
              </Text>
              <View
                style={[
                  styles.bar,
                  count === 0 && styles.emptyBar,
                  { height: (count / maxCount) * MAX_BAR_HEIGHT },
                ]}
              />
            </Column>
          ))}
        </Row>
        <Row aria-hidden justify="space-between">
          {[0, maxScore / 2, maxScore].map((score) => (
            <Text key={score} variant="caption" color="muted">
              {score === maxScore ? t("markCount", { count: score }) : formatMarks(score)}
            </Text>
          ))}
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { minHeight: 3, borderRadius: spacing.xs, backgroundColor: colors.accent },
  emptyBar: { backgroundColor: colors.border },
}));
