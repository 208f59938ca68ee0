import type { FakeSettings } from "./FakeSettings";

export class FakeMediaStore {
  constructor(readonly settings: FakeSettings) {}
}
