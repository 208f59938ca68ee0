import { addDuration, joinIds } from "@tarang/domain/common";
import {
  getResumePositionSec,
  watchProgress,
  type WatchPosition,
  type WatchProgress,
} from "@tarang/domain/recordings";
import type { Session } from "@tarang/domain/sessions";
import { serverTimestamp } from "firebase/firestore";
import { useOutbox, useOutboxSender, type OutboxEntry } from "../../../lib/outbox";
import { isConnectionError, reportError } from "../../../lib/reportError";
import { getServerNow } from "../../../lib/serverClock";
import { setDocument, useServices, type Database } from "../../../services";
import { useAccount } from "../../auth";

const OUTBOX_KIND = "watchProgress";

type ProgressEntry = OutboxEntry<Omit<WatchProgress, "id" | "updatedAt">>;

async function sendProgress(database: Database, { payload, createdAt }: ProgressEntry) {
  const id = joinIds(payload.sessionId, payload.studentId);
  // A position that waited offline must not replace a later one from another phone.
  if (addDuration(createdAt, { minutes: 1 }) < getServerNow()) {
    const stored = await database.getDocument(watchProgress, id);
    if (stored && stored.updatedAt > createdAt) return;
  }
  await database.commit(
    setDocument(watchProgress, id, { ...payload, updatedAt: serverTimestamp() }),
  );
}

/** Sends saved positions in the background. */
export function WatchProgressSync() {
  const { database } = useServices();
  useOutboxSender<ProgressEntry["payload"]>(OUTBOX_KIND, async (entry) => {
    try {
      await sendProgress(database, entry);
    } catch (error) {
      if (isConnectionError(error)) throw error;
      // The student has lost access to the class, so there is nothing to retry.
      reportError(error);
    }
  });
  return null;
}

/** Reads and saves a student's position in one recording. A teacher's position is not kept. */
export function useSavedPosition({ id: sessionId, batchId }: Session) {
  const { database } = useServices();
  const outbox = useOutbox();
  const { userId, role } = useAccount();
  const entryId = joinIds(OUTBOX_KIND, sessionId);

  return {
    /** Bypasses the cache, because another phone may have played further since. */
    async fetchStartPositionSec(): Promise<number> {
      if (role !== "student") return 0;
      const unsent = outbox.entries.get().find(({ id }) => id === entryId) as
        ProgressEntry | undefined;
      const stored = await database.getDocument(watchProgress, joinIds(sessionId, userId));
      const isUnsentLater = unsent && (stored === null || unsent.createdAt > stored.updatedAt);
      return getResumePositionSec(isUnsentLater ? unsent.payload : stored);
    },
    savePosition(position: WatchPosition): void {
      if (role !== "student") return;
      const payload = { sessionId, batchId, studentId: userId, ...position };
      outbox.put(OUTBOX_KIND, entryId, payload).catch(reportError);
    },
  };
}
