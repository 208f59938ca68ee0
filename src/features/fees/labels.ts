import { formatMoney } from "@tarang/domain/common";
import { getDueState, type DueState, type FeeDue } from "@tarang/domain/fees";
import { i18n } from "../../i18n";
import { formatDate, joinDetails } from "../../lib/format";
import type { Tone } from "../../theme";

export const DUE_STATE_TONES: Record<DueState, Tone> = {
  due: "warning",
  overdue: "danger",
  failed: "danger",
  processing: "review",
  claimed: "review",
  paid: "success",
  paid_offline: "success",
  waived: "primary",
  cancelled: "primary",
};

/** `Full fee` or `Instalment 2 of 3`. */
export function formatInstalment(
  item: Pick<FeeDue, "instalmentNumber" | "instalmentCount">,
): string {
  if (item.instalmentCount === 1) return i18n.t("fees:due.fullFee");
  return i18n.t("fees:due.instalment", {
    number: item.instalmentNumber,
    total: item.instalmentCount,
  });
}

/** `₹2,000 due by 15 Jan`, or what else holds for an open due. */
export function formatDueHeadline(due: FeeDue, now: Date): string {
  const values = { amount: formatMoney(due.amountMinor), date: formatDate(due.dueDate) };
  const state = getDueState(due, now);
  if (state === "processing" || state === "claimed") return i18n.t("fees:due.confirming", values);
  return i18n.t(state === "overdue" ? "fees:due.overdueSince" : "fees:due.dueBy", values);
}

/** The name is blank once the account is deleted. */
export function formatPersonName(name: string): string {
  return name || i18n.t("fees:deletedAccount");
}

/** `Instalment 2 of 3 · Due 15 Jan`, with the day of settlement once there is one. */
export function formatDueDetail(due: FeeDue): string {
  return joinDetails(
    formatInstalment(due),
    due.settledAt
      ? formatDate(due.settledAt)
      : i18n.t("fees:due.dueOn", { date: formatDate(due.dueDate) }),
    due.discountMinor > 0 &&
      i18n.t("fees:due.discount", { amount: formatMoney(due.discountMinor) }),
  );
}
