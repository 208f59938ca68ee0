import { AppError } from "@tarang/domain/common";
import {
  attachRecordingContract,
  getPlaybackUrlContract,
  removeRecordingContract,
  watchProgress,
} from "@tarang/domain/recordings";
import {
  HELD_STATUSES,
  sessions,
  type Session,
  type SessionRecording,
} from "@tarang/domain/sessions";
import { isEqual } from "es-toolkit";
import {
  defineCallable,
  deleteAll,
  getCollection,
  requireDocument,
  runTransaction,
  type CallerContext,
} from "../core";
import { requireActiveEnrollment } from "../courses";

function assertOwnsSession({ caller }: CallerContext, session: Session): void {
  if (session.teacherId !== caller.id) throw new AppError("forbidden");
}

/** Sets or clears the recording of a held session. Positions in the previous video are discarded. */
async function replaceRecording(
  context: CallerContext,
  sessionId: string,
  recording: SessionRecording | null,
): Promise<void> {
  const reference = getCollection(context, sessions).doc(sessionId);
  const hasChanged = await runTransaction(context, async (transaction) => {
    const session = (await transaction.get(reference)).data();
    if (!session) throw new AppError("notFound", { collection: sessions.name });
    assertOwnsSession(context, session);
    if (isEqual(session.recording, recording)) return false;
    if (!HELD_STATUSES.includes(session.status)) throw new AppError("classNotEnded");
    transaction.update(reference, { recording, status: recording ? "recorded" : "ended" });
    return true;
  });
  if (hasChanged) {
    await deleteAll(getCollection(context, watchProgress).where("sessionId", "==", sessionId));
  }
}

export const attachRecording = defineCallable(
  attachRecordingContract,
  (context, { sessionId, url }) => replaceRecording(context, sessionId, { source: "link", url }),
);

export const removeRecording = defineCallable(removeRecordingContract, (context, { sessionId }) =>
  replaceRecording(context, sessionId, null),
);

export const getPlaybackUrl = defineCallable(
  getPlaybackUrlContract,
  async (context, { sessionId }) => {
    const session = await requireDocument(context, sessions, sessionId);
    if (context.caller.role === "teacher") assertOwnsSession(context, session);
    else await requireActiveEnrollment(context, session.batchId);

    const { recording, status } = session;
    const { callProvider } = context.services;
    if (status !== "recorded" || recording === null) throw new AppError("noRecording");
    if (recording.source === "link") return { url: recording.url };
    if (!callProvider) throw new AppError("noRecording");
    const { url } = await callProvider.createPlaybackUrl(recording.recordingId);
    return { url };
  },
);
