import type { Capabilities } from "@tarang/domain/auth";
import type { Context } from "../core";

export function getCapabilities({ services }: Context): Promise<Capabilities> {
  return Promise.resolve({
    hasSms: services.smsSender !== undefined,
    hasPush: services.pushSender !== undefined,
    hasPaymentGateway: services.paymentGateway !== undefined,
    hasCalls: services.callProvider !== undefined,
  });
}
