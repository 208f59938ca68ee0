import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from "expo-audio";
import { reportError } from "../../lib/reportError";
import type { CreateMediaPlayer, MediaStatus } from "./PlaybackServices";

function getState({ error, isLoaded, isBuffering }: AudioStatus): MediaStatus["state"] {
  if (error) return "error";
  return isLoaded && !isBuffering ? "ready" : "loading";
}

export const createPhoneAudioPlayer: CreateMediaPlayer = ({ url, title }, onStatus) => {
  // Lock screen controls need `doNotMix`, and without them Android stops playback after 3 minutes.
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "doNotMix",
  }).catch(reportError);
  const player = createAudioPlayer(url);
  player.setActiveForLockScreen(true, { title }, { showSeekBackward: true, showSeekForward: true });

  const subscription = player.addListener("playbackStatusUpdate", (status) =>
    onStatus({
      state: getState(status),
      isPlaying: status.playing && !status.didJustFinish,
      positionSec: status.currentTime,
      durationSec: Number.isFinite(status.duration) ? status.duration : 0,
    }),
  );

  return {
    Picture: null,
    play: () => player.play(),
    pause: () => player.pause(),
    // Zero tolerance on both sides keeps iOS from stopping at the nearest key frame.
    seekTo: (positionSec) => void player.seekTo(positionSec, 0, 0).catch(reportError),
    setRate: (rate) => player.setPlaybackRate(rate, "high"),
    release() {
      subscription.remove();
      player.pause();
      player.clearLockScreenControls();
      player.remove();
      player.release();
    },
  };
};
