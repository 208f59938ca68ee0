import { formatMoney } from "@tarang/domain/common";
import { useTranslation } from "react-i18next";
import { ListCard, ListRow } from "../../../components/ui";
import { formatTimeSpan, joinDetails } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import { useServerNow } from "../../../lib/serverClock";
import type { TeacherQueues } from "../hooks/teacherQueues";

export function TeacherQueueList({ doubts, grading, attentionCount, fees }: TeacherQueues) {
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
      <ListRow
        icon="wallet-outline"
        tone="success"
        title={t("collected", { amount: formatMoney(fees.collectedMinor) })}
        subtitle={joinDetails(
          fees.claimCount > 0 && t("claims", { count: fees.claimCount }),
          fees.refundCount > 0 && t("refunds", { count: fees.refundCount }),
          fees.openMinor > 0 && t("stillDue", { amount: formatMoney(fees.openMinor) }),
        )}
        onPress={() => navigation.navigate("FeesOverview")}
      />
    </ListCard>
  );
}
