import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/ui";
import { useServices } from "../../../services";
import { useAlertCategories } from "../hooks/categories";
import { useNotificationPermission, useRequestNotificationPermission } from "../hooks/permission";

/** Asks for the permission, or leads to the phone's settings. Place it where alerts are of use. */
export function NotificationPermissionBanner() {
  const { t } = useTranslation("notifications");
  const { links } = useServices();
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();
  const hasAlerts = Boolean(useAlertCategories().data?.length);

  if (!hasAlerts || permission === undefined || permission === "granted") return null;
  if (permission === "askable") {
    return (
      <Banner
        icon="notifications-outline"
        message={t("permission.ask")}
        action={{ label: t("permission.allow"), onPress: () => requestPermission.mutate() }}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      message={t("permission.denied")}
      action={{ label: t("permission.settings"), onPress: () => links.openSettings() }}
    />
  );
}
