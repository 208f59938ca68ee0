import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "../../../lib/store";
import { spacing, useColors } from "../../../theme";
import type { Playback } from "../Playback";

const HIDE_DELAY_MS = 5000;

interface FullScreenOverlayProps {
  playback: Playback;
  children: ReactNode;
}

/** Holds the controls over the picture. They hide during playback, and a tap brings them back. */
export function FullScreenOverlay({ playback, children }: FullScreenOverlayProps) {
  const { t } = useTranslation("recordings");
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { phase, isPlaying } = useStore(playback.state);
  const [isHidden, setIsHidden] = useState(false);
  const [touchCount, setTouchCount] = useState(0);
  const isRunning = phase === "ready" && isPlaying;
  const isVisible = !isHidden || !isRunning;

  useEffect(() => {
    if (!isRunning || isHidden) return;
    const timer = setTimeout(() => setIsHidden(true), HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isRunning, isHidden, touchCount]);

  return (
    <View style={styles.overlay}>
      {isRunning && (
        <Pressable
          role="button"
          aria-label={t(isVisible ? "hideControls" : "showControls")}
          onPress={() => setIsHidden(isVisible)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View
        onTouchStart={() => setTouchCount((count) => count + 1)}
        style={{
          display: isVisible ? "flex" : "none",
          backgroundColor: colors.scrim,
          paddingHorizontal: Math.max(insets.left, insets.right) + spacing.lg,
          paddingBottom: insets.bottom + spacing.sm,
        }}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    inset: 0,
    justifyContent: "flex-end",
    pointerEvents: "box-none",
  },
});
