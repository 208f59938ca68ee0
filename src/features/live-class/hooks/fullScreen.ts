import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { reportError } from "../../../lib/reportError";
import { useServices } from "../../../services";

/** Full screen is landscape. Android's back button leaves it, and not the class. */
export function useFullScreen() {
  const { lockOrientation } = useServices();
  const [isFullScreen, setIsFullScreen] = useState(false);
  usePreventRemove(isFullScreen, () => setIsFullScreen(false));
  useEffect(() => {
    if (!isFullScreen) return;
    lockOrientation("landscape").catch(reportError);
    return () => void lockOrientation("portrait").catch(reportError);
  }, [isFullScreen, lockOrientation]);
  return { isFullScreen, toggleFullScreen: () => setIsFullScreen(!isFullScreen) };
}
