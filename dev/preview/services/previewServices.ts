import type { Backend, Services } from "../../../src/services";
import { createPhonePlaybackServices } from "../../../src/services/playback/phonePlaybackServices";
import { createPreviewDeviceServices } from "./previewDeviceServices";
import { createPreviewFileServices } from "./previewFileServices";
import { createPreviewLiveClassServices } from "./previewLiveClassServices";
import { createPreviewPaymentServices } from "./previewPaymentServices";
import { createPreviewPushServices } from "./previewPushServices";

/** Browser stand-ins for the phone's modules. `initialLink` plays the link that opened the app. */
export function createPreviewServices(backend: Backend, initialLink: string | null): Services {
  return {
    ...backend,
    ...createPreviewDeviceServices(initialLink),
    ...createPreviewFileServices(backend),
    ...createPreviewLiveClassServices(),
    ...createPreviewPaymentServices(),
    // expo-video and expo-audio also run in a browser.
    ...createPhonePlaybackServices(),
    ...createPreviewPushServices(),
  };
}
