import type { Backend, Services } from "../../../src/services";
import { createPreviewDeviceServices } from "./previewDeviceServices";
import { createPreviewFileServices } from "./previewFileServices";
import { createPreviewLiveClassServices } from "./previewLiveClassServices";
import { createPreviewPaymentServices } from "./previewPaymentServices";
import { createPreviewPlaybackServices } from "./previewPlaybackServices";
import { createPreviewPushServices } from "./previewPushServices";

/** Browser stand-ins for the phone's modules. `initialLink` plays the link that opened the app. */
export function createPreviewServices(backend: Backend, initialLink: string | null): Services {
  return {
    ...backend,
    ...createPreviewDeviceServices(initialLink),
    ...createPreviewFileServices(backend),
    ...createPreviewLiveClassServices(),
    ...createPreviewPaymentServices(),
    ...createPreviewPlaybackServices(),
    ...createPreviewPushServices(),
  };
}
