import { useSyncExternalStore } from "react";
import { getServerNow } from "../../../lib/serverClock";

const CHECK_INTERVAL_MS = 250;

/** It polls, because the clock can be corrected and timers stop in the background. */
function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Whether the server's clock has reached `instant`. It re-renders only when that changes. */
export function useHasPassed(instant: Date): boolean {
  return useSyncExternalStore(subscribeToClock, () => getServerNow() >= instant);
}

/** The whole seconds until `instant`, rounded up. It re-renders once a second. */
export function useRemainingSec(instant: Date): number {
  return useSyncExternalStore(subscribeToClock, () =>
    Math.max(0, Math.ceil((instant.getTime() - getServerNow().getTime()) / 1000)),
  );
}
