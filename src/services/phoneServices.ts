import * as ScreenOrientation from "expo-screen-orientation";
import type { Backend } from "./backend/Backend";
import { PhoneDatePicker } from "./device/PhoneDatePicker";
import { phoneDocumentStore } from "./device/phoneDocumentStore";
import { phoneLinks } from "./device/phoneLinks";
import { phoneSharing } from "./device/phoneSharing";
import { createPhoneFileServices } from "./files/phoneFileServices";
import { createPhoneLiveClassServices } from "./live-class/phoneLiveClassServices";
import { createPhonePaymentServices } from "./payments/phonePaymentServices";
import { createPhonePlaybackServices } from "./playback/phonePlaybackServices";
import { createPhonePushServices } from "./push/phonePushServices";
import type { Services } from "./Services";

const ORIENTATION_LOCKS = {
  portrait: ScreenOrientation.OrientationLock.PORTRAIT_UP,
  landscape: ScreenOrientation.OrientationLock.LANDSCAPE,
};

export function createPhoneServices(backend: Backend): Services {
  return {
    ...backend,
    DatePicker: PhoneDatePicker,
    documentStore: phoneDocumentStore,
    links: phoneLinks,
    sharing: phoneSharing,
    lockOrientation: (orientation) => ScreenOrientation.lockAsync(ORIENTATION_LOCKS[orientation]),
    ...createPhoneFileServices(backend),
    ...createPhoneLiveClassServices(),
    ...createPhonePaymentServices(),
    ...createPhonePlaybackServices(),
    ...createPhonePushServices(),
  };
}
