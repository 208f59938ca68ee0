import { resolve } from "node:path";
import { Router } from "express";
import { isSignatureValid, signMessage } from "../functions/src/core/signature";
import type {
  FinishedRecording,
  PlaybackUrl,
  RecordingWebhookRequest,
} from "../functions/src/services/CallProvider";
import type { FakeSettings } from "./FakeSettings";
import { sendWebhook, type OutgoingWebhook } from "./sendWebhook";

const PROVIDER_SECRET = "fake-recordings-secret";
const SIGNATURE_HEADER = "x-recording-signature";
const URL_LIFETIME_MS = 15 * 60_000;
/** Relative to the repository root, where the fakes run. */
const VIDEO_PATH = "dev/assets/recording.mp4";

/** The request that announces the recording of `callId`. */
export function createRecordingWebhook(callId: string): OutgoingWebhook {
  const event: FinishedRecording = { callId, recordingId: `recording-${callId}` };
  const body = Buffer.from(JSON.stringify(event));
  return { headers: { [SIGNATURE_HEADER]: signMessage(PROVIDER_SECRET, body) }, body };
}

/** The recording side of the fake call provider. Every recording is the same short video. */
export class FakeRecordings {
  constructor(private readonly settings: FakeSettings) {}

  /** Returns at once, because the function that ends a call must finish before the webhook runs. */
  deliverRecording(callId: string): void {
    // A `.test` host is a test's placeholder; the test hands the webhook to the endpoint itself.
    if (new URL(this.settings.functionsUrl).hostname.endsWith(".test")) return;
    const url = `${this.settings.functionsUrl}/recordingWebhook`;
    sendWebhook(url, createRecordingWebhook(callId)).catch((error: unknown) =>
      console.warn(`The recording webhook of call ${callId} was not delivered`, error),
    );
  }

  /** Returns null unless the signature matches the body. */
  verifyWebhook({ headers, body }: RecordingWebhookRequest): FinishedRecording | null {
    if (!isSignatureValid(PROVIDER_SECRET, body, String(headers[SIGNATURE_HEADER]))) return null;
    return JSON.parse(body.toString()) as FinishedRecording;
  }

  createPlaybackUrl(recordingId: string, expiresAtMs = Date.now() + URL_LIFETIME_MS): PlaybackUrl {
    const signature = signMessage(PROVIDER_SECRET, `${recordingId}:${expiresAtMs}`);
    const query = new URLSearchParams({ expiresAtMs: String(expiresAtMs), signature });
    const path = `/callProvider/recordings/${recordingId}.mp4?${query.toString()}`;
    return { url: this.settings.providersUrl + path, expiresAt: new Date(expiresAtMs) };
  }

  /** Serves playback URLs, with range requests. Mount it under `/callProvider`. */
  createRouter(): Router {
    return Router().get("/recordings/:recordingId.mp4", ({ params, query }, response) => {
      const expiresAtMs = Number(query.expiresAtMs);
      const signature = typeof query.signature === "string" ? query.signature : "";
      const message = `${params.recordingId}:${expiresAtMs}`;
      if (expiresAtMs > Date.now() && isSignatureValid(PROVIDER_SECRET, message, signature)) {
        response.sendFile(resolve(VIDEO_PATH), { dotfiles: "allow" });
      } else {
        response.sendStatus(403);
      }
    });
  }
}
