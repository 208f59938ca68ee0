import { usePreventRemove } from "@react-navigation/native";
import { getPlaybackUrlContract } from "@tarang/domain/recordings";
import type { Session } from "@tarang/domain/sessions";
import { useEffect, useState } from "react";
import { subscribeToReconnect } from "../../../lib/network";
import { reportError } from "../../../lib/reportError";
import { useServices } from "../../../services";
import { Playback } from "../Playback";
import { useSavedPosition } from "./watchProgress";

/** Plays the recording of `session` while mounted. */
export function usePlayback(session: Session): Playback {
  const services = useServices();
  const savedPosition = useSavedPosition(session);
  async function fetchUrl() {
    const { url } = await services.callFunction(getPlaybackUrlContract, { sessionId: session.id });
    return url;
  }
  const [playback] = useState(
    () => new Playback({ services, title: session.title, fetchUrl, ...savedPosition }),
  );

  useEffect(() => {
    void playback.load();
    const unsubscribe = subscribeToReconnect(() => {
      if (playback.state.get().phase === "failed") void playback.load();
    });
    return () => {
      unsubscribe();
      playback.stop();
    };
  }, [playback]);
  return playback;
}

/** Full screen is landscape. Android's back button leaves it before it leaves the screen. */
export function useFullScreen() {
  const { lockOrientation } = useServices();
  const [isFullScreen, setIsFullScreen] = useState(false);
  usePreventRemove(isFullScreen, () => setIsFullScreen(false));
  useEffect(() => {
    if (!isFullScreen) return;
    lockOrientation("landscape").catch(reportError);
    return () => void lockOrientation("portrait").catch(reportError);
  }, [isFullScreen, lockOrientation]);
  return [isFullScreen, setIsFullScreen] as const;
}
