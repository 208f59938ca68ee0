import { requestRecordingPermissionsAsync } from "expo-audio";
import { requestCameraPermissionsAsync } from "expo-image-picker";
import InCallManager from "react-native-incall-manager";
import type { CallAudio, LiveClassServices } from "./LiveClassServices";

const callAudio: CallAudio = {
  start() {
    InCallManager.start({ media: "video" });
    // Android starts the sensor for any media. A blanked screen would also stop the heartbeats.
    InCallManager.stopProximitySensor();
  },
  setLoudspeakerOn: (isOn) => InCallManager.setForceSpeakerphoneOn(isOn),
  stop: () => InCallManager.stop(),
};

export function createPhoneLiveClassServices(): LiveClassServices {
  return {
    callAudio,
    async requestCapturePermission(device) {
      const request =
        device === "camera" ? requestCameraPermissionsAsync : requestRecordingPermissionsAsync;
      return (await request()).granted;
    },
  };
}
