import type { FakeSettings } from "./FakeSettings";

export class FakePaymentGateway {
  constructor(readonly settings: FakeSettings) {}
}
