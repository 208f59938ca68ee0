import { formatMoney } from "@tarang/domain/common";
import { getDueState, isSettled, type FeeDue } from "@tarang/domain/fees";
import { useTranslation } from "react-i18next";
import { Banner, Button, Footer, ScrollContent } from "../../../components/ui";
import { joinDetails } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import { getServerNow } from "../../../lib/serverClock";
import { useAccount } from "../../auth";
import { useActiveEnrollments } from "../../courses";
import { DUE_STATE_TONES, formatInstalment } from "../labels";
import { StatusPanel } from "./StatusPanel";

interface DueOutcomeProps {
  due: FeeDue;
  needsRefund: boolean;
  onPayAgain: () => void;
}

function DueStatusPanel({ due }: { due: FeeDue }) {
  const { t } = useTranslation("fees");
  const state = getDueState(due, getServerNow());
  const values = { amount: formatMoney(due.amountMinor), reference: due.claimedReference ?? "" };
  const common = { isFlexible: true, tone: DUE_STATE_TONES[state] };
  if (state === "processing" || state === "claimed" || state === "cancelled") {
    return (
      <StatusPanel
        {...common}
        icon={state === "cancelled" ? "close-circle-outline" : "hourglass-outline"}
        title={t(`pay.${state}Title`)}
        message={t(`pay.${state}Message`, values)}
      />
    );
  }
  return (
    <StatusPanel
      {...common}
      icon="checkmark-circle"
      title={state === "waived" ? t("pay.waivedTitle") : t("pay.paidTitle", values)}
      message={joinDetails(formatInstalment(due), due.batchName)}
    />
  );
}

/** A due with nothing to pay now: settled, cancelled, or waiting for a confirmation. */
export function DueOutcome({ due, needsRefund, onPayAgain }: DueOutcomeProps) {
  const { t } = useTranslation(["fees", "common"]);
  const navigation = useAppNavigation();
  const { userId, role } = useAccount();
  const activeEnrollments = useActiveEnrollments(role === "student" ? userId : null);
  const { batchId, receiptId } = due;
  const canOpenBatch =
    isSettled(due) && activeEnrollments.data?.some((enrollment) => enrollment.batchId === batchId);
  return (
    <>
      <ScrollContent>
        {needsRefund && (
          <Banner tone="warning" icon="return-down-back-outline" message={t("pay.refundDue")} />
        )}
        <DueStatusPanel due={due} />
      </ScrollContent>
      <Footer isPlain>
        {canOpenBatch ? (
          <Button
            label={t("enroll.openBatch")}
            onPress={() => navigation.replace("Batch", { batchId })}
          />
        ) : (
          <Button label={t("common:done")} onPress={() => navigation.goBack()} />
        )}
        {receiptId !== null && (
          <Button
            variant="secondary"
            icon="receipt-outline"
            label={t("pay.viewReceipt")}
            onPress={() => navigation.navigate("Receipt", { receiptId })}
          />
        )}
        {getDueState(due, getServerNow()) === "claimed" && (
          <Button variant="ghost" label={t("pay.otherReference")} onPress={onPayAgain} />
        )}
      </Footer>
    </>
  );
}
