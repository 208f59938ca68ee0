import { usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useConfirm } from "../../../lib/confirm";
import { useAppNavigation } from "../../../lib/navigation";

/** Asks before a running attempt is left, because its timer keeps running. */
export function useLeaveGuard(): void {
  const { t } = useTranslation("onlineTests");
  const navigation = useAppNavigation();
  const confirm = useConfirm();

  async function confirmLeaving(action: NavigationAction) {
    const isConfirmed = await confirm({
      title: t("leave.title"),
      message: t("leave.message"),
      confirmLabel: t("leave.confirm"),
      cancelLabel: t("leave.cancel"),
    });
    if (isConfirmed) navigation.dispatch(action);
  }

  usePreventRemove(true, ({ data }) => void confirmLeaving(data.action));
}
