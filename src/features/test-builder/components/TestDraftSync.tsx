import { useDraftSender } from "../hooks/draftSender";

/** Sends saved drafts to the server, whichever screen is open. */
export function TestDraftSync() {
  useDraftSender();
  return null;
}
