import type { AttentionReason } from "@tarang/domain/student-performance";
import { i18n } from "../../i18n";
import { formatPercent } from "../../lib/format";

export function describeAttentionReason(reason: AttentionReason): string {
  const t = i18n.getFixedT(null, "studentPerformance");
  if (reason.kind === "fallingScores") {
    const [from, to] = [reason.fromPercent, reason.toPercent].map(formatPercent);
    return t("attention.fallingScores", { from, to });
  }
  const { kind, missedCount, totalCount } = reason;
  return t(`attention.${kind}`, { missedCount, totalCount });
}
