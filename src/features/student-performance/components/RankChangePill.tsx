import { getRankChange, type Standing } from "@tarang/domain/student-performance";
import { useTranslation } from "react-i18next";
import { Pill } from "../../../components/ui";
import { i18n } from "../../../i18n";

/** For a screen reader. Undefined if the rank has not changed. */
export function describeRankChange(standing: Standing): string | undefined {
  const change = getRankChange(standing);
  if (change === 0) return undefined;
  const key = change > 0 ? "rankUp" : "rankDown";
  return i18n.t(key, { ns: "studentPerformance", change: Math.abs(change) });
}

export function RankChangePill({ standing, hasUnit }: { standing: Standing; hasUnit?: boolean }) {
  const { t } = useTranslation("studentPerformance");
  const change = getRankChange(standing);
  if (change === 0) return null;
  const count = Math.abs(change);
  return (
    <Pill
      label={hasUnit ? t("rankChange", { count }) : String(count)}
      icon={change > 0 ? "arrow-up" : "arrow-down"}
      tone={change > 0 ? "success" : "danger"}
    />
  );
}
