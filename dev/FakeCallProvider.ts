import type { FakeSettings } from "./FakeSettings";

export class FakeCallProvider {
  constructor(readonly settings: FakeSettings) {}
}
