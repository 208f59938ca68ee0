import type { PlaybackServices } from "../../../src/services/playback/PlaybackServices";

export function createPreviewPlaybackServices(): PlaybackServices {
  return {};
}
