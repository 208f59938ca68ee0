import {
  DEFAULT_TIME_ZONE,
  serializeCsv,
  toCalendarDate,
  toRupeesText,
} from "@tarang/domain/common";
import { feeDues, getDueState, type FeeDue, type Receipt } from "@tarang/domain/fees";
import { sortBy } from "es-toolkit/array/sortBy";
import { i18n } from "../../../i18n";
import { useAction } from "../../../lib/query";
import { getServerNow } from "../../../lib/serverClock";
import { useServices } from "../../../services";
import { useAccount } from "../../auth";
import { formatInstalment, formatPersonName } from "../labels";
import { renderReceiptHtml } from "../receiptDocument";

const CSV_COLUMNS = [
  "student",
  "instalment",
  "amount",
  "discount",
  "dueDate",
  "status",
  "settledOn",
  "receipt",
] as const;

function toCsvRow(due: FeeDue): (string | null)[] {
  return [
    formatPersonName(due.studentName),
    formatInstalment(due),
    toRupeesText(due.amountMinor),
    toRupeesText(due.discountMinor),
    due.dueDate,
    i18n.t(`fees:state.${getDueState(due, getServerNow())}`),
    due.settledAt && toCalendarDate(due.settledAt, DEFAULT_TIME_ZONE),
    due.receiptId,
  ];
}

export function useExportDues() {
  const { database, sharing } = useServices();
  const { userId } = useAccount();
  return useAction(async (batch: { id: string; name: string }) => {
    const dues = await database.getList({
      collection: feeDues,
      where: [
        ["teacherId", "==", userId],
        ["batchId", "==", batch.id],
      ],
    });
    await sharing.shareTextFile({
      fileName: `${batch.name} ${i18n.t("fees:title")}.csv`,
      mime: "text/csv",
      text: serializeCsv([
        CSV_COLUMNS.map((column) => i18n.t(`fees:csv.${column}`)),
        ...sortBy(dues, ["studentName", "studentId", "instalmentNumber"]).map(toCsvRow),
      ]),
    });
  });
}

export function useShareReceipt() {
  const { sharing } = useServices();
  return useAction((receipt: Receipt) =>
    sharing.sharePdf({ fileName: `${receipt.id}.pdf`, html: renderReceiptHtml(receipt) }),
  );
}
