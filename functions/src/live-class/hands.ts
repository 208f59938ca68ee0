import { AppError, joinIds } from "@tarang/domain/common";
import { handRaises, type HandRaise } from "@tarang/domain/live-class";
import { sessions } from "@tarang/domain/sessions";
import {
  defineTrigger,
  getCollection,
  listDocuments,
  updateAll,
  type CallerContext,
  type Context,
} from "../core";
import { changeOwnedSession } from "../sessions";
import { assertLive, requireOwnedLiveSession } from "./access";
import { refreshRoom } from "./rooms";

interface SessionInput {
  sessionId: string;
}

function queryHands(context: Context, sessionId: string, states: HandRaise["state"][]) {
  return getCollection(context, handRaises)
    .where("sessionId", "==", sessionId)
    .where("state", "in", states);
}

function lowerHands(context: Context, sessionId: string, states: HandRaise["state"][]) {
  return updateAll(queryHands(context, sessionId, states), { state: "lowered" });
}

async function getSpeakerId(context: Context, sessionId: string): Promise<string | null> {
  const [hand] = await listDocuments(queryHands(context, sessionId, ["admitted"]));
  return hand?.studentId ?? null;
}

/** Concurrent runs can reach the provider out of order, so each checks what it has sent. */
async function synchronizeSpeaker(context: Context, sessionId: string): Promise<void> {
  let speakerId = await getSpeakerId(context, sessionId);
  let sentSpeakerId: string | null;
  do {
    sentSpeakerId = speakerId;
    await context.services.callProvider?.setSpeaker(sessionId, sentSpeakerId);
    speakerId = await getSpeakerId(context, sessionId);
  } while (speakerId !== sentSpeakerId);
}

export async function admitHand(
  context: CallerContext,
  { sessionId, studentId }: SessionInput & { studentId: string },
): Promise<void> {
  const reference = getCollection(context, handRaises).doc(joinIds(sessionId, studentId));
  const admittedIn = await changeOwnedSession(context, sessionId, async (transaction, session) => {
    assertLive(session);
    const [hand, speakers] = await Promise.all([
      transaction.get(reference),
      transaction.get(queryHands(context, sessionId, ["admitted"])),
    ]);
    const state = hand.data()?.state ?? "lowered";
    if (state === "lowered") throw new AppError("handNotRaised");
    if (state === "raised") {
      speakers.forEach((speaker) => transaction.update(speaker.ref, { state: "lowered" }));
      transaction.update(reference, { state: "admitted" });
    }
    return session;
  });
  await synchronizeSpeaker(context, sessionId);
  await refreshRoom(context, admittedIn);
}

/** Ends the speaker's turn. The waiting hands stay raised. */
export async function muteAll(context: CallerContext, { sessionId }: SessionInput): Promise<void> {
  await requireOwnedLiveSession(context, sessionId);
  await lowerHands(context, sessionId, ["admitted"]);
  await synchronizeSpeaker(context, sessionId);
}

export async function lowerAllHands(context: CallerContext, { sessionId }: SessionInput) {
  const session = await requireOwnedLiveSession(context, sessionId);
  await lowerHands(context, sessionId, ["raised", "admitted"]);
  await synchronizeSpeaker(context, sessionId);
  await refreshRoom(context, session);
}

/** Covers a speaker who lowers their own hand, and retries after a provider's failure. */
export const followSpeakerChange = defineTrigger(handRaises, async (context, { before, after }) => {
  const admitted = [before, after].find((hand) => hand?.state === "admitted");
  if (admitted) await synchronizeSpeaker(context, admitted.sessionId);
});

export const closeEndedCall = defineTrigger(sessions, async (context, { id, before, after }) => {
  if (before?.status !== "live" || before.mode !== "call" || after?.status === "live") return;
  await lowerHands(context, id, ["raised", "admitted"]);
  await context.services.callProvider?.endCall(id);
});
