import {
  getScoreTrend,
  listTakenTests,
  type PerformanceSummary,
} from "@tarang/domain/student-performance";
import { useTranslation } from "react-i18next";
import { Column, HeroCard, QueryView, Skeleton, StatRow, Text } from "../../../components/ui";
import { formatPercent, NO_FIGURE } from "../../../lib/format";
import { getFirstName } from "../../../lib/names";
import { useAppNavigation } from "../../../lib/navigation";
import { radii } from "../../../theme";
import { useAssignmentProgress } from "../../assignments";
import { useAttendanceSummary } from "../../sessions";
import { useSummaries } from "../hooks/summaries";
import { ScoreTrendCard, toTrendPoints } from "./ScoreTrendCard";

const RECENT_TEST_COUNT = 6;

interface WardProgressProps {
  studentId: string;
  studentName: string;
}

/** A parent's view of one ward: the headline figures and recent scores. */
export function WardProgress({ studentId, studentName }: WardProgressProps) {
  const { t } = useTranslation("studentPerformance");
  const navigation = useAppNavigation();
  const query = useSummaries(studentId);
  const name = getFirstName(studentName);
  return (
    <QueryView query={query} skeleton={<Skeleton height={140} radius={radii.xl} />}>
      {([summary]) => (
        <>
          <WardHeadline studentId={studentId} name={name} summary={summary} />
          {summary?.standing && (
            <ScoreTrendCard
              title={t("ward.recentScores")}
              seriesName={name}
              points={toTrendPoints(listTakenTests(summary.results).slice(-RECENT_TEST_COUNT))}
              onSeeAll={() => navigation.navigate("Performance", { studentId })}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

interface WardHeadlineProps {
  studentId: string;
  name: string;
  summary?: PerformanceSummary;
}

function WardHeadline({ studentId, name, summary }: WardHeadlineProps) {
  const { t } = useTranslation("studentPerformance");
  const attendance = useAttendanceSummary(studentId).data;
  const work = useAssignmentProgress(studentId).data;
  const percents = listTakenTests(summary?.results ?? []).map(({ percent }) => percent);
  const { direction, streakLength } = getScoreTrend(percents);
  const detail = t(`ward.${direction}Detail`, {
    count: streakLength,
    percent: formatPercent(summary?.averagePercent),
    batchPercent: formatPercent(summary?.batchAveragePercent),
  });
  return (
    <HeroCard>
      <Column>
        <Text role="heading" variant="subtitle" color="onHero">
          {t(`ward.${direction}`, { name })}
        </Text>
        <Text variant="caption" color="onHeroMuted">
          {percents.length > 0 ? detail : t("ward.noTests")}
        </Text>
      </Column>
      <StatRow
        isOnHero
        stats={[
          { label: t("attendance"), value: formatPercent(attendance?.percent) },
          { label: t("lastTest"), value: formatPercent(percents.at(-1)) },
          {
            label: t("assignments"),
            value: work?.totalCount ? `${work.submittedCount}/${work.totalCount}` : NO_FIGURE,
          },
        ]}
      />
    </HeroCard>
  );
}
