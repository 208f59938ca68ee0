import { noop } from "es-toolkit";
import type { LiveClassServices } from "../../../src/services/live-class/LiveClassServices";
import { createFakeCallService } from "../../FakeCallService";
import { getProvidersUrl } from "../../settings";

/** Setting this `localStorage` key plays a user who has denied the camera and the microphone. */
const DENIAL_KEY = "deny-capture-permission";

export function createPreviewLiveClassServices(): LiveClassServices {
  return {
    callService: createFakeCallService(getProvidersUrl(location.hostname)),
    callAudio: { start: noop, setLoudspeakerOn: noop, stop: noop },
    requestCapturePermission: () => Promise.resolve(localStorage.getItem(DENIAL_KEY) === null),
  };
}
