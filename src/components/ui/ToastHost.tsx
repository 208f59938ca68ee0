import { useEffect, useId } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Store, useStore } from "../../lib/store";
import { toastStore } from "../../lib/toast";
import { createStyles, durationsMs, radii, SCREEN_MARGIN, spacing } from "../../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
/** Clears a tab bar or a footer. */
const BOTTOM_OFFSET = 88;

/** A sheet covers the app's host, so it mounts its own. The last one mounted shows the toast. */
const hostIds = new Store<string[]>([]);

function useIsTopHost(): boolean {
  const id = useId();
  useEffect(() => {
    hostIds.set([...hostIds.get(), id]);
    return () => hostIds.set(hostIds.get().filter((other) => other !== id));
  }, [id]);
  return useStore(hostIds).at(-1) === id;
}

export function ToastHost({ position = "bottom" }: { position?: "top" | "bottom" }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useStore(toastStore);
  const isTopHost = useIsTopHost();

  useEffect(() => {
    if (!toast) return;
    const isLong = toast.kind === "error" || toast.onUndo !== undefined;
    const timer = setTimeout(
      () => toastStore.set(null),
      isLong ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast || !isTopHost) return null;
  const isAtTop = position === "top";
  const placement = isAtTop
    ? { top: insets.top + spacing.sm }
    : { bottom: insets.bottom + BOTTOM_OFFSET };
  function undo() {
    toastStore.set(null);
    toast?.onUndo?.();
  }
  return (
    <KeyboardStickyView enabled={!isAtTop} style={[styles.host, placement]}>
      <Animated.View entering={FadeIn.duration(durationsMs.normal)} style={styles.toast}>
        <View role="status" style={styles.message}>
          <Icon
            name={toast.kind === "error" ? "alert-circle" : "checkmark-circle"}
            color="background"
          />
          <Text isFlexible weight="medium" color="background">
            {toast.message}
          </Text>
        </View>
        {toast.onUndo && (
          <Touchable label={t("undo")} onPress={undo} hitSlop={spacing.md}>
            <Text variant="subtitle" color="primaryContainer">
              {t("undo")}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles((colors) => ({
  host: {
    position: "absolute",
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.heading,
    pointerEvents: "box-none",
  },
  message: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    pointerEvents: "none",
  },
}));
