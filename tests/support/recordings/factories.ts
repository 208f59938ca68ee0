import { joinIds } from "@tarang/domain/common";
import type { WatchProgress } from "@tarang/domain/recordings";
import type { Session } from "@tarang/domain/sessions";
import { BATCH, STUDENT } from "../factories";
import { buildEndedSession } from "../sessions/factories";

export function buildRecordedSession(fields: Partial<Session> = {}, batch = BATCH): Session {
  const recording = { source: "provider", recordingId: "recording1" } as const;
  return buildEndedSession({ status: "recorded", recording, ...fields }, batch);
}

export function buildWatchProgress(fields: Partial<WatchProgress> = {}): WatchProgress {
  return {
    id: joinIds("session1", STUDENT.id),
    sessionId: "session1",
    batchId: BATCH.id,
    studentId: STUDENT.id,
    positionSec: 120,
    durationSec: 600,
    updatedAt: new Date(),
    ...fields,
  };
}
