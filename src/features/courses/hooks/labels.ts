import { formatMoney } from "@tarang/domain/common";
import type { Batch } from "@tarang/domain/courses";
import { useTranslation } from "react-i18next";
import { formatDate } from "../../../lib/format";

export function useCourseLabels() {
  const { t } = useTranslation("courses");
  return {
    formatPrice: (priceMinor: number) => (priceMinor === 0 ? t("free") : formatMoney(priceMinor)),
    formatBatchDates: ({ startDate, endDate }: Batch) =>
      t("dateRange", { start: formatDate(startDate), end: formatDate(endDate) }),
  };
}
