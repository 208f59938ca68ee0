import { createPhoneAudioPlayer } from "./phoneAudioPlayer";
import { createPhoneVideoPlayer } from "./phoneVideoPlayer";
import type { PlaybackServices } from "./PlaybackServices";

export function createPhonePlaybackServices(): PlaybackServices {
  return { createVideoPlayer: createPhoneVideoPlayer, createAudioPlayer: createPhoneAudioPlayer };
}
