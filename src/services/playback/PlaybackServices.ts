import type { ComponentType } from "react";

export interface MediaSource {
  url: string;
  /** Shown on the lock screen. */
  title: string;
}

export interface MediaStatus {
  state: "loading" | "ready" | "error";
  isPlaying: boolean;
  positionSec: number;
  /** 0 until it is known, and for a stream without an end. */
  durationSec: number;
}

/** Plays one URL. It starts paused, and accepts commands once it has reported `ready`. */
export interface MediaPlayer {
  /** Fills its parent. Null for a player without a picture. */
  Picture: ComponentType | null;
  play(): void;
  pause(): void;
  seekTo(positionSec: number): void;
  setRate(rate: number): void;
  release(): void;
}

export type CreateMediaPlayer = (
  source: MediaSource,
  onStatus: (status: MediaStatus) => void,
) => MediaPlayer;

export interface PlaybackServices {
  createVideoPlayer: CreateMediaPlayer;
  /** Keeps playing with the screen off. */
  createAudioPlayer: CreateMediaPlayer;
}
