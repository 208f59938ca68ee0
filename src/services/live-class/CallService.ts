import type { CallCredentials } from "@tarang/domain/live-class";
import type { ComponentType } from "react";

export type CameraFacing = "front" | "rear";

/** What one participant publishes. A viewer can publish only the microphone, as the speaker. */
export interface PublishedMedia {
  isMicrophoneOn: boolean;
  /** Null while the camera is off. */
  camera: CameraFacing | null;
  isScreenShared: boolean;
}

export const NO_MEDIA: PublishedMedia = {
  isMicrophoneOn: false,
  camera: null,
  isScreenShared: false,
};

export interface CallState {
  /** The provider retries while `reconnecting`. After `disconnected` the app connects anew. */
  connection: "connected" | "reconnecting" | "disconnected";
  /** Null while the host is not connected. */
  hostMedia: PublishedMedia | null;
  ownMedia: PublishedMedia;
  /** Whether the provider accepts this participant's audio. Losing it turns the microphone off. */
  canSpeak: boolean;
}

export interface Call {
  /** Fills its parent with one of the host's video tracks. The host sees their own. */
  VideoView: ComponentType<{ source: "camera" | "screen" }>;
  /** `ownMedia` reports the outcome, as the user can decline to share the screen. */
  publish(changes: Partial<PublishedMedia>): Promise<void>;
  /** Stops or resumes downloading video. Audio continues. */
  setAudioOnly(isAudioOnly: boolean): Promise<void>;
  leave(): Promise<void>;
}

/** The app's side of a live-call provider. The server's side is `CallProvider`. */
export interface CallService {
  /** Resolves once connected, with nothing published. `onState` reports until `leave`. */
  connect(credentials: CallCredentials, onState: (state: CallState) => void): Promise<Call>;
  /** Fills its parent with the local camera, outside any call. */
  CameraPreview: ComponentType<{ facing: CameraFacing }>;
  /** Reports the input level from 0 to 1, and returns the function that stops reporting. */
  watchMicrophoneLevel(onLevel: (level: number) => void): () => void;
}
