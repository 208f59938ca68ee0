import type { AttentionFlag, BatchInsight } from "@tarang/domain/student-performance";
import { useTranslation } from "react-i18next";
import {
  Banner,
  EmptyState,
  Header,
  HeroCard,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryView,
  Screen,
  ScrollContent,
  Section,
  StatRow,
} from "../../../components/ui";
import { formatPercent } from "../../../lib/format";
import { useAppNavigation, type ScreenProps } from "../../../lib/navigation";
import { combineQueries } from "../../../lib/query";
import { useBatch } from "../../courses";
import { AttentionRow } from "../components/AttentionRow";
import { ChapterSection } from "../components/ChapterSection";
import { ScoreTrendCard } from "../components/ScoreTrendCard";
import { useAttentionFlags } from "../hooks/attention";
import { useBatchInsight } from "../hooks/summaries";

const VISIBLE_FLAG_COUNT = 3;

export function BatchInsightsScreen({ route }: ScreenProps<"BatchInsights">) {
  const { batchId } = route.params;
  const { t } = useTranslation("studentPerformance");
  const batch = useBatch(batchId).data;
  const query = combineQueries({
    insight: useBatchInsight(batchId),
    flags: useAttentionFlags(batchId),
  });
  return (
    <Screen header={<Header title={t("insights.title")} subtitle={batch?.name} />}>
      <QueryView query={query} skeleton={<ListSkeleton hasHero />}>
        {({ insight, flags }) => (
          <ScrollContent onRefresh={query.refetch}>
            {insight?.studentCount ? (
              <>
                <BatchScores insight={insight} />
                <FlaggedStudents batchId={batchId} flags={flags} />
                <BatchLinks batchId={batchId} />
              </>
            ) : (
              <EmptyState
                illustration="prism"
                title={t("insights.emptyTitle")}
                message={t("insights.emptyMessage")}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function BatchScores({ insight }: { insight: BatchInsight }) {
  const { t } = useTranslation("studentPerformance");
  const points = insight.tests.flatMap(({ closedAt, batchPercent }) =>
    batchPercent === null ? [] : [{ date: closedAt, percent: batchPercent, batchPercent: null }],
  );
  return (
    <>
      <HeroCard>
        <StatRow
          isOnHero
          stats={[
            { label: t("insights.students"), value: insight.studentCount },
            { label: t("batchAverage"), value: formatPercent(insight.averagePercent) },
            { label: t("insights.tests"), value: insight.tests.length },
          ]}
        />
      </HeroCard>
      {points.length === 0 && <Banner icon="time-outline" message={t("insights.noTests")} />}
      <ScoreTrendCard title={t("scoreTrend")} seriesName={t("batchAverage")} points={points} />
      <ChapterSection title={t("insights.weakestChapters")} chapters={insight.chapters} />
    </>
  );
}

function FlaggedStudents({ batchId, flags }: { batchId: string; flags: AttentionFlag[] }) {
  const { t } = useTranslation(["studentPerformance", "common"]);
  const navigation = useAppNavigation();
  const seeAll = {
    label: t("common:seeAll"),
    onPress: () => navigation.navigate("NeedsAttention", { batchId }),
  };
  return (
    <Section
      title={t("attention.title")}
      action={flags.length > VISIBLE_FLAG_COUNT ? seeAll : undefined}
    >
      {flags.length === 0 ? (
        <Banner
          tone="success"
          icon="checkmark-circle-outline"
          message={t("attention.emptyTitle")}
        />
      ) : (
        <ListCard>
          {flags.slice(0, VISIBLE_FLAG_COUNT).map((flag) => (
            <AttentionRow key={flag.id} flag={flag} />
          ))}
        </ListCard>
      )}
    </Section>
  );
}

function BatchLinks({ batchId }: { batchId: string }) {
  const { t } = useTranslation("studentPerformance");
  const navigation = useAppNavigation();
  return (
    <ListCard>
      <ListRow
        icon="podium-outline"
        title={t("leaderboard.title")}
        onPress={() => navigation.navigate("Leaderboard", { batchId })}
      />
      <ListRow
        icon="people-outline"
        tone="review"
        title={t("groups.title")}
        subtitle={t("groups.hint")}
        onPress={() => navigation.navigate("PeerGroups", { batchId })}
      />
    </ListCard>
  );
}
