import type { WatchPosition } from "@tarang/domain/recordings";
import { clamp } from "es-toolkit/math/clamp";
import { Store } from "../../lib/store";
import type {
  MediaPlayer,
  MediaStatus,
  PlaybackServices,
} from "../../services/playback/PlaybackServices";

const SAVE_INTERVAL_SEC = 30;
/** A second failure within this time is not an expired URL. */
const MIN_RENEWAL_INTERVAL_MS = 30_000;
/** A player may report its old position for a moment after a seek. */
const SEEK_SETTLE_MS = 3000;
const SEEK_TOLERANCE_SEC = 2;

interface PlaybackState extends WatchPosition {
  phase: "loading" | "ready" | "failed";
  /** Why no URL arrived. Null when the player itself failed. */
  error: unknown;
  isAudioOnly: boolean;
  isPlaying: boolean;
  isBuffering: boolean;
  rate: number;
  Picture: MediaPlayer["Picture"];
}

interface PlaybackSettings {
  services: PlaybackServices;
  title: string;
  fetchUrl: () => Promise<string>;
  fetchStartPositionSec: () => Promise<number>;
  savePosition: (position: WatchPosition) => void;
}

/** One viewing of a recording. Its position outlives a new URL and a change of player. */
export class Playback {
  readonly state = new Store<PlaybackState>({
    phase: "loading",
    error: null,
    isAudioOnly: false,
    isPlaying: true,
    isBuffering: false,
    positionSec: 0,
    durationSec: 0,
    rate: 1,
    Picture: null,
  });
  private player: MediaPlayer | null = null;
  private loadCount = 0;
  private savedPositionSec: number | null = null;
  private renewedAtMs = -Infinity;
  private seekStartedAtMs = -Infinity;

  constructor(private readonly settings: PlaybackSettings) {}

  /** Fetches a URL, and continues from the current position. */
  async load(): Promise<void> {
    this.stop();
    const loadIndex = this.loadCount;
    this.update({ phase: "loading", error: null });
    try {
      const [url, positionSec] = await Promise.all([
        this.settings.fetchUrl(),
        this.savedPositionSec ?? this.settings.fetchStartPositionSec(),
      ]);
      if (loadIndex === this.loadCount) this.openPlayer(url, positionSec);
    } catch (error) {
      if (loadIndex === this.loadCount) this.update({ phase: "failed", error });
    }
  }

  /** Saves the position, releases the player and abandons a pending load. */
  stop(): void {
    this.loadCount += 1;
    this.saveIfMoved();
    this.update({ Picture: null });
    this.player?.release();
    this.player = null;
  }

  pause(): void {
    this.player?.pause();
    this.saveIfMoved();
    this.update({ isPlaying: false });
  }

  togglePlaying(): void {
    const { isPlaying, positionSec, durationSec } = this.state.get();
    if (isPlaying) return this.pause();
    if (durationSec > 0 && durationSec - positionSec < 1) this.seekTo(0);
    this.player?.play();
    this.update({ isPlaying: true });
  }

  seekTo(targetSec: number): void {
    const positionSec = clamp(targetSec, 0, this.state.get().durationSec || Infinity);
    this.seekStartedAtMs = performance.now();
    this.update({ positionSec });
    this.player?.seekTo(positionSec);
  }

  seekBy(offsetSec: number): void {
    this.seekTo(this.state.get().positionSec + offsetSec);
  }

  setRate(rate: number): void {
    this.update({ rate });
    if (this.state.get().phase === "ready") this.player?.setRate(rate);
  }

  setAudioOnly(isAudioOnly: boolean): void {
    this.update({ isAudioOnly });
    void this.load();
  }

  private update(patch: Partial<PlaybackState>): void {
    this.state.set({ ...this.state.get(), ...patch });
  }

  private openPlayer(url: string, positionSec: number): void {
    const { services, title } = this.settings;
    const { isAudioOnly } = this.state.get();
    const createPlayer = isAudioOnly ? services.createAudioPlayer : services.createVideoPlayer;
    this.savedPositionSec = positionSec;
    this.player = createPlayer({ url, title }, (status) => this.handleStatus(status));
    this.update({ positionSec, Picture: this.player.Picture });
  }

  private handleStatus(status: MediaStatus): void {
    if (status.state === "error") this.handleFailure();
    else if (this.state.get().phase === "ready") this.followPlayer(status);
    else if (status.state === "ready") this.restorePlayer(status);
  }

  private handleFailure(): void {
    if (performance.now() - this.renewedAtMs < MIN_RENEWAL_INTERVAL_MS) {
      this.stop();
      this.update({ phase: "failed" });
      return;
    }
    this.renewedAtMs = performance.now();
    void this.load();
  }

  private restorePlayer({ durationSec }: MediaStatus): void {
    const { positionSec, rate, isPlaying } = this.state.get();
    this.update({ phase: "ready", isBuffering: false, durationSec });
    this.seekTo(positionSec);
    this.player?.setRate(rate);
    if (isPlaying) this.player?.play();
    else this.player?.pause();
  }

  private followPlayer({ state, isPlaying, positionSec, durationSec }: MediaStatus): void {
    const previous = this.state.get();
    // While it buffers, a player reports that it is not playing.
    this.update({ isBuffering: state === "loading" });
    const isPositionStale =
      performance.now() - this.seekStartedAtMs < SEEK_SETTLE_MS &&
      Math.abs(positionSec - previous.positionSec) > SEEK_TOLERANCE_SEC;
    if (state === "loading" || isPositionStale) return;

    this.update({ isPlaying, positionSec, durationSec });
    this.saveIfMoved(isPlaying ? SAVE_INTERVAL_SEC : 1);
  }

  private saveIfMoved(minDistanceSec = 1): void {
    const { positionSec, durationSec } = this.state.get();
    if (this.savedPositionSec === null) return;
    if (Math.abs(positionSec - this.savedPositionSec) < minDistanceSec) return;
    this.savedPositionSec = positionSec;
    this.settings.savePosition({
      positionSec: Math.round(positionSec),
      durationSec: Math.round(durationSec),
    });
  }
}
