import type { LiveClassServices } from "../../../src/services/live-class/LiveClassServices";

export function createPreviewLiveClassServices(): LiveClassServices {
  return {};
}
