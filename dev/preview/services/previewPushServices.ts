import type { PushServices } from "../../../src/services/push/PushServices";
import { withFakePushDelivery } from "../../fakePushDelivery";
import { getProvidersUrl } from "../../settings";
import { PreviewNotificationTray } from "./PreviewNotificationTray";

export function createPreviewPushServices(): PushServices {
  const tray = new PreviewNotificationTray();
  window.notificationTray = tray;
  return withFakePushDelivery(
    { notificationCenter: tray, pushService: tray },
    getProvidersUrl(location.hostname),
  );
}
