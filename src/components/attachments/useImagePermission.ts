import { useTranslation } from "react-i18next";
import { useConfirm } from "../../lib/confirm";
import { useServices } from "../../services";
import type { ImageSource } from "../../services/files/FileServices";

/** Returns a function that asks for access, and after a refusal offers the phone's settings. */
export function useImagePermission(): (source: ImageSource) => Promise<boolean> {
  const { t } = useTranslation(["files", "common"]);
  const { filePicker, links } = useServices();
  const confirm = useConfirm();
  return async (source) => {
    if (await filePicker.requestPermission(source)) return true;
    const shouldOpenSettings = await confirm({
      title: t(`permission.${source}`),
      message: t(`permission.${source}Message`),
      confirmLabel: t("common:openSettings"),
      cancelLabel: t("permission.notNow"),
    });
    if (shouldOpenSettings) await links.openSettings();
    return false;
  };
}
