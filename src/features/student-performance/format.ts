import type { AttentionReason } from "@tarang/domain/student-performance";
import { i18n } from "../../i18n";

export const NO_FIGURE = "–";

/** `63%`, or a dash where there is no figure yet. */
export function formatPercent(percent: number | null | undefined): string {
  if (percent === null || percent === undefined) return NO_FIGURE;
  return `${Math.round(percent)}%`.replace("-", "−");
}

export function describeAttentionReason(reason: AttentionReason): string {
  const t = i18n.getFixedT(null, "studentPerformance");
  if (reason.kind === "fallingScores") {
    const [from, to] = [reason.fromPercent, reason.toPercent].map(formatPercent);
    return t("attention.fallingScores", { from, to });
  }
  const { kind, missedCount, totalCount } = reason;
  return t(`attention.${kind}`, { missedCount, totalCount });
}
