import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { createVideoPlayer } from "expo-video";
import { createPhonePlaybackServices } from "./phonePlaybackServices";

jest.mock("expo-video", () => ({ createVideoPlayer: jest.fn(), VideoView: () => null }));
jest.mock("expo-audio", () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
}));

const SOURCE = { url: "https://video.test/class.mp4", title: "Torque" };
const services = createPhonePlaybackServices();

function mockNativePlayer(createNativePlayer, fields = {}) {
  const listeners = {};
  const nativePlayer = {
    listeners,
    addListener(eventName, listener) {
      listeners[eventName] = listener;
      return { remove: () => delete listeners[eventName] };
    },
    pause: jest.fn(),
    release: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    ...fields,
  };
  createNativePlayer.mockReturnValue(nativePlayer);
  return nativePlayer;
}

test.each([
  ["readyToPlay", 600, "ready"],
  ["error", 600, "error"],
  ["idle", 0, "loading"],
  ["idle", 600, "ready"],
])("the video status %s with duration %d is reported as %s", (status, duration, state) => {
  const { listeners } = mockNativePlayer(createVideoPlayer, { duration });
  const onStatus = jest.fn();
  services.createVideoPlayer(SOURCE, onStatus);

  listeners.statusChange({ status });

  expect(onStatus).toHaveBeenCalledWith(expect.objectContaining({ state }));
});

test("a playing video changes its rate at once", () => {
  const nativePlayer = mockNativePlayer(createVideoPlayer, { playing: true, playbackRate: 1 });

  services.createVideoPlayer(SOURCE, jest.fn()).setRate(1.5);

  expect(nativePlayer.playbackRate).toBe(1.5);
});

test("a paused video keeps its rate, because a change would start it on iOS", () => {
  const nativePlayer = mockNativePlayer(createVideoPlayer, { playing: false, playbackRate: 1 });

  services.createVideoPlayer(SOURCE, jest.fn()).setRate(1.5);

  expect(nativePlayer.playbackRate).toBe(1);
});

test("a rate set while paused applies when playback resumes", () => {
  const nativePlayer = mockNativePlayer(createVideoPlayer, { playing: false, playbackRate: 1 });
  services.createVideoPlayer(SOURCE, jest.fn()).setRate(1.5);

  nativePlayer.listeners.playingChange({ isPlaying: true });

  expect(nativePlayer.playbackRate).toBe(1.5);
});

test("releasing a video player removes its listeners", () => {
  const nativePlayer = mockNativePlayer(createVideoPlayer);

  services.createVideoPlayer(SOURCE, jest.fn()).release();

  expect(nativePlayer.listeners).toEqual({});
});

test("releasing a video player frees the native player", () => {
  const nativePlayer = mockNativePlayer(createVideoPlayer);

  services.createVideoPlayer(SOURCE, jest.fn()).release();

  expect(nativePlayer.release).toHaveBeenCalled();
});

test("the audio player runs in the background", () => {
  mockNativePlayer(createAudioPlayer);

  services.createAudioPlayer(SOURCE, jest.fn());

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ shouldPlayInBackground: true, interruptionMode: "doNotMix" }),
  );
});

test("the audio player shows its title on the lock screen", () => {
  const nativePlayer = mockNativePlayer(createAudioPlayer);

  services.createAudioPlayer(SOURCE, jest.fn());

  expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledWith(
    true,
    { title: "Torque" },
    expect.anything(),
  );
});

test("an audio error is reported", () => {
  const { listeners } = mockNativePlayer(createAudioPlayer);
  const onStatus = jest.fn();
  services.createAudioPlayer(SOURCE, onStatus);

  listeners.playbackStatusUpdate({ error: "Source error", isLoaded: true });

  expect(onStatus).toHaveBeenCalledWith(expect.objectContaining({ state: "error" }));
});
