import { useIsFocused, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useServices } from "../services";
import { reportError } from "./reportError";

/** Full screen is landscape. Android's back button leaves it before it leaves the screen. */
export function useFullScreen() {
  const { lockOrientation } = useServices();
  const [isFullScreen, setIsFullScreen] = useState(false);
  // A screen that a notification opens on top of this one is portrait.
  const isLandscape = useIsFocused() && isFullScreen;
  usePreventRemove(isFullScreen, () => setIsFullScreen(false));
  useEffect(() => {
    if (!isLandscape) return;
    lockOrientation("landscape").catch(reportError);
    return () => void lockOrientation("portrait").catch(reportError);
  }, [isLandscape, lockOrientation]);
  return { isFullScreen, toggleFullScreen: () => setIsFullScreen(!isFullScreen) };
}
