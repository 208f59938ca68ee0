import { AppError } from "@tarang/domain/common";
import { watchProgress } from "@tarang/domain/recordings";
import {
  HELD_STATUSES,
  sessions,
  type Session,
  type SessionRecording,
} from "@tarang/domain/sessions";
import { isEqual } from "es-toolkit";
import { deleteAll, getCollection, requireDocument, type CallerContext } from "../core";
import { requireActiveEnrollment } from "../courses";
import { changeOwnedSession, requireOwnedSession } from "../sessions";

/** Sets or clears the recording of a held session. Positions in the previous video are discarded. */
async function replaceRecording(
  context: CallerContext,
  sessionId: string,
  recording: SessionRecording | null,
): Promise<void> {
  const hasChanged = await changeOwnedSession(context, sessionId, (transaction, session) => {
    if (isEqual(session.recording, recording)) return false;
    if (!HELD_STATUSES.includes(session.status)) throw new AppError("classNotEnded");
    transaction.update(getCollection(context, sessions).doc(sessionId), {
      recording,
      status: recording ? "recorded" : "ended",
    });
    return true;
  });
  if (hasChanged) {
    await deleteAll(getCollection(context, watchProgress).where("sessionId", "==", sessionId));
  }
}

export function attachRecording(
  context: CallerContext,
  { sessionId, url }: { sessionId: string; url: string },
) {
  return replaceRecording(context, sessionId, { source: "link", url });
}

export function removeRecording(context: CallerContext, { sessionId }: { sessionId: string }) {
  return replaceRecording(context, sessionId, null);
}

async function requireViewableSession(context: CallerContext, sessionId: string): Promise<Session> {
  if (context.caller.role === "teacher") return requireOwnedSession(context, sessionId);
  const session = await requireDocument(context, sessions, sessionId);
  await requireActiveEnrollment(context, session.batchId);
  return session;
}

export async function getPlaybackUrl(context: CallerContext, { sessionId }: { sessionId: string }) {
  const { recording, status } = await requireViewableSession(context, sessionId);
  const { callProvider } = context.services;
  if (status !== "recorded" || recording === null) throw new AppError("noRecording");
  if (recording.source === "link") return { url: recording.url };
  if (!callProvider) throw new AppError("noRecording");
  const { url } = await callProvider.createPlaybackUrl(recording.recordingId);
  return { url };
}
