import { registerApp } from "../../src/app/registerApp";
import { initializePhoneFirebase } from "../../src/services/backend/phoneFirebase";
import { createPhoneServices } from "../../src/services/phoneServices";
import { createEmulatorBackend, EMULATOR_FIREBASE_OPTIONS } from "../connectEmulators";
import { createFakeCallService } from "../FakeCallService";
import { withFakePushDelivery } from "../fakePushDelivery";
import { getProvidersUrl, LOOPBACK_HOST } from "../settings";
import { DevMenuPanel } from "./DevMenuPanel";

const host = process.env.EXPO_PUBLIC_DEV_HOST ?? LOOPBACK_HOST;
const providersUrl = getProvidersUrl(host);
const services = createPhoneServices(
  createEmulatorBackend(initializePhoneFirebase(EMULATOR_FIREBASE_OPTIONS), host),
);

registerApp(
  {
    ...services,
    ...withFakePushDelivery(services, providersUrl),
    callService: createFakeCallService(providersUrl),
  },
  <DevMenuPanel providersUrl={providersUrl} />,
);
