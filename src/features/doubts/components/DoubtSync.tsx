import { useReplySender } from "../hooks/replies";

/** Sends queued replies, whichever screen is open. */
export function DoubtSync() {
  useReplySender();
  return null;
}
