import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStyles, durationsMs, radii, SCREEN_MARGIN, spacing } from "../../theme";
import { Text } from "./Text";
import { ToastHost } from "./ToastHost";

const DISMISS_DISTANCE = 90;

interface SheetProps {
  isOpen: boolean;
  title: string;
  /** The user asked to close it: by drag, a tap outside or Android's back button. */
  onClose: () => void;
  /** It has gone. iOS can present another sheet or a picker only from here on. */
  onClosed?: () => void;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Sheet({ onClosed, ...props }: SheetProps) {
  const [isMounted, setIsMounted] = useState(props.isOpen);
  if (props.isOpen && !isMounted) setIsMounted(true);

  const finishClosing = useEffectEvent(() => {
    setIsMounted(false);
    // Only iOS has to wait for the modal's own onDismiss.
    if (Platform.OS !== "ios") onClosed?.();
  });
  useEffect(() => {
    if (props.isOpen || !isMounted) return;
    const timer = setTimeout(() => finishClosing(), durationsMs.normal);
    return () => clearTimeout(timer);
  }, [props.isOpen, isMounted]);

  return (
    <Modal
      visible={isMounted}
      aria-label={props.title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={props.onClose}
      onDismiss={Platform.OS === "ios" ? onClosed : undefined}
    >
      <SheetContent {...props} />
    </Modal>
  );
}

function SheetContent({ isOpen, title, onClose, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height);
  useEffect(() => {
    offset.set(withTiming(isOpen ? 0 : height, { duration: durationsMs.normal }));
  }, [isOpen, height, offset]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, { duration: durationsMs.fast }));
      if (translationY > DISMISS_DISTANCE) onClose();
    });
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / height }));
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <GestureHandlerRootView>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Pressable role="button" aria-label={t("close")} onPress={onClose} style={styles.outside} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        // The open keyboard covers the safe area that the panel is padded for.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.frame, { paddingTop: insets.top + spacing.xxxl }]}
      >
        <Animated.View
          style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }, panelStyle]}
        >
          <GestureDetector gesture={drag}>
            <View style={styles.header}>
              <View style={styles.handle} />
              <Text role="heading" variant="titleSmall">
                {title}
              </Text>
            </View>
          </GestureDetector>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
      {isOpen && <ToastHost position="top" />}
    </GestureHandlerRootView>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  outside: { flex: 1 },
  frame: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 560,
    alignSelf: "center",
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.card,
  },
  header: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.md },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.md },
}));
