import { useTranslation } from "react-i18next";
import { useLeaveConfirmation } from "../../../lib/leaveConfirmation";

/** Asks before a running attempt is left, because its timer keeps running. */
export function useLeaveGuard(): void {
  const { t } = useTranslation("onlineTests");
  useLeaveConfirmation({
    title: t("leave.title"),
    message: t("leave.message"),
    confirmLabel: t("leave.confirm"),
    cancelLabel: t("leave.cancel"),
  });
}
