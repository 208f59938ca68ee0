import type { LiveClassServices } from "./LiveClassServices";

export function createPhoneLiveClassServices(): LiveClassServices {
  return {};
}
