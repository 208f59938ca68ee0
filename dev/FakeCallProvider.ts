import { AppError } from "@tarang/domain/common";
import { isSignatureValid, signMessage } from "../functions/src/core/signature";
import type {
  CallParticipant,
  CallProvider,
  RecordingWebhookRequest,
} from "../functions/src/services/CallProvider";
import {
  NO_MEDIA,
  type CallState,
  type PublishedMedia,
} from "../src/services/live-class/CallService";
import { FakeRecordings } from "./FakeRecordings";
import type { FakeSettings } from "./FakeSettings";

const PROVIDER_SECRET = "fake-call-secret";
const TOKEN_LIFETIME_MS = 60 * 60_000;
/** A host who has not reported for this long has dropped out. */
const HOST_TIMEOUT_MS = 8000;

interface FakeCall {
  speakerId: string | null;
  host: { media: PublishedMedia; seenAtMs: number } | null;
  hasEnded: boolean;
  /** By participant. A token is valid until its holder's next removal. */
  removalCounts: Record<string, number>;
}

type TokenClaims = CallParticipant & { expiresAtMs: number; removalCount: number };

function readToken(token: string): TokenClaims {
  const [payload = "", signature = ""] = token.split(".");
  if (!isSignatureValid(PROVIDER_SECRET, payload, signature)) throw new AppError("forbidden");
  const claims = JSON.parse(Buffer.from(payload, "base64url").toString()) as TokenClaims;
  if (claims.expiresAtMs < Date.now()) throw new AppError("forbidden");
  return claims;
}

/** Carries no media. It relays who publishes what, and enforces who may. */
export class FakeCallProvider implements CallProvider {
  readonly recordings: FakeRecordings;
  private readonly calls = new Map<string, FakeCall>();

  constructor(private readonly settings: FakeSettings) {
    this.recordings = new FakeRecordings(settings);
  }

  createCredentials(participant: CallParticipant) {
    const claims: TokenClaims = {
      ...participant,
      expiresAtMs: Date.now() + TOKEN_LIFETIME_MS,
      removalCount: this.getRemovalCount(participant.callId, participant.participantId),
    };
    const payload = Buffer.from(JSON.stringify(claims)).toString("base64url");
    return Promise.resolve({
      serverUrl: `${this.settings.providersUrl}/callProvider`,
      token: `${payload}.${signMessage(PROVIDER_SECRET, payload)}`,
    });
  }

  setSpeaker(callId: string, participantId: string | null): Promise<void> {
    this.getCall(callId).speakerId = participantId;
    return Promise.resolve();
  }

  removeParticipant(callId: string, participantId: string): Promise<void> {
    const removalCount = this.getRemovalCount(callId, participantId) + 1;
    this.getCall(callId).removalCounts[participantId] = removalCount;
    return Promise.resolve();
  }

  endCall(callId: string): Promise<void> {
    const call = this.getCall(callId);
    if (!call.hasEnded) this.recordings.deliverRecording(callId);
    call.hasEnded = true;
    return Promise.resolve();
  }

  verifyRecordingWebhook(request: RecordingWebhookRequest) {
    return Promise.resolve(this.recordings.verifyWebhook(request));
  }

  createPlaybackUrl(recordingId: string) {
    return Promise.resolve(this.recordings.createPlaybackUrl(recordingId));
  }

  /** A client reports what it tries to publish, and learns the state of the call. */
  exchangeState(token: string, requestedMedia: PublishedMedia): CallState {
    const { callId, participantId, role, removalCount } = readToken(token);
    const call = this.getCall(callId);
    const isRevoked = removalCount < this.getRemovalCount(callId, participantId);
    if (call.hasEnded || isRevoked) throw new AppError("forbidden");
    const isHost = role === "host";
    if (isHost) call.host = { media: requestedMedia, seenAtMs: Date.now() };
    const canSpeak = isHost || call.speakerId === participantId;
    const isMicrophoneOn = canSpeak && requestedMedia.isMicrophoneOn;
    const { host } = call;
    return {
      connection: "connected",
      hostMedia: host && Date.now() - host.seenAtMs < HOST_TIMEOUT_MS ? host.media : null,
      ownMedia: isHost ? requestedMedia : { ...NO_MEDIA, isMicrophoneOn },
      canSpeak,
    };
  }

  leave(token: string): void {
    const { callId, role } = readToken(token);
    if (role === "host") this.getCall(callId).host = null;
  }

  getCall(callId: string): FakeCall {
    const call = this.calls.get(callId) ?? {
      speakerId: null,
      host: null,
      hasEnded: false,
      removalCounts: {},
    };
    this.calls.set(callId, call);
    return call;
  }

  private getRemovalCount(callId: string, participantId: string): number {
    return this.getCall(callId).removalCounts[participantId] ?? 0;
  }
}
