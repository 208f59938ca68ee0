import { getErrorCode, joinIds } from "@tarang/domain/common";
import { HEARTBEAT_INTERVAL_MS, joinSessionContract, presences } from "@tarang/domain/sessions";
import { serverTimestamp } from "firebase/firestore";
import { subscribeToForeground, subscribeToReconnect } from "../../../lib/network";
import { reportError } from "../../../lib/reportError";
import { updateDocument, type Backend } from "../../../services";

const RETRY_DELAY_MS = 10_000;

/** Joins the session and sends heartbeats, until the returned function records the leave. */
export function trackPresence(
  { database, callFunction }: Pick<Backend, "database" | "callFunction">,
  sessionId: string,
  studentId: string,
): () => void {
  let isJoined = false;
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastReport = Promise.resolve();

  /** Resolves to false if the rules refuse it, as they do after a gap of more than 90 s. */
  async function sendHeartbeat(hasLeft: boolean): Promise<boolean> {
    const fields = { lastSeenAt: serverTimestamp(), hasLeft };
    try {
      await database.commit(updateDocument(presences, joinIds(sessionId, studentId), fields));
      return true;
    } catch (error) {
      if (getErrorCode(error) === "forbidden") return false;
      throw error;
    }
  }

  async function reportPresence(): Promise<void> {
    if (isStopped) return;
    let delayMs = HEARTBEAT_INTERVAL_MS;
    try {
      const isExtended = isJoined && (await sendHeartbeat(false));
      if (!isExtended) await callFunction(joinSessionContract, { sessionId });
      isJoined = true;
    } catch (error) {
      reportError(error);
      delayMs = RETRY_DELAY_MS;
    }
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(queueReport, delayMs);
  }

  function queueReport(): void {
    lastReport = lastReport.then(reportPresence);
  }

  queueReport();
  const subscriptions = [subscribeToForeground(queueReport), subscribeToReconnect(queueReport)];
  return () => {
    isStopped = true;
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
    lastReport.then(() => isJoined && sendHeartbeat(true)).catch(reportError);
  };
}
