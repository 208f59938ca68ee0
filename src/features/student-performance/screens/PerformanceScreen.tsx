import type { PerformanceSummary } from "@tarang/domain/student-performance";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Card,
  Chip,
  ChipRow,
  EmptyState,
  Header,
  ListSkeleton,
  QueryView,
  Screen,
  ScrollContent,
  StatRow,
} from "../../../components/ui";
import { formatPercent, joinDetails } from "../../../lib/format";
import { useAppNavigation, type ScreenProps } from "../../../lib/navigation";
import { useAccount } from "../../auth";
import { ScoreDetails } from "../components/ScoreDetails";
import { useSummaries } from "../hooks/summaries";

export function PerformanceScreen({ route }: ScreenProps<"Performance">) {
  const { t } = useTranslation("studentPerformance");
  const isOwn = useAccount().userId === route.params.studentId;
  const query = useSummaries(route.params.studentId);
  const [selectedBatchId, setSelectedBatchId] = useState(route.params.batchId);
  const summaries = query.data ?? [];
  const summary = summaries.find(({ batchId }) => batchId === selectedBatchId) ?? summaries[0];
  return (
    <Screen
      header={
        <Header
          title={t("title")}
          subtitle={summary && joinDetails(!isOwn && summary.studentName, summary.batchName)}
        />
      }
      toolbar={
        summaries.length > 1 && (
          <ChipRow>
            {summaries.map(({ batchId, batchName }) => (
              <Chip
                key={batchId}
                label={batchName}
                isSelected={batchId === summary?.batchId}
                onPress={() => setSelectedBatchId(batchId)}
              />
            ))}
          </ChipRow>
        )
      }
    >
      <QueryView query={query} skeleton={<ListSkeleton hasHero />}>
        {() => (
          <ScrollContent key={summary?.id} onRefresh={query.refetch}>
            {summary?.standing ? (
              <>
                <Card>
                  <StatRow
                    stats={[
                      {
                        label: t(isOwn ? "yourAverage" : "average"),
                        value: formatPercent(summary.averagePercent),
                      },
                      {
                        label: t("batchAverage"),
                        value: formatPercent(summary.batchAveragePercent),
                      },
                      { label: t("batchRank"), value: summary.standing.rank },
                    ]}
                  />
                </Card>
                <ScoreDetails summary={summary} />
              </>
            ) : (
              <NoScores summary={summary} isOwn={isOwn} />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function NoScores({ summary, isOwn }: { summary?: PerformanceSummary; isOwn: boolean }) {
  const { t } = useTranslation("studentPerformance");
  const navigation = useAppNavigation();
  const hasMissedTests = summary !== undefined && summary.results.length > 0;
  const practiseAction = {
    label: t("practice.start"),
    onPress: () => navigation.navigate("MistakePractice", {}),
  };
  const testsAction = {
    label: t("empty.action"),
    onPress: () => navigation.popTo("Tabs", { screen: "TestsTab" }),
  };
  const ownAction = hasMissedTests ? practiseAction : testsAction;
  return (
    <EmptyState
      illustration="pendulum"
      title={t("empty.title")}
      message={t(isOwn ? "empty.student" : "empty.other")}
      action={isOwn ? ownAction : undefined}
    />
  );
}
