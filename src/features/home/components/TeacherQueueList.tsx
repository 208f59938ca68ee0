import { formatMoney } from "@tarang/domain/common";
import type { FeeTotals } from "@tarang/domain/fees";
import { useTranslation } from "react-i18next";
import { ListCard, ListRow } from "../../../components/ui";
import { formatTimeSpan, joinDetails } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import type { QueryState } from "../../../lib/query";
import { useServerNow } from "../../../lib/serverClock";
import type { TeacherQueues } from "../hooks/teacherQueues";

function FeesRow({ query: { data: fees, error } }: { query: QueryState<FeeTotals> }) {
  const { t } = useTranslation("home", { keyPrefix: "teacher" });
  const navigation = useAppNavigation();
  const row = {
    icon: "wallet-outline",
    tone: "success",
    onPress: () => navigation.navigate("FeesOverview"),
  } as const;
  if (!fees) {
    return <ListRow {...row} title={t("fees")} subtitle={error ? t("feesFailed") : undefined} />;
  }
  return (
    <ListRow
      {...row}
      title={t("collected", { amount: formatMoney(fees.collectedMinor) })}
      subtitle={joinDetails(
        fees.claimCount > 0 && t("claims", { count: fees.claimCount }),
        fees.refundCount > 0 && t("refunds", { count: fees.refundCount }),
        fees.openMinor > 0 && t("stillDue", { amount: formatMoney(fees.openMinor) }),
      )}
    />
  );
}

interface TeacherQueueListProps extends TeacherQueues {
  fees: QueryState<FeeTotals>;
}

export function TeacherQueueList({ doubts, grading, attentionCount, fees }: TeacherQueueListProps) {
  const { t } = useTranslation("home", { keyPrefix: "teacher" });
  const navigation = useAppNavigation();
  const now = useServerNow();
  const openReview = (section: "doubts" | "grading") =>
    navigation.navigate("Tabs", { screen: "ReviewTab", params: { section } });
  const waitedMs = doubts.oldestWaitingSince && now.getTime() - doubts.oldestWaitingSince.getTime();
  return (
    <ListCard>
      <ListRow
        icon="help-circle-outline"
        tone={doubts.count > 0 ? "danger" : "primary"}
        title={doubts.count > 0 ? t("doubts", { count: doubts.count }) : t("noDoubts")}
        subtitle={
          waitedMs === null ? undefined : t("oldestDoubt", { span: formatTimeSpan(waitedMs) })
        }
        onPress={() => openReview("doubts")}
      />
      <ListRow
        icon="create-outline"
        tone="review"
        title={grading.count > 0 ? t("grading", { count: grading.count }) : t("noGrading")}
        subtitle={grading.oldestTitle ?? undefined}
        onPress={() => openReview("grading")}
      />
      <ListRow
        icon={attentionCount > 0 ? "alert-circle-outline" : "checkmark-circle-outline"}
        tone={attentionCount > 0 ? "warning" : "primary"}
        title={attentionCount > 0 ? t("attention", { count: attentionCount }) : t("noAttention")}
        subtitle={attentionCount > 0 ? t("attentionHint") : undefined}
        onPress={() => navigation.navigate("NeedsAttention")}
      />
      <FeesRow query={fees} />
    </ListCard>
  );
}
