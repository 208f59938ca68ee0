import { formatMoney } from "@tarang/domain/common";
import { getDueState, reopenDueContract, waiveDueContract, type FeeDue } from "@tarang/domain/fees";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionSheet, ListRow, type SheetAction } from "../../../components/ui";
import { useConfirm } from "../../../lib/confirm";
import { joinDetails } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import { useServerNow } from "../../../lib/serverClock";
import { useFeeAction } from "../hooks/totals";
import { formatDueDetail, formatInstalment } from "../labels";
import { DiscountSheet, RecordPaymentSheet } from "./DueSheets";
import { DueStatePill } from "./DueStatePill";

/** One instalment as its teacher sees it. A tap offers what can be done with it. */
export function ManagedDueRow({ due }: { due: FeeDue }) {
  const { t } = useTranslation("fees");
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const state = getDueState(due, useServerNow());
  const [openSheet, setOpenSheet] = useState<"actions" | "record" | "discount" | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const waive = useFeeAction(waiveDueContract, () => t("student.waived"));
  const reopen = useFeeAction(reopenDueContract, () => t("student.reopened"));
  const { id: feeDueId, receiptId } = due;

  async function confirmReopening() {
    const isConfirmed = await confirm({
      title: t("student.reopenTitle"),
      message: t("student.reopenMessage"),
      confirmLabel: t("student.reopen"),
      isDestructive: true,
    });
    if (isConfirmed) reopen.mutate({ feeDueId });
  }

  const openActions: SheetAction[] = [
    { icon: "cash-outline", label: t("student.record"), onPress: () => setOpenSheet("record") },
    {
      icon: "pricetag-outline",
      label: t("student.discount"),
      onPress: () => setOpenSheet("discount"),
    },
    { icon: "gift-outline", label: t("student.waive"), onPress: () => waive.mutate({ feeDueId }) },
  ];
  const settledActions: (SheetAction | false)[] = [
    receiptId !== null && {
      icon: "receipt-outline",
      label: t("pay.viewReceipt"),
      onPress: () => navigation.navigate("Receipt", { receiptId }),
    },
    due.status !== "paid" && {
      icon: "arrow-undo-outline",
      label: t("student.reopen"),
      isDestructive: true,
      onPress: confirmReopening,
    },
  ];

  return (
    <>
      <ListRow
        title={formatMoney(due.amountMinor)}
        subtitle={formatDueDetail(due)}
        trailing={<DueStatePill state={state} />}
        spokenStatus={t(`state.${state}`)}
        onPress={state === "cancelled" ? undefined : () => setOpenSheet("actions")}
      />
      <ActionSheet
        isOpen={openSheet === "actions"}
        onClose={closeSheet}
        title={joinDetails(formatInstalment(due), formatMoney(due.amountMinor))}
        actions={due.isOpen ? openActions : settledActions}
      />
      <RecordPaymentSheet due={due} isOpen={openSheet === "record"} onClose={closeSheet} />
      <DiscountSheet due={due} isOpen={openSheet === "discount"} onClose={closeSheet} />
    </>
  );
}
