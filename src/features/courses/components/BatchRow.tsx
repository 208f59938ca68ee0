import { toCalendarDate } from "@tarang/domain/common";
import { hasBatchEnded, type Batch } from "@tarang/domain/courses";
import { useTranslation } from "react-i18next";
import { ListRow, Pill } from "../../../components/ui";
import { formatDate } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import { getServerNow } from "../../../lib/serverClock";
import { useCourseLabels } from "../hooks/labels";

function useBatchStatus(batch: Batch) {
  const { t } = useTranslation("courses");
  const now = getServerNow();
  if (hasBatchEnded(batch, now)) return { label: t("status.expired"), tone: "primary" } as const;
  if (toCalendarDate(now, batch.timeZone) >= batch.startDate)
    return { label: t("teacher.running"), tone: "success" } as const;
  return {
    label: t("teacher.startsOn", { date: formatDate(batch.startDate) }),
    tone: "warning",
  } as const;
}

/** A batch as its teacher sees it. */
export function BatchRow({ batch }: { batch: Batch }) {
  const navigation = useAppNavigation();
  const { formatBatchDates } = useCourseLabels();
  const status = useBatchStatus(batch);
  return (
    <ListRow
      icon="people-outline"
      title={batch.name}
      subtitle={formatBatchDates(batch)}
      trailing={<Pill {...status} />}
      spokenStatus={status.label}
      onPress={() => navigation.navigate("Batch", { batchId: batch.id })}
    />
  );
}
