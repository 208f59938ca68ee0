import InCallManager from "react-native-incall-manager";
import { createPhoneLiveClassServices } from "./phoneLiveClassServices";

jest.mock("react-native-incall-manager", () => ({
  start: jest.fn(),
  stopProximitySensor: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
}));
jest.mock("expo-audio", () => ({
  requestRecordingPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: async () => ({ granted: true }),
}));

const services = createPhoneLiveClassServices();

test("call audio starts in video mode", () => {
  services.callAudio.start();

  expect(InCallManager.start).toHaveBeenCalledWith({ media: "video" });
});

test("call audio starts with the proximity sensor off", () => {
  services.callAudio.start();

  expect(InCallManager.stopProximitySensor).toHaveBeenCalled();
});

test("turning the loudspeaker off routes to the earpiece", () => {
  services.callAudio.setLoudspeakerOn(false);

  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(false);
});

test.each([
  ["camera", true],
  ["microphone", false],
])("%s access follows its own permission", async (device, isGranted) => {
  expect(await services.requestCapturePermission(device)).toBe(isGranted);
});

test("the phone has no call service until an entry point adds one", () => {
  expect(services.callService).toBeUndefined();
});
