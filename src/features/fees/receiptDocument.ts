import { formatMoney } from "@tarang/domain/common";
import type { Receipt } from "@tarang/domain/fees";
import { escape } from "es-toolkit/string/escape";
import { getLanguage, i18n } from "../../i18n";
import { formatDatePattern, formatTime } from "../../lib/format";
import { lightColors } from "../../theme";
import { formatInstalment, formatPersonName } from "./labels";

/** The lines that both the screen and the PDF show. */
export function listReceiptDetails(receipt: Receipt): { label: string; value: string }[] {
  const details = [
    ["number", receipt.id],
    ["date", `${formatDatePattern(receipt.paidAt, "d MMM yyyy")}, ${formatTime(receipt.paidAt)}`],
    ["student", formatPersonName(receipt.studentName)],
    ["teacher", formatPersonName(receipt.teacherName)],
    ["course", receipt.courseTitle],
    ["batch", receipt.batchName],
    ["purpose", formatInstalment(receipt)],
    ["discount", receipt.discountMinor > 0 ? formatMoney(receipt.discountMinor) : null],
    ["method", i18n.t(`fees:method.${receipt.method}`)],
    ["reference", receipt.reference],
  ] as const;
  return details.flatMap(([key, value]) =>
    value ? [{ label: i18n.t(`fees:receipt.${key}`), value }] : [],
  );
}

export function renderReceiptHtml(receipt: Receipt): string {
  const rows = listReceiptDetails(receipt).map(
    ({ label, value }) => `<tr><th>${escape(label)}</th><td>${escape(value)}</td></tr>`,
  );
  return `<!doctype html><html lang="${getLanguage()}"><meta charset="utf-8">
<style>
  body { margin: 48px; font: 15px/1.5 sans-serif; color: ${lightColors.text} }
  h1 { margin: 0; padding-bottom: 16px; color: ${lightColors.primary}; border-bottom: 3px solid }
  table { width: 100%; margin: 16px 0; border-collapse: collapse }
  th, td { padding: 10px 0; border-bottom: 1px solid ${lightColors.border} }
  th { text-align: left; font-weight: normal; color: ${lightColors.muted} }
  td { text-align: right; font-weight: 600 }
  tfoot td { font-size: 26px; color: ${lightColors.primary} }
  p { color: ${lightColors.muted}; font-size: 12px }
</style>
<h1>${i18n.t("fees:receipt.heading")}</h1>
<table>${rows.join("")}<tfoot><tr><th>${i18n.t("fees:receipt.amount")}</th><td>${formatMoney(receipt.amountMinor)}</td></tr></tfoot></table>
<p>${i18n.t("fees:receipt.footer")}</p>`;
}
