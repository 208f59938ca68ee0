import { formatMarks, type Attempt } from "@tarang/domain/online-tests";
import { round } from "es-toolkit/math/round";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Column, HeroCard, ProgressRing, Row, Text } from "../../../components/ui";
import { formatDateTime } from "../../../lib/format";
import { radii, spacing, useColors } from "../../../theme";
import { useHasPassed } from "../hooks/clock";

const RING_SIZE = 112;

function ScoreRing({ score, maxScore }: { score: number; maxScore: number }) {
  const { t } = useTranslation("onlineTests");
  const marks = { score: formatMarks(score), total: formatMarks(maxScore) };
  return (
    <View accessible role="img" aria-label={t("result.scoreLabel", marks)} style={styles.ring}>
      <ProgressRing
        fraction={score / maxScore}
        size={RING_SIZE}
        strokeWidth={10}
        color="highlight"
        trackColor="heroOverlay"
      />
      <Text variant={marks.score.length > 4 ? "titleSmall" : "titleLarge"} color="onHero">
        {marks.score}
      </Text>
      <Text variant="caption" color="onHeroMuted">
        {t("result.outOf", marks)}
      </Text>
    </View>
  );
}

function Standing({ attempt }: { attempt: Attempt }) {
  const { t } = useTranslation("onlineTests");
  const colors = useColors();
  const lead = round((attempt.score ?? 0) - (attempt.averageScore ?? 0), 1);
  const comparison = lead > 0 ? "result.aboveAverage" : "result.belowAverage";
  return (
    <>
      <Row align="baseline">
        <Text variant="display" color="onHero">
          {attempt.rank}
        </Text>
        <Text variant="subtitle" color="onHero">
          {t("result.outOf", { total: attempt.attemptCount })}
        </Text>
      </Row>
      <Text variant="caption" color="onHeroMuted">
        {t("result.percentile", { percentile: attempt.percentile })}
      </Text>
      {/* Not a Pill, whose single line would be cut off at large text sizes. */}
      <View style={[styles.comparison, { backgroundColor: colors.heroOverlay }]}>
        <Text variant="caption" weight="semibold" color="onHero">
          {lead === 0
            ? t("result.atAverage")
            : t(comparison, { marks: formatMarks(Math.abs(lead)) })}
        </Text>
      </View>
    </>
  );
}

function PendingRank({ closesAt }: { closesAt: Date }) {
  const { t } = useTranslation("onlineTests");
  const isClosed = useHasPassed(closesAt);
  return (
    <>
      <Text variant="titleSmall" color="onHero">
        {t(isClosed ? "result.rankingNow" : "result.rankAfterClose")}
      </Text>
      <Text variant="caption" color="onHeroMuted">
        {isClosed ? t("result.rankingSoon") : formatDateTime(closesAt)}
      </Text>
    </>
  );
}

export function ScoreHero({ attempt, closesAt }: { attempt: Attempt; closesAt: Date }) {
  const { t } = useTranslation("onlineTests");
  return (
    <HeroCard>
      <Row gap="lg">
        <ScoreRing score={attempt.score ?? 0} maxScore={attempt.maxScore} />
        <Column isFlexible gap="xs">
          <Text variant="caption" color="onHeroMuted">
            {t("result.yourRank")}
          </Text>
          {attempt.rank === null ? (
            <PendingRank closesAt={closesAt} />
          ) : (
            <Standing attempt={attempt} />
          )}
        </Column>
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: "center", justifyContent: "center" },
  comparison: {
    alignSelf: "flex-start",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
});
