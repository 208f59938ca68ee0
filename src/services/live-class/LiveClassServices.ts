import type { CallService } from "./CallService";

export type CaptureDevice = "camera" | "microphone";

export interface CallAudio {
  /** Enters the phone's call audio mode on the loudspeaker, or on a connected headset. */
  start(): void;
  setLoudspeakerOn(isOn: boolean): void;
  stop(): void;
}

export interface LiveClassServices {
  /** Absent until the operator adds a provider; classes then run at a meeting link. */
  callService?: CallService;
  callAudio: CallAudio;
  /** Asks if the system still allows asking, and resolves to whether access is granted. */
  requestCapturePermission: (device: CaptureDevice) => Promise<boolean>;
}
