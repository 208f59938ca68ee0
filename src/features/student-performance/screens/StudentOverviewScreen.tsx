import { formatMoney } from "@tarang/domain/common";
import { getAttendancePercent, sumAttendance } from "@tarang/domain/sessions";
import type { AttentionReason } from "@tarang/domain/student-performance";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Column,
  Header,
  HeroCard,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryView,
  Screen,
  ScrollContent,
  StatRow,
  Text,
} from "../../../components/ui";
import { formatPercent, NO_FIGURE } from "../../../lib/format";
import { useAppNavigation, type ScreenProps } from "../../../lib/navigation";
import { combineQueries, mapQuery } from "../../../lib/query";
import { createStyles, radii, spacing } from "../../../theme";
import { useEnrollment } from "../../courses";
import { useAttendanceSummary } from "../../sessions";
import { AttentionReasons } from "../components/AttentionRow";
import { RecentWork } from "../components/RecentWork";
import { ScoreDetails } from "../components/ScoreDetails";
import { useAttentionReasons } from "../hooks/attention";
import { useOpenAmountMinor, useRecentWork } from "../hooks/studentRecords";
import { useSummaries } from "../hooks/summaries";

export function StudentOverviewScreen({ route }: ScreenProps<"StudentOverview">) {
  const { batchId, studentId } = route.params;
  const { t } = useTranslation("studentPerformance");
  const navigation = useAppNavigation();
  const enrollment = useEnrollment(batchId, studentId);
  const query = combineQueries({
    enrollment,
    summary: mapQuery(
      useSummaries(studentId),
      (summaries) => summaries.find((summary) => summary.batchId === batchId) ?? null,
    ),
    attendance: mapQuery(useAttendanceSummary(studentId), ({ summaries }) =>
      sumAttendance(summaries.filter((summary) => summary.batchId === batchId)),
    ),
    reasons: useAttentionReasons(batchId, studentId),
    openAmountMinor: useOpenAmountMinor(batchId, studentId),
    work: useRecentWork(batchId, studentId),
  });
  const title = enrollment.data?.studentName ?? t("overview.title");

  return (
    <Screen header={<Header title={title} subtitle={enrollment.data?.batchName} />}>
      <QueryView query={query} skeleton={<ListSkeleton hasHero />}>
        {({ summary, attendance, reasons, openAmountMinor, work }) => (
          <ScrollContent onRefresh={query.refetch}>
            <HeroCard>
              <StatRow
                isOnHero
                stats={[
                  { label: t("average"), value: formatPercent(summary?.averagePercent) },
                  { label: t("batchRank"), value: summary?.standing?.rank ?? NO_FIGURE },
                  {
                    label: t("attendance"),
                    value: formatPercent(getAttendancePercent(attendance)),
                  },
                ]}
              />
            </HeroCard>
            {reasons.length > 0 && <AttentionCard reasons={reasons} />}
            <ListCard>
              <ListRow
                icon="calendar-outline"
                title={t("attendance")}
                subtitle={
                  attendance.sessionCount > 0
                    ? t("overview.attended", { ...attendance })
                    : t("overview.noClasses")
                }
                onPress={() => navigation.navigate("Attendance", route.params)}
              />
              <ListRow
                icon="wallet-outline"
                tone={openAmountMinor > 0 ? "warning" : "success"}
                title={t("overview.fees")}
                subtitle={
                  openAmountMinor > 0
                    ? t("overview.feesOpen", { amount: formatMoney(openAmountMinor) })
                    : t("overview.feesClear")
                }
                onPress={() => navigation.navigate("StudentFees", route.params)}
              />
            </ListCard>
            {summary?.standing ? (
              <ScoreDetails summary={summary} />
            ) : (
              <Banner icon="document-text-outline" message={t("overview.noScores")} />
            )}
            {work.length > 0 ? (
              <RecentWork work={work} />
            ) : (
              <Banner icon="create-outline" message={t("overview.noAssignments")} />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function AttentionCard({ reasons }: { reasons: AttentionReason[] }) {
  const { t } = useTranslation("studentPerformance");
  const styles = useStyles();
  return (
    <Column gap="xs" style={styles.attention}>
      <Text role="heading" variant="subtitle" color="warning">
        {t("attention.title")}
      </Text>
      <AttentionReasons reasons={reasons} />
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  attention: {
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.warningContainer,
  },
}));
