import { useEffect, useEffectEvent, useMemo } from "react";
import { createRequiredContext } from "../createRequiredContext";
import { useStore } from "../store";
import type { Outbox, OutboxEntry } from "./Outbox";

export const [OutboxContext, useOutbox] = createRequiredContext<Outbox>("OutboxContext");

export function useOutboxEntries<Payload>(kind: string): OutboxEntry<Payload>[] {
  const entries = useStore(useOutbox().entries);
  return useMemo(
    () => entries.filter((entry) => entry.kind === kind) as OutboxEntry<Payload>[],
    [entries, kind],
  );
}

/** Sends the entries of `kind` while mounted. Call it from the feature's background component. */
export function useOutboxSender<Payload>(
  kind: string,
  send: (entry: OutboxEntry<Payload>) => Promise<void>,
): void {
  const outbox = useOutbox();
  const sendEntry = useEffectEvent(send);
  useEffect(
    () => outbox.registerSender(kind, (entry) => sendEntry(entry as OutboxEntry<Payload>)),
    [outbox, kind],
  );
}
