import { NO_MEDIA } from "../../../../src/services/live-class/CallService";

/** `reportState(changes)` plays the provider. The host starts connected, with the camera on. */
function createMockCallService() {
  let state = {
    connection: "connected",
    hostMedia: { ...NO_MEDIA, camera: "front" },
    ownMedia: NO_MEDIA,
    canSpeak: false,
  };
  let listener = (_state) => {};
  function reportState(changes) {
    state = { ...state, ...changes };
    listener(state);
  }
  const call = {
    VideoView: () => null,
    publish: jest.fn(async (media) => reportState({ ownMedia: { ...state.ownMedia, ...media } })),
    setAudioOnly: jest.fn(async () => {}),
    leave: jest.fn(async () => {}),
  };
  return {
    call,
    reportState,
    connect: jest.fn(async (_credentials, onState) => {
      listener = onState;
      reportState({ connection: "connected" });
      return call;
    }),
    CameraPreview: () => null,
    watchMicrophoneLevel: () => () => {},
  };
}

export function createMockLiveClassServices() {
  return {
    callService: createMockCallService(),
    callAudio: { start: jest.fn(), setLoudspeakerOn: jest.fn(), stop: jest.fn() },
    requestCapturePermission: jest.fn(async () => true),
  };
}
