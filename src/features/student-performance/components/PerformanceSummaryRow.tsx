import { useTranslation } from "react-i18next";
import { ListRow } from "../../../components/ui";
import { formatPercent, joinDetails } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import { useAccount } from "../../auth";
import { useSummaries } from "../hooks/summaries";
import { describeRankChange, RankChangePill } from "./RankChangePill";

/** The signed-in student's rank and average. Place it in a `ListCard`. */
export function PerformanceSummaryRow() {
  const { t } = useTranslation("studentPerformance");
  const navigation = useAppNavigation();
  const { userId } = useAccount();
  const summaries = useSummaries(userId).data;
  const summary = summaries?.[0];
  const standing = summary?.standing;
  const rankChange = standing ? describeRankChange(standing) : undefined;
  const subtitle = standing
    ? joinDetails(
        t("rank", { rank: standing.rank }),
        t("summaryRow.average", { percent: formatPercent(summary.averagePercent) }),
      )
    : summaries && t("summaryRow.empty");
  return (
    <ListRow
      icon="trending-up-outline"
      tone="success"
      title={t("summaryRow.title")}
      subtitle={subtitle}
      trailing={standing && rankChange ? <RankChangePill standing={standing} hasUnit /> : undefined}
      spokenStatus={rankChange}
      onPress={() => navigation.navigate("Performance", { studentId: userId })}
    />
  );
}
