import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/ui";
import { showErrorToast } from "../../../lib/toast";
import { useServices } from "../../../services";
import type { CaptureDevice } from "../../../services/live-class/LiveClassServices";
import type { HostDevices } from "../hooks/devices";

export function PermissionBanner({ device }: { device: CaptureDevice }) {
  const { t } = useTranslation(["liveClass", "common"]);
  const { links } = useServices();
  return (
    <Banner
      tone="danger"
      icon={device === "camera" ? "videocam-off-outline" : "mic-off-outline"}
      message={t(`permission.${device}`)}
      action={{
        label: t("common:openSettings"),
        onPress: () => links.openSettings().catch(showErrorToast),
      }}
    />
  );
}

export function DeniedDeviceBanners({ devices: { statuses } }: { devices: HostDevices }) {
  return (
    <>
      {statuses.camera === "denied" && <PermissionBanner device="camera" />}
      {statuses.microphone === "denied" && <PermissionBanner device="microphone" />}
    </>
  );
}
