import { formatMoney } from "@tarang/domain/common";
import type { FeeTotals } from "@tarang/domain/fees";
import { useTranslation } from "react-i18next";
import { ProgressBar, StatRow } from "../../../components/ui";
import { AmountHero } from "./AmountHero";

type Totals = Pick<FeeTotals, "collectedMinor" | "openMinor" | "overdueMinor">;

export function TotalsHero({ totals }: { totals: Totals }) {
  const { t } = useTranslation("fees");
  const { collectedMinor, openMinor, overdueMinor } = totals;
  const expectedMinor = collectedMinor + openMinor;
  return (
    <AmountHero label={t("totals.collected")} amount={formatMoney(collectedMinor)}>
      {expectedMinor > 0 && (
        <ProgressBar
          label={t("totals.progress")}
          fraction={collectedMinor / expectedMinor}
          color="highlight"
          trackColor="heroOverlay"
        />
      )}
      <StatRow
        isOnHero
        stats={[
          { label: t("totals.due"), value: formatMoney(openMinor - overdueMinor) },
          { label: t("totals.overdue"), value: formatMoney(overdueMinor) },
        ]}
      />
    </AmountHero>
  );
}
