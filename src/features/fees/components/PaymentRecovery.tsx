import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { subscribeToReconnect } from "../../../lib/network";
import { reportError } from "../../../lib/reportError";
import { showToast } from "../../../lib/toast";
import { useRecoverPayment } from "../hooks/checkout";

/** Finishes a checkout that an app kill or a lost connection interrupted. */
export function PaymentRecovery() {
  const { t } = useTranslation("fees");
  const recoverPayment = useRecoverPayment();

  const announceRecovery = useEffectEvent(async () => {
    const outcome = await recoverPayment();
    if (outcome?.status !== "paid") return;
    showToast(t(outcome.refundStatus ? "pay.refundDue" : "pay.recovered"));
  });

  useEffect(() => {
    const startRecovery = () => void announceRecovery().catch(reportError);
    startRecovery();
    return subscribeToReconnect(startRecovery);
  }, []);
  return null;
}
