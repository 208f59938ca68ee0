import { getServerTimeContract } from "@tarang/domain/auth";
import { loadAsync } from "expo-font";
import { useEffect, useState } from "react";
import { subscribeToForeground, subscribeToReconnect } from "../lib/network";
import { openLink } from "../lib/pendingTarget";
import { restorePreferences } from "../lib/preferences";
import { reportError } from "../lib/reportError";
import { restoreServerClock, resumeServerClock, synchronizeServerClock } from "../lib/serverClock";
import type { Services } from "../services";
import { FONTS } from "./fonts";

function synchronizeClock({ callFunction }: Services): void {
  callFunction(getServerTimeContract, {})
    .then(({ now }) => synchronizeServerClock(now))
    .catch(reportError);
}

/** Starts what runs for the app's lifetime, and returns the function that stops it. */
function startDeviceListeners(services: Services): () => void {
  synchronizeClock(services);
  services.lockOrientation("portrait").catch(reportError);
  services.links.getInitialUrl().then((url) => url && openLink(url), reportError);
  const subscriptions = [
    services.links.subscribe(openLink),
    subscribeToReconnect(() => {
      services.database.reconnect().catch(reportError);
      synchronizeClock(services);
    }),
    subscribeToForeground(() => {
      resumeServerClock();
      synchronizeClock(services);
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Loads what the first frame needs. None of it waits for the network. */
export function useBoot(services: Services): boolean {
  const [isBooted, setIsBooted] = useState(false);
  useEffect(() => {
    const steps = [loadAsync(FONTS), restorePreferences(), restoreServerClock()];
    // The app is usable with a default for any step that fails.
    void Promise.all(steps.map((step) => step.catch(reportError))).then(() => setIsBooted(true));
  }, []);
  useEffect(() => (isBooted ? startDeviceListeners(services) : undefined), [isBooted, services]);
  return isBooted;
}
