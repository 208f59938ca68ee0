import { createVideoPlayer, VideoView, type VideoPlayerStatus } from "expo-video";
import { StyleSheet } from "react-native";
import type { CreateMediaPlayer, MediaStatus } from "./PlaybackServices";

const UPDATE_INTERVAL_SEC = 0.5;

const STATES: Record<VideoPlayerStatus, MediaStatus["state"]> = {
  idle: "loading",
  loading: "loading",
  readyToPlay: "ready",
  error: "error",
};

export const createPhoneVideoPlayer: CreateMediaPlayer = ({ url }, onStatus) => {
  const player = createVideoPlayer(url);
  player.preservesPitch = true;
  player.timeUpdateEventInterval = UPDATE_INTERVAL_SEC;
  let requestedRate = 1;

  /** On iOS, setting the rate also starts a paused player, so the rate waits for playback. */
  function applyRate(isPlaying: boolean) {
    if (isPlaying && player.playbackRate !== requestedRate) player.playbackRate = requestedRate;
  }

  function reportStatus({ status = player.status, isPlaying = player.playing }) {
    const durationSec = Number.isFinite(player.duration) ? player.duration : 0;
    // Android reports `idle` at the end of a video.
    const state = status === "idle" && durationSec > 0 ? "ready" : STATES[status];
    onStatus({ state, isPlaying, positionSec: player.currentTime, durationSec });
  }

  const subscriptions = [
    player.addListener("statusChange", reportStatus),
    player.addListener("playingChange", ({ isPlaying }) => {
      applyRate(isPlaying);
      reportStatus({ isPlaying });
    }),
    player.addListener("timeUpdate", () => reportStatus({})),
  ];

  return {
    Picture: () => (
      <VideoView player={player} nativeControls={false} contentFit="contain" style={styles.video} />
    ),
    play: () => player.play(),
    pause: () => player.pause(),
    seekTo(positionSec) {
      player.currentTime = positionSec;
    },
    setRate(rate) {
      requestedRate = rate;
      applyRate(player.playing);
    },
    release() {
      subscriptions.forEach((subscription) => subscription.remove());
      player.timeUpdateEventInterval = 0;
      player.pause();
      player.release();
    },
  };
};

const styles = StyleSheet.create({ video: { width: "100%", height: "100%" } });
