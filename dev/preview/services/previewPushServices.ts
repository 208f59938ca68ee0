import type { PushServices } from "../../../src/services/push/PushServices";

export function createPreviewPushServices(): PushServices {
  return {};
}
