import type { CallCredentials } from "@tarang/domain/live-class";

export interface CallParticipant {
  /** The session's id. The provider creates the call on its first use. */
  callId: string;
  participantId: string;
  /** A host publishes camera, screen and audio. A viewer publishes audio only as the speaker. */
  role: "host" | "viewer";
}

export interface RecordingWebhookRequest {
  headers: Record<string, string | string[] | undefined>;
  body: Buffer;
}

export interface FinishedRecording {
  callId: string;
  recordingId: string;
}

export interface PlaybackUrl {
  url: string;
  expiresAt: Date;
}

/** The server side of a live-call provider. The app's side is `CallService`. */
export interface CallProvider {
  /** The credentials are short-lived, and work for this participant and call only. */
  createCredentials(participant: CallParticipant): Promise<CallCredentials>;
  /** Lets one viewer publish audio and mutes the previous one. Null mutes all viewers. */
  setSpeaker(callId: string, participantId: string | null): Promise<void>;
  /**
   * Disconnects the participant, and revokes the credentials issued to them so far. It accepts one
   * who is not in the call.
   */
  removeParticipant(callId: string, participantId: string): Promise<void>;
  /** Disconnects everyone for good, and starts delivering the recording. It is idempotent. */
  endCall(callId: string): Promise<void>;
  /** Resolves to null unless the request carries the provider's valid signature. */
  verifyRecordingWebhook(request: RecordingWebhookRequest): Promise<FinishedRecording | null>;
  createPlaybackUrl(recordingId: string): Promise<PlaybackUrl>;
}
