import { createPhonePlaybackServices } from "../../../src/services/playback/phonePlaybackServices";
import type { PlaybackServices } from "../../../src/services/playback/PlaybackServices";

/** expo-video and expo-audio run in a browser, so the preview plays through the phone's adapters. */
export function createPreviewPlaybackServices(): PlaybackServices {
  return createPhonePlaybackServices();
}
