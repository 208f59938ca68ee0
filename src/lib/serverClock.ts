import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useState } from "react";

const OFFSET_KEY = "server-clock-offset";

/** Server time minus phone time at the last synchronization. */
let offsetMs = 0;
let anchor = { serverMs: Date.now(), monotonicMs: performance.now() };

function setAnchor(serverMs: number): void {
  anchor = { serverMs, monotonicMs: performance.now() };
}

/** The server's time. It advances monotonically, so changing the phone's clock has no effect. */
export function getServerNow(): Date {
  return new Date(anchor.serverMs + performance.now() - anchor.monotonicMs);
}

export function synchronizeServerClock(serverNow: Date): Promise<void> {
  setAnchor(serverNow.getTime());
  offsetMs = serverNow.getTime() - Date.now();
  return AsyncStorage.setItem(OFFSET_KEY, String(offsetMs));
}

/** Gives an estimate for a launch without a connection. */
export async function restoreServerClock(): Promise<void> {
  offsetMs = Number(await AsyncStorage.getItem(OFFSET_KEY));
  setAnchor(Date.now() + offsetMs);
}

/** The monotonic clock stops while the phone sleeps; the wall clock may only move time forward. */
export function resumeServerClock(): void {
  setAnchor(Math.max(getServerNow().getTime(), Date.now() + offsetMs));
}

/** The server's time, updated every `intervalMs`. Call it in the smallest component that needs it. */
export function useServerNow(intervalMs = 30_000): Date {
  const [now, setNow] = useState(getServerNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(getServerNow()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
