import { getPlaybackUrlContract } from "@tarang/domain/recordings";
import type { Session } from "@tarang/domain/sessions";
import { useEffect, useState } from "react";
import { useAppNavigation } from "../../../lib/navigation";
import { subscribeToReconnect } from "../../../lib/network";
import { useServices } from "../../../services";
import { Playback } from "../Playback";
import { useSavedPosition } from "./watchProgress";

/** Plays the recording of `session` while mounted, and pauses it under another screen. */
export function usePlayback(session: Session): Playback {
  const services = useServices();
  const navigation = useAppNavigation();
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
  useEffect(() => navigation.addListener("blur", () => playback.pause()), [navigation, playback]);
  return playback;
}
