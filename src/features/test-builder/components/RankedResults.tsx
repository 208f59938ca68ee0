import {
  formatMarks,
  type Attempt,
  type OnlineTest,
  type TestReport,
} from "@tarang/domain/online-tests";
import { round } from "es-toolkit/math/round";
import { useTranslation } from "react-i18next";
import {
  Button,
  Column,
  EmptyState,
  Footer,
  HeroCard,
  ListRow,
  QueryList,
  QueryView,
  StatRow,
  Text,
} from "../../../components/ui";
import { joinDetails } from "../../../lib/format";
import { createStyles, radii } from "../../../theme";
import { useExportResults, useRankedAttempts, useTestReport } from "../hooks/publishedTests";
import { ScoreHistogram } from "./ScoreHistogram";

function ReportSummary({ report }: { report: TestReport }) {
  const { t } = useTranslation("testBuilder");
  if (report.attemptCount === 0) return null;
  return (
    <>
      <HeroCard>
        <StatRow
          isOnHero
          stats={[
            { label: t("report.attempted"), value: report.attemptCount },
            { label: t("report.average"), value: formatMarks(round(report.averageScore, 1)) },
            { label: t("report.top"), value: formatMarks(report.topScore) },
          ]}
        />
      </HeroCard>
      <ScoreHistogram bins={report.histogram} />
    </>
  );
}

function ResultRow({
  attempt: { rank, studentName, score, maxScore, counts },
}: {
  attempt: Attempt;
}) {
  const { t } = useTranslation("testBuilder");
  const styles = useStyles();
  return (
    <ListRow
      leading={
        <Column align="center" justify="center" style={styles.rank}>
          <Text variant="subtitle" color="primary">
            {rank}
          </Text>
        </Column>
      }
      title={studentName}
      subtitle={joinDetails(
        t("report.correct", { count: counts?.correct ?? 0 }),
        t("report.wrong", { count: counts?.wrong ?? 0 }),
      )}
      trailing={
        <Text variant="subtitle">{`${formatMarks(score ?? 0)}/${formatMarks(maxScore)}`}</Text>
      }
    />
  );
}

export function RankedResults({ test }: { test: OnlineTest }) {
  const { t } = useTranslation("testBuilder");
  const attempts = useRankedAttempts(test);
  const exportResults = useExportResults(test);
  return (
    <>
      <QueryView query={useTestReport(test.id)}>
        {(report) => (
          <QueryList
            query={attempts}
            header={<ReportSummary report={report} />}
            renderItem={(attempt) => <ResultRow attempt={attempt} />}
            empty={
              <EmptyState
                illustration="pendulum"
                title={t("report.emptyTitle")}
                message={t("report.emptyMessage")}
              />
            }
          />
        )}
      </QueryView>
      <Footer>
        <Button
          variant="secondary"
          icon="share-outline"
          label={t("report.export")}
          isLoading={exportResults.isPending}
          onPress={() => exportResults.mutate()}
        />
      </Footer>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  rank: {
    minWidth: 42,
    minHeight: 42,
    borderRadius: radii.md,
    backgroundColor: colors.primaryContainer,
  },
}));
