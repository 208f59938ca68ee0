import type { PushServices } from "../src/services/push/PushServices";

export function withFakePushDelivery(_services: PushServices, _providersUrl: string): PushServices {
  return {};
}
