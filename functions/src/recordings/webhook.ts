import { defineCollection } from "@tarang/domain/common";
import { sessions } from "@tarang/domain/sessions";
import { getCollection, runTransaction, type Context, type Endpoint } from "../core";
import type { FinishedRecording } from "../services/CallProvider";

/** Has the session's id. It keeps a repeated webhook from restoring a removed recording. */
const recordingDeliveries = defineCollection<{ id: string; receivedAt: Date }>(
  "recordingDeliveries",
);

/** Resolves to the HTTP status. 409 makes the provider send the webhook again later. */
function storeRecording(context: Context, { callId, recordingId }: FinishedRecording) {
  const sessionReference = getCollection(context, sessions).doc(callId);
  const deliveryReference = getCollection(context, recordingDeliveries).doc(callId);
  return runTransaction(context, async (transaction) => {
    const session = (await transaction.get(sessionReference)).data();
    const delivery = await transaction.get(deliveryReference);
    if (!session || delivery.exists) return 200;
    if (session.status === "live") return 409;

    transaction.create(deliveryReference, { id: callId, receivedAt: context.getNow() });
    // A cancelled session stays cancelled, and a teacher's own link is kept.
    if (session.status === "ended") {
      const recording = { source: "provider", recordingId };
      transaction.update(sessionReference, { status: "recorded", recording });
    }
    return 200;
  });
}

export const recordingWebhook: Endpoint = {
  async handle(context, { method, headers, body }) {
    const { callProvider } = context.services;
    if (!callProvider) return { status: 404 };
    if (method !== "POST") return { status: 405 };
    const recording = await callProvider.verifyRecordingWebhook({ headers, body });
    return { status: recording ? await storeRecording(context, recording) : 401 };
  },
};
