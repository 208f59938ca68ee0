import type { Services } from "../functions/src/services/Services";
import { FakeCallProvider } from "./FakeCallProvider";
import { FakeEmailSender } from "./FakeEmailSender";
import { FakeMediaStore } from "./FakeMediaStore";
import { FakePaymentGateway } from "./FakePaymentGateway";
import { FakePush } from "./FakePush";
import type { FakeSettings } from "./FakeSettings";
import { FakeSmsSender } from "./FakeSmsSender";

export function createFakeServices(settings: FakeSettings) {
  return {
    emailSender: new FakeEmailSender(),
    smsSender: new FakeSmsSender(),
    pushSender: new FakePush(),
    fileStorage: new FakeMediaStore(settings),
    paymentGateway: new FakePaymentGateway(settings),
    callProvider: new FakeCallProvider(settings),
  } satisfies Required<Services>;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
